import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { FieldError } from "@components/forms/FieldError";
import { TextField } from "@components/forms/TextField";
import { Icon } from "@components/media/Icon";
import { radii, spacing } from "@constants/theme";
import { parseBarcode } from "@domain/barcodes/parseBarcode";
import type { Scan } from "@domain/barcodes/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

/** Manual entry. It has its own submit button, because iOS's number pad has no Return key. */
export function BarcodeField({
  onSubmit,
}: {
  onSubmit: (scan: Scan) => void;
}): ReactElement {
  const styles = useStyles(themedStyles);
  const [draft, setDraft] = useState<{ text: string; error?: string }>({
    text: "",
  });

  function handleSubmit(): void {
    const scan = parseBarcode(draft.text);
    setDraft(scan.ok ? { text: "" } : { ...draft, error: scan.message });
    if (scan.ok) onSubmit(scan.value);
  }

  return (
    <>
      {draft.error !== undefined && (
        <View style={styles.error}>
          <FieldError message={draft.error} />
        </View>
      )}
      <View style={styles.row}>
        <TextField
          aria-label="Barcode"
          placeholder="Type the barcode instead"
          inputMode="numeric"
          submitBehavior="submit"
          value={draft.text}
          hasError={draft.error !== undefined}
          onChangeText={(text) => setDraft({ text })}
          onSubmitEditing={draft.text === "" ? Keyboard.dismiss : handleSubmit}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon name="keyboard-outline" size={22} color="mutedText" />
        </View>
        {draft.text !== "" && (
          <IconButton
            icon="arrow-right"
            label="Look up"
            background="primary"
            isLarge
            onPress={handleSubmit}
          />
        )}
      </View>
    </>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  error: {
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  input: { flex: 1, paddingLeft: 48, borderRadius: radii.round },
  icon: { position: "absolute", left: spacing.lg, pointerEvents: "none" },
}));
