import { ApiError } from "@/api/api-error";

export function createHttpError(status: number, code = "forced_error"): ApiError {
  return new ApiError("http", { status, code, title: code, detail: "returned by the fake API" });
}
