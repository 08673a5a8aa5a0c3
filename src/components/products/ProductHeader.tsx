import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { radii, spacing } from "@constants/theme";
import type { ProductDetails } from "@domain/products/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Skeleton } from "../feedback/Skeleton";
import { Icon } from "../media/Icon";
import { ImageTile } from "../media/ImageTile";
import { AppText } from "../typography/AppText";
import { NutriScoreBadge } from "./NutriScoreBadge";

const IMAGE_SIZES = { card: 96, page: 116 };
const MAX_HEADING_NAME_LENGTH = 36;
/** Above this font scale, the text goes under the picture. */
const MAX_ROW_FONT_SCALE = 1.3;

/** "card" is the compact form for a sheet; "page" lies on a screen's background and never truncates. */
type Variant = keyof typeof IMAGE_SIZES;

/** A product's picture, name, brand and Nutri-Score. */
export function ProductHeader({
  details,
  variant,
}: {
  details: ProductDetails;
  variant: Variant;
}): ReactElement {
  const styles = useStyles(themedStyles);
  const isCard = variant === "card";
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const name = details.name ?? "Unnamed product";
  const subtitle = [details.brand, details.packSize]
    .filter(Boolean)
    .join(" · ");
  return (
    <View
      style={[
        styles.header,
        isCard && styles.card,
        isStacked && styles.stacked,
      ]}
    >
      <ImageTile
        imageUrl={details.imageUrl}
        size={IMAGE_SIZES[variant]}
        borderRadius={radii.card}
        background={isCard ? "tile" : "card"}
      >
        <Icon name="barcode" size={44} color="mutedText" />
      </ImageTile>
      <View style={[styles.text, !isStacked && styles.rowText]}>
        <View>
          <AppText
            role="heading"
            variant={name.length > MAX_HEADING_NAME_LENGTH ? "body" : "heading"}
            weight="bold"
            numberOfLines={isCard ? 2 : undefined}
          >
            {name}
          </AppText>
          {subtitle !== "" && (
            <AppText
              variant="caption"
              color="mutedText"
              numberOfLines={isCard ? 2 : undefined}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View>
          {!isCard && (
            <AppText variant="caption" weight="semibold" color="mutedText">
              Nutri-Score
            </AppText>
          )}
          <NutriScoreBadge
            nutriScore={details.nutriScore}
            surfaceColor={isCard ? "card" : "background"}
          />
        </View>
      </View>
    </View>
  );
}

export function ProductHeaderSkeleton({
  variant,
}: {
  variant: Variant;
}): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Looking up the product"
      style={[styles.header, variant === "card" && styles.card]}
    >
      <Skeleton width={IMAGE_SIZES[variant]} height={IMAGE_SIZES[variant]} />
      <View style={[styles.text, styles.rowText]}>
        <Skeleton width="80%" height={26} />
        <Skeleton width="55%" height={16} />
        <Skeleton width={150} height={46} />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  header: { flexDirection: "row", gap: 14 },
  stacked: { flexDirection: "column" },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { justifyContent: "center", gap: 6 },
  rowText: { flex: 1 },
}));
