import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../typography/AppText";

type CenteredMessageProps = {
  title: string;
  message: string;
  style: StyleProp<ViewStyle>;
};

export function CenteredMessage({
  title,
  message,
  style,
}: CenteredMessageProps): ReactElement {
  return (
    <View style={style}>
      <AppText role="heading" variant="heading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="mutedText" style={styles.centered}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
