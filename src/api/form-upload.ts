import type { AxiosInstance } from "axios";

/** Posts `fields` as multipart form data. An object is a file, and undefined is left out. */
export async function postForm<Response>(
  http: AxiosInstance,
  path: string,
  fields: object,
  signal?: AbortSignal,
): Promise<Response> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    // React Native's FormData also takes a file reference, which the DOM types do not declare.
    if (typeof value === "object") form.append(name, value as Blob);
    else if (value !== undefined) form.append(name, String(value));
  }
  const headers = { "Content-Type": "multipart/form-data" };
  const { data } = await http.post<Response>(path, form, { headers, signal });
  return data;
}
