import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { BottomBar } from "@components/layout/BottomBar";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatCount } from "@domain/text/formatCount";
import {
  selectLastTrip,
  selectOpenNameKeys,
} from "@state/history/historySelectors";
import { useAppSelector } from "@state/hooks";

const MAX_PREVIEW_NAME_COUNT = 10;

type LastTripBarProps = { listId: string; onAdd: (names: string[]) => void };

/** Offers the items of the last trip that are not open on the list. */
export function LastTripBar({
  listId,
  onAdd,
}: LastTripBarProps): ReactElement | null {
  const tripEntries = useAppSelector((state) => selectLastTrip(state, listId));
  const openNameKeys = useAppSelector((state) =>
    selectOpenNameKeys(state, listId),
  );
  if (tripEntries.length === 0) return null;

  const names = tripEntries
    .filter((entry) => !openNameKeys.has(entry.nameKey))
    .map((entry) => entry.displayName);
  return (
    <BottomBar>
      <AppText
        variant="caption"
        color="mutedText"
        numberOfLines={1}
        style={styles.summary}
      >
        {names.length === 0
          ? "They are all on the list."
          : `${formatCount(names.length, "item")}: ${names.slice(0, MAX_PREVIEW_NAME_COUNT).join(", ")}`}
      </AppText>
      <Button
        label="Add last trip's items"
        icon="history"
        disabled={names.length === 0}
        onPress={() => onAdd(names)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xs, textAlign: "center" },
});
