import { useEffect, useState } from "react";

import { useSharing } from "@contexts/SharingProvider";
import type { Result } from "@domain/result";
import { parseInvitationCode } from "@domain/sharing/parseInvitationCode";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { useAppSelector } from "@state/hooks";
import type { OpenInvitation } from "@sync/sharing/participantCommands";

export type PreviewState =
  | { status: "loading" | "incomplete" | "expired" | "offline" }
  | { status: "failed"; message: string; retryRequest: () => void }
  | { status: "open"; invitation: OpenInvitation };

/** Fetches the preview of the invitation in `codeText`, and again whenever the phone comes online without one. */
export function useInvitationPreview(codeText: string): PreviewState {
  const sharing = useSharing();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<Result<OpenInvitation | null>>();
  const [attemptCount, setAttemptCount] = useState(0);
  const parsedCode = parseInvitationCode(codeText);
  const code = parsedCode.ok ? parsedCode.value : undefined;
  const hasAnswer = result?.ok === true;

  useEffect(() => {
    if (!code || !isOnline || hasAnswer) return undefined;
    let isCurrent = true;
    void sharing.previewInvitation(code).then((nextResult) => {
      if (isCurrent) setResult(nextResult);
    });
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, code, hasAnswer, isOnline, sharing]);

  function retryRequest(): void {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (!code) return { status: "incomplete" };
  if (result?.ok)
    return result.value
      ? { status: "open", invitation: result.value }
      : { status: "expired" };
  if (!isOnline) return { status: "offline" };
  return result
    ? { status: "failed", message: result.message, retryRequest }
    : { status: "loading" };
}
