import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing } from "@constants/theme";
import type { ProductDetails } from "@domain/products/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Skeleton } from "../feedback/Skeleton";
import { Icon } from "../media/Icon";
import { ImageTile } from "../media/ImageTile";
import { AppText } from "../typography/AppText";
import { NutriScoreBadge } from "./NutriScoreBadge";

const IMAGE_SIZES = { card: 96, page: 116 };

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
  const subtitle = [details.brand, details.packSize]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={[styles.header, isCard && styles.card]}>
      <ImageTile
        imageUrl={details.imageUrl}
        size={IMAGE_SIZES[variant]}
        borderRadius={radii.card}
        background={isCard ? "tile" : "card"}
      >
        <Icon name="barcode" size={44} color="mutedText" />
      </ImageTile>
      <View style={styles.text}>
        <View>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={isCard ? 2 : undefined}
          >
            {details.name ?? "Unnamed product"}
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
      <View style={styles.text}>
        <Skeleton width="80%" height={26} />
        <Skeleton width="55%" height={16} />
        <Skeleton width={150} height={46} />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  header: { flexDirection: "row", gap: 14 },
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  text: { flex: 1, justifyContent: "center", gap: 6 },
}));
