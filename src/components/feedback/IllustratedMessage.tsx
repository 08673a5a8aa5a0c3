import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";

import {
  BasketIllustration,
  type BasketIllustrationProps,
} from "../media/BasketIllustration";
import { CenteredMessage } from "./CenteredMessage";

const MIN_SIZE_FOR_WIDE_GAPS = 120;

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
    <View
      style={[
        styles.container,
        illustrationSize < MIN_SIZE_FOR_WIDE_GAPS && styles.compact,
      ]}
    >
      {illustrationSize > 0 && (
        <BasketIllustration size={illustrationSize} {...illustrationProps} />
      )}
      <CenteredMessage title={title} message={message} style={styles.text} />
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
  compact: { gap: spacing.md },
  text: { gap: spacing.sm, width: "100%", maxWidth: 330 },
  buttons: { minWidth: 178 },
});
