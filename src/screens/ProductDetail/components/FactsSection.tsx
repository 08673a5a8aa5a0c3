import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

type FactsSectionProps = PropsWithChildren<{ title: string; caption?: string }>;

export function FactsSection({
  title,
  caption,
  children,
}: FactsSectionProps): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label" weight="bold">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
