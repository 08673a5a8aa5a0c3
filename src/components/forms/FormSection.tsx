import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

import { AppText } from "../typography/AppText";
import { FieldError } from "./FieldError";

type FormSectionProps = PropsWithChildren<{ label?: string; error?: string }>;

/** A control with its visible label above and its error below. */
export function FormSection({
  label,
  error,
  children,
}: FormSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {label !== undefined && (
        <AppText variant="label" color="mutedText" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { paddingLeft: spacing.xs },
});
