import { BackendError, type BackendErrorCode } from "@api/backend/BackendError";
import { MAX_LIST_COUNT, MAX_PARTICIPANT_COUNT } from "@constants/limits";
import { createFailure, type Result } from "@domain/result";

export const NOT_SHARED_MESSAGE = "This list is no longer shared.";
const DEFAULT_MESSAGE = "That didn't work. Try again in a moment.";

const MESSAGES_BY_CODE: Partial<Record<BackendErrorCode, string>> = {
  unreachable: "Couldn't reach Punnet. Check your connection and try again.",
  invalid_refresh_token: "You've been signed out. Sign in and try again.",
  invalid_identity_token: "Apple's sign-in couldn't be confirmed. Try again.",
  invitation_not_found: "This invitation has expired. Ask for a new one.",
  list_not_shared: NOT_SHARED_MESSAGE,
  owner_required: "Only the list's owner can do that.",
  account_required: "Sign in to iCloud to share.",
  list_limit_reached: `You can be on up to ${MAX_LIST_COUNT} shared lists. Leave one to make room.`,
  participant_limit_reached: `This list is full. It can have up to ${MAX_PARTICIPANT_COUNT} people.`,
  stale_cursor: "Someone is still editing this list. Try again in a moment.",
  rate_limited: "Too many tries. Wait a minute and try again.",
};

/** Runs `command`, and converts an error that it throws to a failure with a message for the user. */
export async function runCommand<Value>(
  command: () => Promise<Result<Value>>,
): Promise<Result<Value>> {
  try {
    return await command();
  } catch (error) {
    if (error instanceof BackendError)
      return createFailure(MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE);
    console.warn("Sharing command failed", error);
    return createFailure(DEFAULT_MESSAGE);
  }
}
