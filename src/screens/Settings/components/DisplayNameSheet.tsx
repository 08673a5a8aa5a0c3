import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { Sheet } from "@components/layout/Sheet";
import { DisplayNameField } from "@components/sharing/DisplayNameField";
import { useDisplayNameForm } from "@components/sharing/useDisplayNameForm";
import { useSharing } from "@contexts/SharingProvider";

export function DisplayNameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const sharing = useSharing();
  const { fieldProps, hasChanges, isRunning, submitForm } =
    useDisplayNameForm();
  const saveName = (): void => submitForm(sharing.changeDisplayName, onClose);
  return (
    <Sheet
      title="Sharing name"
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      actions={
        <Button label="Save" isWide isBusy={isRunning} onPress={saveName} />
      }
    >
      <DisplayNameField {...fieldProps} autoFocus onSubmitEditing={saveName} />
    </Sheet>
  );
}
