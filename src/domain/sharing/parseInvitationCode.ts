import { createFailure, createSuccess, type Result } from "../result";
import { normalizeText } from "../text/normalizeText";

// A mail or chat app's redirect carries the link percent-encoded.
const LINK_PATH = /(?:\/|%2f)i(?:\/|%2f)/;
const LINKED_CODE = new RegExp(`${LINK_PATH.source}([0-9a-f]{32})`);
const BARE_CODE = /^([0-9a-f]{32})\b/;

/** Finds the code in `text`: an invitation link, a message that contains one, or the code itself. */
export function parseInvitationCode(text: string): Result<string> {
  // Removing spaces rejoins a link that was wrapped over two lines.
  const compactText = normalizeText(text).replaceAll(" ", "").toLowerCase();
  const code = (LINKED_CODE.exec(compactText) ??
    BARE_CODE.exec(compactText))?.[1];
  if (code) return createSuccess(code);

  if (compactText === "")
    return createFailure("Paste the link that you were sent.");
  return createFailure(
    LINK_PATH.test(compactText)
      ? "Part of that link is missing. Copy the whole link."
      : "That isn't a Punnet invitation link.",
  );
}
