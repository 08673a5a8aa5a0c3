import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAvatarTint, radii } from "@constants/theme";

import { AppText } from "../typography/AppText";

type AvatarProps = { name: string; tintIndex: number; size: number };

/** Decorative: a person's initial on a tinted circle. */
export function Avatar({ name, tintIndex, size }: AvatarProps): ReactElement {
  const [initial = ""] = Array.from(name);
  const backgroundColor = getAvatarTint(tintIndex);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <AppText variant="caption" weight="bold" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
