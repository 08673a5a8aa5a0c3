import Constants from "expo-constants";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

const OPEN_FOOD_FACTS_URL = "https://world.openfoodfacts.org";

export function Credits(): ReactElement {
  return (
    <Touchable
      role="link"
      onPress={() => openURL(OPEN_FOOD_FACTS_URL)}
      style={styles.credits}
    >
      <AppText variant="label" color="mutedText">
        Punnet {Constants.expoConfig?.version}
      </AppText>
      <AppText variant="caption" color="mutedText" style={styles.text}>
        Product data from{" "}
        <AppText variant="caption" weight="bold" color="primary">
          Open Food Facts
        </AppText>
        {"\nData ODbL, photos CC BY-SA"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credits: { alignItems: "center", gap: 2, paddingTop: spacing.xs },
  text: { textAlign: "center" },
});
