import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";

import { Button } from "../buttons/Button";
import { FieldError } from "../forms/FieldError";
import { Sheet } from "../layout/Sheet";
import { AppText } from "../typography/AppText";

type ConfirmationSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  error?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  error,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  useAnnouncement(`${title} ${message}`);
  return (
    <Sheet
      onClose={onCancel}
      actions={
        <>
          <Button
            label="Cancel"
            variant="tinted"
            isWide
            disabled={isBusy}
            onPress={onCancel}
          />
          <Button
            label={confirmLabel}
            variant="danger"
            isWide
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    >
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="mutedText">{message}</AppText>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
});
