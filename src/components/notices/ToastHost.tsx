import { type ReactNode, useEffect } from "react";

import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsScreenReaderEnabled } from "@hooks/useIsScreenReaderEnabled";
import { useAppDispatch } from "@state/hooks";
import { toastDismissed } from "@state/toast/toastSlice";

import { CurrentToast, useCurrentToast } from "./CurrentToast";

export const TOAST_DURATION_MS = 6000;
const SCREEN_READER_TOAST_DURATION_MS = 30_000;

/** Announces, draws and expires the current toast. With `isHidden`, another CurrentToast draws it. */
export function ToastHost({ isHidden }: { isHidden?: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const toast = useCurrentToast();
  useAnnouncement(toast?.message);

  const durationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_TOAST_DURATION_MS
    : TOAST_DURATION_MS;

  useEffect(() => {
    if (!toast || toast.isPersistent) return undefined;
    const timeout = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, durationMs, toast]);

  return !isHidden && <CurrentToast />;
}
