import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextField } from "@components/forms/TextField";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

const EXAMPLE_TEXT = "Milk x2\n500 g tomatoes\nBread (sliced)";

type TextEditorProps = { text: string; onChange: (text: string) => void };

export function TextEditor({ text, onChange }: TextEditorProps): ReactElement {
  return (
    <View style={styles.editor}>
      <AppText variant="label" color="mutedText" style={styles.label}>
        Paste or type one item per line
      </AppText>
      <TextField
        aria-label="List text"
        placeholder={EXAMPLE_TEXT}
        multiline
        autoFocus
        returnKeyType="default"
        textAlignVertical="top"
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  label: { paddingLeft: spacing.xs },
  // A multiline input on iOS has a default `paddingTop`, which overrides `paddingVertical`.
  input: {
    flex: 1,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: 26,
  },
});
