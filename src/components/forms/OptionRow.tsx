import type { ReactElement } from "react";

import { AppText } from "../typography/AppText";
import { CheckRow } from "./CheckRow";

type OptionRowProps = {
  label: string;
  caption: string;
  isChecked: boolean;
  isBold?: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
};

export function OptionRow({
  label,
  caption,
  isChecked,
  isBold,
  disabled,
  onChange,
}: OptionRowProps): ReactElement {
  return (
    <CheckRow
      aria-label={label}
      accessibilityHint={caption}
      isChecked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
    >
      <AppText weight={isBold ? "bold" : "medium"} numberOfLines={3}>
        {label}
      </AppText>
      <AppText variant="caption" color="mutedText" numberOfLines={2}>
        {caption}
      </AppText>
    </CheckRow>
  );
}
