import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";
import {
  Keyboard,
  type LayoutRectangle,
  Pressable,
  StyleSheet,
} from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@components/typography/AppText";
import {
  darkColors,
  MOTION_DURATION_MS,
  spacing,
  VIEWFINDER_COLORS,
} from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";

const MAX_BOX_WIDTH = 304;
const MAX_BOX_HEIGHT = 180;
const BOX_RADIUS = 26;
const HINT_HEIGHT = 64;

/** Centres the framing box and its hint in `area`, which the keyboard can make short. */
function getBoxBounds(area: LayoutRectangle): LayoutRectangle {
  const width = Math.min(MAX_BOX_WIDTH, area.width - 2 * spacing.xxl);
  const freeHeight = Math.max(area.height - HINT_HEIGHT, 2 * BOX_RADIUS);
  const height = Math.min(MAX_BOX_HEIGHT, freeHeight);
  return {
    x: (area.width - width) / 2,
    y: area.y + (freeHeight - height) / 2,
    width,
    height,
  };
}

/** Returns the upward translation that centres `box` between `areaTop` and `sheetTop`, but never above `areaTop`. */
function getOffsetAboveSheet(
  box: LayoutRectangle,
  areaTop: number,
  sheetTop: number,
): number {
  "worklet";
  const centeredTop = (areaTop + sheetTop - box.height) / 2;
  return Math.min(0, Math.max(areaTop, centeredTop) - box.y);
}

function createBoxPath({ x, y, width, height }: LayoutRectangle): string {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${BOX_RADIUS} ${BOX_RADIUS} 0 0 1`;
  return [
    `M${x + BOX_RADIUS} ${y}`,
    `H${right - BOX_RADIUS} ${arc} ${right} ${y + BOX_RADIUS}`,
    `V${bottom - BOX_RADIUS} ${arc} ${right - BOX_RADIUS} ${bottom}`,
    `H${x + BOX_RADIUS} ${arc} ${x} ${bottom - BOX_RADIUS}`,
    `V${y + BOX_RADIUS} ${arc} ${x + BOX_RADIUS} ${y}Z`,
  ].join(" ");
}

function Hint({ text, top }: { text: string; top: number }): ReactElement {
  useAnnouncement(text);
  return (
    <AppText weight="medium" numberOfLines={2} style={[styles.hint, { top }]}>
      {text}
    </AppText>
  );
}

type ViewfinderProps = PropsWithChildren<{
  /** The part of the screen that the controls leave free. Undefined until it is measured. */
  area: LayoutRectangle | undefined;
  hint: string;
  /** While true, the camera picture and the box move up to stay above `sheetTop`. */
  isSheetOpen: boolean;
  sheetTop: SharedValue<number>;
}>;

/** Fills the screen with `children`, the camera, and dims it around a framing box. A tap closes the keyboard. */
export function Viewfinder({
  area,
  hint,
  isSheetOpen,
  sheetTop,
  children,
}: ViewfinderProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const isFocused = useIsFocused();
  const box = area && getBoxBounds(area);
  const offsetStyle = useAnimatedStyle(() => {
    const translateY =
      isSheetOpen && area && box
        ? getOffsetAboveSheet(box, area.y, sheetTop.get())
        : withTiming(0, { duration: MOTION_DURATION_MS });
    return { transform: [{ translateY }] };
  });
  return (
    <Pressable
      accessible={false}
      onPress={Keyboard.dismiss}
      style={[styles.viewfinder, { width, height }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
        {children}
        {box && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path
              d={`M0 0H${width}V${height}H0Z ${createBoxPath(box)}`}
              fill={VIEWFINDER_COLORS.mask}
              fillRule="evenodd"
            />
            <Path
              testID="framing-box"
              d={createBoxPath(box)}
              fill="none"
              stroke={VIEWFINDER_COLORS.frame}
              strokeWidth={3}
            />
          </Svg>
        )}
      </Animated.View>
      {box && !isSheetOpen && (
        <Hint text={hint} top={box.y + box.height + spacing.lg} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    position: "absolute",
    top: 0,
    left: 0,
    backgroundColor: darkColors.background,
  },
  hint: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    textAlign: "center",
  },
});
