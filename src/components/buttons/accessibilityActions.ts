import type { AccessibilityProps } from "react-native";

export type LabelledAction = { label: string; onPress: () => void };

/** Returns the props that offer `actions`, otherwise reached by a gesture, to a screen reader. */
export function getAccessibilityActionProps(
  actions: LabelledAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
