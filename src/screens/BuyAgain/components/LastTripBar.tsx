import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@components/buttons/Button";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatCount } from "@domain/text/formatCount";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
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
  const styles = useStyles(themedStyles);
  const tripEntries = useAppSelector((state) => selectLastTrip(state, listId));
  const openNameKeys = useAppSelector((state) =>
    selectOpenNameKeys(state, listId),
  );
  if (tripEntries.length === 0) return null;

  const names = tripEntries
    .filter((entry) => !openNameKeys.has(entry.nameKey))
    .map((entry) => entry.displayName);
  return (
    <View style={styles.bar}>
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
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  summary: { paddingHorizontal: spacing.xs, textAlign: "center" },
}));
