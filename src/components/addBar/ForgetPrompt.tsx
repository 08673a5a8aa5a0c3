import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useFontScale } from "@hooks/useFontScale";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { forgetName } from "@state/history/historyThunks";
import { useAppDispatch } from "@state/hooks";

import { Button } from "../buttons/Button";
import { AppText } from "../typography/AppText";

/** The buttons wrap below the question when they would leave it less than this width. */
const MIN_QUESTION_WIDTH = 100;

type ForgetPromptProps = { name: string; onClose: () => void };

/** Confirms inside the add bar, because a sheet would close the keyboard. */
export function ForgetPrompt({
  name,
  onClose,
}: ForgetPromptProps): ReactElement {
  const styles = useStyles(themedStyles);
  const fontScale = useFontScale();
  const dispatch = useAppDispatch();
  const question = `Forget “${name}”?`;
  useAnnouncement(question);

  function handleConfirm(): void {
    dispatch(forgetName(name));
    onClose();
  }

  return (
    <View style={styles.prompt}>
      <AppText
        variant="label"
        numberOfLines={2}
        style={[styles.question, { flexBasis: MIN_QUESTION_WIDTH * fontScale }]}
      >
        {question}
      </AppText>
      <View style={styles.buttons}>
        <Button label="Cancel" variant="text" onPress={onClose} />
        <Button label="Forget" variant="dangerText" onPress={handleConfirm} />
      </View>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  question: { flexGrow: 1, flexShrink: 1, marginVertical: spacing.xs },
  buttons: { flexDirection: "row" },
}));
