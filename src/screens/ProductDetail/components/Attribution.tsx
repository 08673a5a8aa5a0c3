import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { AppText } from "@components/typography/AppText";
import { sizes } from "@constants/theme";

export function Attribution({ pageUrl }: { pageUrl: string }): ReactElement {
  return (
    <Touchable role="link" onPress={() => openURL(pageUrl)} style={styles.link}>
      <AppText variant="caption" color="mutedText" style={styles.text}>
        From{" "}
        <AppText variant="caption" weight="bold" color="primary">
          Open Food Facts
        </AppText>
        . Data ODbL, photo CC BY-SA.
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget },
  text: { textAlign: "center" },
});
