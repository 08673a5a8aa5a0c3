import type { ReactElement } from "react";
import { View } from "react-native";

import { type ColorName, radii, spacing } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { formatNutriScore } from "@domain/products/formatProduct";
import {
  NUTRI_SCORE_GRADES,
  type ProductDetails,
} from "@domain/products/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { AppText } from "../typography/AppText";
import { GradeTile } from "./GradeTile";

type NutriScoreBadgeProps = {
  nutriScore: ProductDetails["nutriScore"];
  /** The colour behind the badge, which outlines the product's grade. */
  surfaceColor: ColorName;
};

export function NutriScoreBadge({
  nutriScore,
  surfaceColor,
}: NutriScoreBadgeProps): ReactElement {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const label = formatNutriScore(nutriScore);

  if (nutriScore === "unknown") {
    return (
      <View style={styles.notRated}>
        <AppText variant="label" color="mutedText">
          {label}
        </AppText>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.scale}>
      {NUTRI_SCORE_GRADES.map((grade) =>
        grade === nutriScore ? (
          <GradeTile
            key={grade}
            grade={grade}
            size={50}
            style={[
              styles.selectedGrade,
              { borderColor: colors[surfaceColor] },
            ]}
          />
        ) : (
          <GradeTile
            key={grade}
            grade={grade}
            size={29}
            style={[
              styles.otherGrade,
              grade === "a" && styles.firstGrade,
              grade === "e" && styles.lastGrade,
            ]}
          />
        ),
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  scale: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
  },
  selectedGrade: {
    zIndex: 1,
    marginHorizontal: -4,
    borderRadius: 18,
    borderWidth: 3,
  },
  otherGrade: { width: 27, borderRadius: 0 },
  firstGrade: { borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  lastGrade: { borderTopRightRadius: 10, borderBottomRightRadius: 10 },
  notRated: {
    alignSelf: "flex-start",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.tile,
  },
}));
