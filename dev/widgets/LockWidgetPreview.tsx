import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import type { LockWidgetProps } from "@services/widgets/types";

import { PreviewText } from "./PreviewText";

const RING = {
  cx: 34,
  cy: 34,
  r: 30,
  fill: "none",
  stroke: "white",
  strokeWidth: 6,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** A React Native approximation of `LockWidget`, whose SwiftUI views render only on iOS. */
export function LockWidgetPreview({
  text,
  accessibilityLabel,
  doneFraction,
}: LockWidgetProps): ReactElement {
  // Imitates `minimumScaleFactor`: five characters fit at the full size.
  const fontSize = 16 * Math.min(1, 5 / text.length);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      testID="accessoryCircular"
      style={styles.widget}
    >
      <Svg viewBox="0 0 68 68" style={StyleSheet.absoluteFill}>
        <Circle {...RING} opacity={0.3} />
        <G transform="rotate(-90 34 34)" opacity={doneFraction === 0 ? 0 : 1}>
          <Circle
            {...RING}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * doneFraction, CIRCUMFERENCE]}
          />
        </G>
      </Svg>
      <PreviewText color="white" size={fontSize} weight="semibold">
        {text}
      </PreviewText>
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
  },
});
