import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import { Sheet } from "@components/layout/Sheet";
import { LeaveListSheet } from "@components/lists/LeaveListSheet";
import type { ShoppingList } from "@domain/lists/types";

import { ParticipantList } from "./ParticipantList";
import { SheetCaption } from "./SheetCaption";

type ParticipantSheetProps = { list: ShoppingList; onClose: () => void };

export function ParticipantSheet({
  list,
  onClose,
}: ParticipantSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { header, participants } = list;
  const owner = participants.find(({ role }) => role === "owner");

  if (isConfirming)
    return (
      <LeaveListSheet list={list} onClose={() => setIsConfirming(false)} />
    );
  return (
    <Sheet
      title={header.name}
      onClose={onClose}
      actions={
        <Button
          label="Leave"
          variant="dangerText"
          isWide
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <SheetCaption
        text={`Everyone here can add, edit and check off items. Only ${owner?.displayName ?? "the owner"} can invite more people.`}
      />
      {participants.length > 0 && (
        <ParticipantList participants={participants} />
      )}
    </Sheet>
  );
}
