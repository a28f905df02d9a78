import { AxiosError } from "axios";

import { createHttpClient } from "./http-client";

function sendRequest(adapter, token = null) {
  return createHttpClient("https://api.example", () => token).get("/", { adapter });
}

function createFailingAdapter(code, response) {
  return (config) => Promise.reject(new AxiosError("failed", code, config, undefined, response));
}

test.each([
  { token: "abc", expectedHeader: "Bearer abc" },
  { token: null, expectedHeader: undefined },
])("token $token gives the header $expectedHeader", async ({ token, expectedHeader }) => {
  const { config } = await sendRequest(async (request) => ({ config: request }), token);

  expect(config.headers.get("Authorization")).toBe(expectedHeader);
});

test.each([
  { code: "ERR_NETWORK", kind: "unreachable" },
  { code: "ETIMEDOUT", kind: "timeout" },
])("$code rejects as $kind", async ({ code, kind }) => {
  await expect(sendRequest(createFailingAdapter(code))).rejects.toMatchObject({ kind });
});

test.each([
  {
    name: "a problem document",
    data: { title: "Too many", status: 429, code: "rate_limited", detail: "" },
    code: "rate_limited",
  },
  { name: "a proxy's HTML", data: "<html>", code: "unknown" },
])("a response with $name keeps its status", async ({ data, code }) => {
  const adapter = createFailingAdapter("ERR_BAD_REQUEST", { status: 429, data });

  await expect(sendRequest(adapter)).rejects.toMatchObject({ problem: { status: 429, code } });
});
