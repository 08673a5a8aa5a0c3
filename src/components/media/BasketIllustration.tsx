import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { radii } from "@constants/theme";
import { useColors } from "@contexts/ThemeProvider";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Icon, type IconName } from "./Icon";

const SLATS = [
  { x: 62, width: 5 },
  { x: 71, width: 3 },
  { x: 78, width: 8 },
  { x: 90, width: 3 },
  { x: 97, width: 6 },
  { x: 107, width: 3 },
  { x: 114, width: 8 },
  { x: 126, width: 3 },
  { x: 133, width: 5 },
];

function Groceries(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeWidth={3.5}>
      <Circle cx={70} cy={80} r={25} fill="#E2523F" />
      <Path d="M70 57c0-8 2-12 5-15" stroke="#7A5230" />
      <Path d="M73 51c3-10 13-12 20-10-2 9-11 13-20 10z" fill="#63B34B" />
      <Path d="M55 74a16 16 0 0 1 8-9" stroke="#FFFFFF88" />
      <Path d="M122 92c-8-26 4-52 30-58 8 24-2 50-30 58z" fill="#7CC35A" />
      <Path d="M123 90l20-40" stroke="#3E8E3F" strokeWidth={3} />
      <Circle cx={110} cy={84} r={22} fill="#F4B23E" />
    </G>
  );
}

export type BasketIllustrationProps = {
  size: number;
  isFilled?: boolean;
  badgeIcon?: IconName;
};

export function BasketIllustration({
  size,
  isFilled = false,
  badgeIcon,
}: BasketIllustrationProps): ReactElement {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const badgeSize = Math.round(size / 3);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="4 4 192 192">
        <Circle cx={100} cy={100} r={96} fill={colors.primaryTint} />
        <G transform={`translate(0 ${isFilled ? 0 : -18})`}>
          {isFilled ? (
            <Groceries />
          ) : (
            <Path
              d="M100 52v18M70 60l8 13M130 60l-8 13"
              stroke={colors.accent}
              strokeWidth={5}
              strokeLinecap="round"
            />
          )}
          <Path
            d="M42 100h116l-9 57a12 12 0 0 1-12 10H63a12 12 0 0 1-12-10z"
            fill={colors.primary}
          />
          <Rect
            x={34}
            y={88}
            width={132}
            height={17}
            rx={8.5}
            fill={colors.primary}
          />
          {SLATS.map(({ x, width }) => (
            <Rect
              key={x}
              x={x}
              y={116}
              width={width}
              height={38}
              rx={1.5}
              fill={colors.primaryTint}
            />
          ))}
        </G>
      </Svg>
      {badgeIcon && (
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Icon name={badgeIcon} size={badgeSize / 2} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    right: -6,
    bottom: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
