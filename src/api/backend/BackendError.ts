import type { ErrorCode } from "./generated";

/** "unreachable" is every failure that is not the server's own answer, such as a timeout or a captive portal's page. */
export type BackendErrorCode = ErrorCode | "unreachable";

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string = code) {
    super(message);
    this.name = "BackendError";
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: BackendErrorCode[]
): boolean {
  return error instanceof BackendError && codes.includes(error.code);
}
