import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { runToastCommand } from "@state/toast/runToastCommand";
import { type ToastContent, toastDismissed } from "@state/toast/toastSlice";

import { Toast } from "../feedback/Toast";

/** Returns null on every screen but the focused one. */
export function useCurrentToast(): ToastContent | null {
  const isFocused = useIsFocused();
  return useAppSelector((state) => (isFocused ? state.toast.current : null));
}

/** Draws the current toast along the bottom edge of its parent. */
export function CurrentToast(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useCurrentToast();
  const action = toast?.action;
  return (
    <View style={styles.host}>
      {toast && (
        <Toast
          message={toast.message}
          onDismiss={
            toast.isPersistent ? () => dispatch(toastDismissed()) : undefined
          }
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
