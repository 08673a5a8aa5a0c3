import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import {
  type CommandConfirmation,
  CommandConfirmationSheet,
} from "@components/feedback/CommandConfirmationSheet";
import { Sheet } from "@components/layout/Sheet";
import { useSharing } from "@contexts/SharingProvider";
import type { ShoppingList } from "@domain/lists/types";
import type { Participant } from "@domain/sharing/types";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { useAppSelector } from "@state/hooks";

import { InvitationControls } from "./InvitationControls";
import { ParticipantList } from "./ParticipantList";
import { SheetCaption } from "./SheetCaption";

type OwnerSheetProps = {
  title: string;
  list: ShoppingList;
  onClose: () => void;
};

export function OwnerSheet({
  title,
  list,
  onClose,
}: OwnerSheetProps): ReactElement {
  const sharing = useSharing();
  const isOffline = !useAppSelector(selectIsOnline);
  const [confirmation, setConfirmation] = useState<CommandConfirmation>();
  const { header, participants } = list;

  function confirmRemoval({ userId, displayName }: Participant): void {
    setConfirmation({
      title: `Remove ${displayName}?`,
      message:
        "They lose access to this list, and the invitation links you've sent stop working.",
      confirmLabel: "Remove",
      command: () => sharing.removeParticipant(header.id, userId),
    });
  }

  function confirmStop(): void {
    setConfirmation({
      title: `Stop sharing ${header.name}?`,
      message: "You keep the list and its items. Everyone else loses access.",
      confirmLabel: "Stop sharing",
      command: () => sharing.stopSharing(header.id),
      onSuccess: onClose,
    });
  }

  if (confirmation)
    return (
      <CommandConfirmationSheet
        {...confirmation}
        onClose={() => setConfirmation(undefined)}
      />
    );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        list.isShared && (
          <Button
            label="Stop sharing"
            variant="dangerText"
            isWide
            disabled={isOffline}
            onPress={confirmStop}
          />
        )
      }
    >
      <SheetCaption
        text="Anyone with the link can add, edit and check off items. A link works for 7 days."
        isOffline={isOffline}
      />
      <InvitationControls header={header} disabled={isOffline} />
      {participants.length > 0 && (
        <ParticipantList
          participants={participants}
          onRemove={isOffline ? undefined : confirmRemoval}
        />
      )}
    </Sheet>
  );
}
