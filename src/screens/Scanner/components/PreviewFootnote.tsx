import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import type { ProductLookup } from "@hooks/useProductLookup";

import type { ScanForm } from "../hooks/useScanForm";

type PreviewFootnoteProps = { lookup: ProductLookup; form: ScanForm };

/** The line under the preview's header: the scan's status, and the switch for a wrong product. */
export function PreviewFootnote({
  lookup,
  form,
}: PreviewFootnoteProps): ReactElement | null {
  const { isAlreadyOnList, isRejected } = form;
  const canToggleRejection = isRejected || lookup.lookupState === "found";
  const isLoading = lookup.lookupState === "loading" && !isRejected;
  if (!isAlreadyOnList && !isLoading && !canToggleRejection) return null;

  return (
    <View style={styles.row}>
      {(isAlreadyOnList || isLoading) && (
        <View style={styles.status}>
          <Icon
            name={isAlreadyOnList ? "check-circle" : "magnify"}
            size={18}
            color="primary"
          />
          <AppText variant="caption" weight="medium" style={styles.statusText}>
            {isAlreadyOnList
              ? "Already on the list"
              : "Looking it up. You can add it now."}
          </AppText>
        </View>
      )}
      {canToggleRejection && (
        <Touchable onPress={form.toggleRejection} style={styles.toggle}>
          <AppText variant="caption" weight="bold" color="primary">
            {isRejected ? "Use product details" : "Not this product"}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  status: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
  },
  statusText: { flexShrink: 1 },
  toggle: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginLeft: "auto",
  },
});
