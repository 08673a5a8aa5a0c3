import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useIsScreenReaderEnabled } from "@hooks/useIsScreenReaderEnabled";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { runToastCommand } from "@state/toast/runToastCommand";
import { toastDismissed } from "@state/toast/toastSlice";

import { Toast } from "../feedback/Toast";
import { useIsCoveredBySheet } from "../layout/ScreenFrame";

export const TOAST_DURATION_MS = 6000;
const SCREEN_READER_TOAST_DURATION_MS = 30_000;

/** Shows the current toast along the bottom edge of its parent, on the focused screen only. */
export function ToastHost(): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const toast = useAppSelector((state) =>
    isFocused ? state.toast.current : null,
  );

  const durationMs = useIsScreenReaderEnabled()
    ? SCREEN_READER_TOAST_DURATION_MS
    : TOAST_DURATION_MS;

  const isCovered = useIsCoveredBySheet();

  useEffect(() => {
    // A button under a sheet cannot be pressed, so its toast does not expire there.
    if (!toast || (toast.action && isCovered)) return undefined;
    const timeout = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timeout);
  }, [dispatch, durationMs, isCovered, toast]);

  const action = toast?.action;
  return (
    <View style={styles.host}>
      {toast && (
        <Toast
          message={toast.message}
          action={
            action && {
              label: action.label,
              onPress: () => dispatch(runToastCommand(action.command)),
            }
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    pointerEvents: "box-none",
  },
});
