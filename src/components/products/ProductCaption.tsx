import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ProductDetails } from "@domain/products/types";

import { AppText } from "../typography/AppText";
import { GradeTile } from "./GradeTile";

/** The grade and brand under a linked item's name. */
export function ProductCaption({
  details,
}: {
  details: ProductDetails;
}): ReactElement {
  return (
    <View style={styles.caption}>
      {details.nutriScore !== "unknown" && (
        <GradeTile grade={details.nutriScore} size={18} />
      )}
      {details.brand !== null && (
        <AppText
          variant="caption"
          color="mutedText"
          numberOfLines={1}
          style={styles.brand}
        >
          {details.brand}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  brand: { flexShrink: 1 },
});
