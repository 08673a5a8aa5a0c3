/** The outcome of an operation on user input. `message` is shown to the user. */
export type Result<Value> =
  { ok: true; value: Value } | { ok: false; message: string };

export function createSuccess<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function createFailure(message: string): Result<never> {
  return { ok: false, message };
}

export function getFailureMessage(result: Result<unknown>): string | undefined {
  return result.ok ? undefined : result.message;
}
