import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing } from "@constants/theme";
import type { ICloudPrompt } from "@domain/iCloud/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppSelector } from "@state/hooks";
import { selectICloudPrompt } from "@state/iCloud/iCloudSelectors";

import { ICloudPromptRow } from "./ICloudPromptRow";

/** Shows the pending prompt until the user dismisses it. */
export function ICloudPromptBanner({
  onOpen,
}: {
  onOpen: (prompt: ICloudPrompt) => void;
}): ReactElement | null {
  const styles = useStyles(themedStyles);
  const prompt = useAppSelector(selectICloudPrompt);
  const { dismissedPrompt } = useAppSelector((state) => state.iCloud.link);

  if (!prompt || prompt === dismissedPrompt) return null;
  return (
    <View style={styles.banner}>
      <ICloudPromptRow prompt={prompt} onOpen={onOpen} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  banner: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
}));
