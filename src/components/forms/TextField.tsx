import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from "@constants/theme";
import { useColors, useThemeScheme } from "@contexts/ThemeProvider";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

type TextFieldProps = TextInputProps & {
  "aria-label": string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({
  hasError,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const colorScheme = useThemeScheme();
  const styles = useStyles(themedStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      autoComplete="off"
      returnKeyType="done"
      style={[
        styles.input,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

const themedStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    color: colors.text,
    // A lineHeight would misalign the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
