import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

import {
  BasketIllustration,
  type BasketIllustrationProps,
} from "../media/BasketIllustration";
import { AppText } from "../typography/AppText";

export type IllustratedMessageProps = PropsWithChildren<
  Omit<BasketIllustrationProps, "size"> & {
    title: string;
    message: string;
    /** 0 omits the illustration. */
    illustrationSize: number;
  }
>;

/** The basket above a title and a message. `children` are its buttons. */
export function IllustratedMessage({
  title,
  message,
  illustrationSize,
  children,
  ...illustrationProps
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustrationSize > 0 && (
        <BasketIllustration size={illustrationSize} {...illustrationProps} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="mutedText" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children !== undefined && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  text: { gap: spacing.sm, width: "100%", maxWidth: 330 },
  centered: { textAlign: "center" },
  buttons: { minWidth: 178 },
});
