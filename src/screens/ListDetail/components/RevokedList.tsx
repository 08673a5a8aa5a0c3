import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { FieldError } from "@components/forms/FieldError";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { TopBar } from "@components/layout/TopBar";
import { TopBarTitle } from "@components/layout/TopBarTitle";
import type { RootScreenProps } from "@constants/navigation";
import { useSharing } from "@contexts/SharingProvider";
import { getListProgress } from "@domain/lists/list";
import type { ShoppingList } from "@domain/lists/types";
import { formatCount } from "@domain/text/formatCount";
import { useAppDispatch } from "@state/hooks";
import { leaveList } from "@state/sharing/sharingThunks";

const EXPLANATION = "It has stopped updating on this phone.";

/** Replaces a joined list to which the user no longer has access. */
export function RevokedList({ list }: { list: ShoppingList }): ReactElement {
  const navigation =
    useNavigation<RootScreenProps<"ListDetail">["navigation"]>();
  const dispatch = useAppDispatch();
  const sharing = useSharing();
  const [error, setError] = useState<string>();
  const { openCount } = getListProgress(list);

  function handleCopy(): void {
    const header = sharing.replaceWithPrivateCopy(list.header.id);
    if (header.ok) navigation.setParams({ listId: header.value.id });
    else setError(header.message);
  }

  return (
    <ScreenFrame>
      <TopBar onBack={() => navigation.goBack()}>
        <TopBarTitle>{list.header.name}</TopBarTitle>
      </TopBar>
      <EmptyState
        badgeIcon="link-variant-off"
        title="This list is no longer shared"
        message={
          openCount === 0
            ? EXPLANATION
            : `${EXPLANATION} You can keep the ${formatCount(openCount, "item")} left to buy.`
        }
      >
        {error !== undefined && <FieldError message={error} />}
        {openCount > 0 && (
          <Button label="Copy to a new list" onPress={handleCopy} />
        )}
        <Button
          label="Remove list"
          variant={openCount > 0 ? "dangerText" : "primary"}
          onPress={() => dispatch(leaveList(list.header.id))}
        />
      </EmptyState>
    </ScreenFrame>
  );
}
