import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { Sheet } from "@components/layout/Sheet";
import { DisplayNameField } from "@components/sharing/DisplayNameField";
import { useDisplayNameForm } from "@components/sharing/useDisplayNameForm";
import { useSharing } from "@contexts/SharingProvider";
import { useAppSelector } from "@state/hooks";
import { selectProfile } from "@state/sharing/sharingSlice";

export function DisplayNameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const sharing = useSharing();
  const profile = useAppSelector(selectProfile);
  const { fieldProps, isRunning, submitForm } = useDisplayNameForm();
  const saveName = (): void => submitForm(sharing.changeDisplayName, onClose);
  return (
    <Sheet
      title="Sharing name"
      hasUnsavedChanges={fieldProps.value !== profile?.displayName}
      onClose={onClose}
      actions={
        <Button label="Save" isWide isBusy={isRunning} onPress={saveName} />
      }
    >
      <DisplayNameField {...fieldProps} autoFocus onSubmitEditing={saveName} />
    </Sheet>
  );
}
