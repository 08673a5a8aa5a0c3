import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { Chip } from "@components/buttons/Chip";
import { ChipStrip } from "@components/layout/ChipStrip";
import { Icon } from "@components/media/Icon";
import { getListIcon } from "@constants/listIcons";
import { spacing } from "@constants/theme";
import { useAppSelector } from "@state/hooks";
import { selectRecentLists } from "@state/lists/listSelectors";

export function RecentListChips({
  onOpen,
}: {
  onOpen: (listId: string) => void;
}): ReactElement {
  const headers = useAppSelector(
    (state) => selectRecentLists(state).map((list) => list.header),
    shallowEqual,
  );
  return (
    <View style={styles.container}>
      <ChipStrip>
        {headers.map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            aria-label={`Recent list ${name}`}
            leading={
              <Icon name={getListIcon(icon).glyph} size={20} color="primary" />
            }
            onPress={() => onOpen(id)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
