import type { Problem } from "./types";

type ApiErrorKind = "unreachable" | "timeout" | "cancelled" | "http";

/** The only error with which a `SearchApi` method rejects. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    /** Present when `kind` is "http". */
    readonly problem?: Problem,
  ) {
    super(problem ? `HTTP ${problem.status} ${problem.code}: ${problem.detail}` : kind);
    this.name = "ApiError";
  }
}

export function getProblem(error: unknown): Problem | undefined {
  return error instanceof ApiError ? error.problem : undefined;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind === "unreachable";
}
