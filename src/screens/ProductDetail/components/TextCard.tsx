import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { type ColorName, spacing } from "@constants/theme";

export function TextCard({
  color,
  children,
}: PropsWithChildren<{ color?: ColorName }>): ReactElement {
  return (
    <Card dividerInset={0}>
      <AppText
        variant="label"
        weight="regular"
        color={color}
        style={styles.text}
      >
        {children}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
