import { type ReactElement, type RefObject, useEffect } from "react";
import {
  Keyboard,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
} from "react-native";

import { radii, spacing } from "@constants/theme";

import { TextField } from "../forms/TextField";
import { Icon } from "../media/Icon";

type AddFieldProps = Pick<
  TextInputProps,
  "value" | "autoFocus" | "onChangeText" | "onSubmitEditing"
> & {
  inputRef: RefObject<TextInput | null>;
  hasError: boolean;
  onFocusChange: (isFocused: boolean) => void;
};

export function AddField({
  inputRef,
  onFocusChange,
  ...fieldProps
}: AddFieldProps): ReactElement {
  // Android's back button hides the keyboard but leaves the input focused.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () =>
      inputRef.current?.blur(),
    );
    return () => subscription.remove();
  }, [inputRef]);

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        aria-label="Add an item"
        placeholder="Add an item"
        returnKeyType="default"
        submitBehavior="submit"
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
        {...fieldProps}
      />
      <View style={styles.icon}>
        <Icon name="plus" color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: "center" },
  input: { paddingLeft: 48, borderRadius: radii.round },
  icon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
});
