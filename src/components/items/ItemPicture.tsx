import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes } from "@constants/theme";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { AppText } from "../typography/AppText";

export function ItemPicture({ name }: { name: string }): ReactElement {
  const styles = useStyles(themedStyles);
  const [initial = ""] = Array.from(name);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText weight="bold" color="mutedText" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
}));
