import { isAxiosError } from "axios";

import { BackendError } from "./BackendError";
import { zErrorResponse } from "./generated/zod.gen";

/** Returns the body of a generated call's response, or throws a BackendError. A status alone proves nothing. */
export async function readResponse<Body>(
  response: Promise<{ data: Body }>,
): Promise<Body> {
  try {
    return (await response).data;
  } catch (error) {
    const { data: answer } = zErrorResponse.safeParse(
      isAxiosError(error) ? error.response?.data : undefined,
    );
    throw answer
      ? new BackendError(answer.code, answer.message)
      : new BackendError("unreachable", String(error));
  }
}
