import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MENU_ROW_INSET, MenuRow } from "@components/buttons/MenuRow";
import { IconMessage } from "@components/feedback/IconMessage";
import { Card } from "@components/layout/Card";
import { Sheet } from "@components/layout/Sheet";
import { AppText } from "@components/typography/AppText";
import { getListIcon } from "@constants/listIcons";
import { spacing } from "@constants/theme";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { settingsChanged } from "@state/settings/settingsSlice";
import {
  selectWidgetList,
  selectWidgetListOptions,
} from "@state/widgets/widgetSelectors";

const TITLE = "Widget list";

export function WidgetListSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const lists = useAppSelector(selectWidgetListOptions);
  const widgetList = useAppSelector(selectWidgetList);

  function chooseList(widgetListId: string): void {
    dispatch(settingsChanged({ widgetListId }));
    onClose();
  }

  if (!widgetList) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <IconMessage
          icon="widgets-outline"
          title="No lists yet"
          message="Create a list, and Punnet's widgets show it on your Home Screen and Lock Screen."
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <AppText
        variant="label"
        weight="regular"
        color="mutedText"
        style={styles.caption}
      >
        Your widgets show this list. To add one, touch and hold your Home Screen
        or Lock Screen.
      </AppText>
      <View role="radiogroup" aria-label={TITLE}>
        <Card dividerInset={MENU_ROW_INSET}>
          {lists.map(({ header }) => (
            <MenuRow
              key={header.id}
              icon={getListIcon(header.icon).glyph}
              label={header.name}
              isSelected={header.id === widgetList.header.id}
              onPress={() => chooseList(header.id)}
            />
          ))}
        </Card>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
