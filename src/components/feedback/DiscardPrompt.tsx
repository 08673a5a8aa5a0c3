import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@constants/theme";
import { useAnnouncement } from "@hooks/useAnnouncement";

import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { AppText } from "../typography/AppText";

const QUESTION = "Discard your changes?";

type DiscardPromptProps = { onCancel: () => void; onDiscard: () => void };

export function DiscardPrompt({
  onCancel,
  onDiscard,
}: DiscardPromptProps): ReactElement {
  useAnnouncement(QUESTION);
  return (
    <View style={styles.prompt}>
      <AppText weight="bold" style={styles.question}>
        {QUESTION}
      </AppText>
      <ButtonRow>
        <Button label="Discard" variant="danger" isWide onPress={onDiscard} />
        <Button
          label="Keep editing"
          variant="tinted"
          isWide
          onPress={onCancel}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  question: { textAlign: "center" },
});
