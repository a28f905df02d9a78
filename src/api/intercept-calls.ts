import type { SearchApi } from "./search-api";

type ApiMethod = (...parameters: unknown[]) => Promise<unknown>;
type Interceptor = (call: () => Promise<unknown>) => Promise<unknown>;

/** Returns a `SearchApi` that runs each call of `api` through `intercept`. */
export function interceptCalls(api: SearchApi, intercept: Interceptor): SearchApi {
  const names = Object.keys(api) as (keyof SearchApi)[];
  const methods = names.map((name): [string, ApiMethod] => [
    name,
    (...parameters) => intercept(() => (api[name] as ApiMethod)(...parameters)),
  ]);
  return Object.fromEntries(methods) as unknown as SearchApi;
}
