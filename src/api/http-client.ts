import { create, isCancel, type AxiosError, type AxiosInstance, type AxiosResponse } from "axios";
import { z } from "zod";

import { ApiError } from "./api-error";
import type { Problem } from "./types";

export const REQUEST_TIMEOUT_MS = 30_000;

const problemSchema = z.looseObject({
  title: z.string(),
  status: z.number(),
  code: z.string(),
  detail: z.string(),
});

/** Reads the problem document of `response`. A proxy can answer with any other body. */
function readProblem({ data, status }: AxiosResponse<unknown>): Problem {
  try {
    // The body of a streaming request is still text.
    return problemSchema.parse(typeof data === "string" ? JSON.parse(data) : data);
  } catch {
    return { title: "HTTP error", status, code: "unknown", detail: "no problem document" };
  }
}

function convertError(error: AxiosError): ApiError {
  if (error.response?.status) return new ApiError("http", readProblem(error.response));
  if (error.code === "ETIMEDOUT") return new ApiError("timeout");
  return new ApiError(isCancel(error) ? "cancelled" : "unreachable");
}

export function createHttpClient(baseUrl: string, getToken: () => string | null): AxiosInstance {
  const client = create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`, false);
    // The server corrects history times by the difference between this and its own clock.
    request.headers.set("X-Client-Time", new Date().toISOString());
    return request;
  });
  client.interceptors.response.use(undefined, (error: AxiosError) =>
    Promise.reject(convertError(error)),
  );
  return client;
}
