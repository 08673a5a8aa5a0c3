import type { ReactElement } from "react";
import { View } from "react-native";

import { radii, sizes, spacing } from "@constants/theme";
import type { Item } from "@domain/items/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import type { RootState } from "@state/reduxStore";
import {
  selectDuplicatePair,
  selectIsItemRefused,
} from "@state/sharing/sharingSelectors";
import {
  mergeDuplicatePair,
  retryRefusedChanges,
} from "@state/sharing/sharingThunks";

import { Touchable } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { AppText } from "../typography/AppText";

const NOTICES = {
  refused: {
    icon: "cloud-alert-outline",
    message: "Couldn't be shared",
    actionLabel: "Retry",
    createAction: (item: Item) => retryRefusedChanges(item.listId),
  },
  duplicate: {
    icon: "content-copy",
    message: "Added twice",
    actionLabel: "Merge",
    createAction: mergeDuplicatePair,
  },
} as const;

function selectNoticeType(
  state: RootState,
  item: Item,
): keyof typeof NOTICES | undefined {
  if (selectIsItemRefused(state, item)) return "refused";
  return selectDuplicatePair(state, item) && "duplicate";
}

type ItemSyncNoticeProps = { item: Item; leftInset: number };

/** The strip under a row that needs the user's decision. */
export function ItemSyncNotice({
  item,
  leftInset,
}: ItemSyncNoticeProps): ReactElement | null {
  const styles = useStyles(themedStyles);
  const dispatch = useAppDispatch();
  const noticeType = useAppSelector((state) => selectNoticeType(state, item));
  if (!noticeType) return null;

  const { icon, message, actionLabel, createAction } = NOTICES[noticeType];
  return (
    <View style={[styles.notice, { marginLeft: leftInset }]}>
      <Icon name={icon} size={18} color="warningText" />
      <AppText variant="caption" weight="medium" style={styles.message}>
        {message}
      </AppText>
      <Touchable
        aria-label={`${actionLabel} ${item.name}`}
        onPress={() => dispatch(createAction(item))}
        style={styles.action}
      >
        <AppText variant="label" weight="bold" color="warningText">
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: 14,
    marginBottom: 10,
    paddingLeft: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  message: { flex: 1, paddingLeft: spacing.sm },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
}));
