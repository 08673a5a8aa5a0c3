import type { Suggestion } from "@domain/history/buildSuggestions";
import { formatAmount } from "@domain/quantity/formatAmount";
import type { Store } from "@domain/stores/types";
import { useDecimalSeparator } from "@hooks/useDecimalSeparator";

import { getAccessibilityActionProps } from "../buttons/accessibilityActions";
import type { TouchableProps } from "../buttons/Touchable";

export type SuggestionControlProps = {
  suggestion: Suggestion;
  store?: Store;
  /** Whether the item was added after the control appeared. */
  isAdded?: boolean;
  onAdd: (suggestion: Suggestion) => void;
  onForget: (name: string) => void;
};

/** The label and the gestures of a row or chip that adds `suggestion`. */
export function useSuggestionControl({
  suggestion,
  store,
  isAdded,
  onAdd,
  onForget,
}: SuggestionControlProps): {
  amountText: string;
  touchableProps: TouchableProps;
} {
  const { name, amount, isRemembered } = suggestion;
  const decimalSeparator = useDecimalSeparator();
  const amountText = amount ? formatAmount(amount, decimalSeparator) : "";
  const addLabel = [`Add ${name}`, amountText, store?.name]
    .filter(Boolean)
    .join(", ");
  const forgetAction = { label: "Forget", onPress: () => onForget(name) };
  const forgetProps = {
    onLongPress: forgetAction.onPress,
    ...getAccessibilityActionProps([forgetAction]),
  };
  return {
    amountText,
    touchableProps: {
      "aria-label": isAdded ? `${name}, on the list` : addLabel,
      onPress: () => onAdd(suggestion),
      ...(isRemembered && forgetProps),
    },
  };
}
