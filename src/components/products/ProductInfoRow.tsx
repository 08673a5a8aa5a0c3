import type { ReactElement } from "react";

import { radii, sizes, spacing } from "@constants/theme";
import { describeProduct } from "@domain/products/formatProduct";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppSelector } from "@state/hooks";
import { selectProduct } from "@state/products/productSelectors";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { ImageTile } from "../media/ImageTile";
import { AppText } from "../typography/AppText";
import { GradeTile } from "./GradeTile";
import { useOpenProductDetail } from "./useOpenProductDetail";

export function ProductInfoRow({ barcode }: { barcode: string }): ReactElement {
  const styles = useStyles(themedStyles);
  const openProductDetail = useOpenProductDetail(barcode);
  const details = useAppSelector(
    (state) => selectProduct(state, barcode)?.details,
  );
  return (
    <Touchable
      aria-label="Product info"
      accessibilityValue={{ text: describeProduct(details) }}
      onPress={openProductDetail}
      style={styles.row}
    >
      <ImageTile
        imageUrl={details?.thumbnailUrl}
        size={sizes.tile}
        borderRadius={radii.tile}
      >
        <Icon name="barcode" color="mutedText" />
      </ImageTile>
      <AppText weight="medium" style={styles.label}>
        Product info
      </AppText>
      {details && details.nutriScore !== "unknown" && (
        <GradeTile grade={details.nutriScore} size={22} />
      )}
      <Icon name="chevron-right" size={22} color="mutedText" />
    </Touchable>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
}));
