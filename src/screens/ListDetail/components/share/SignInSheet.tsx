import type { ReactElement } from "react";

import { Button } from "@components/buttons/Button";
import { Sheet } from "@components/layout/Sheet";
import { DisplayNameField } from "@components/sharing/DisplayNameField";
import { useDisplayNameForm } from "@components/sharing/useDisplayNameForm";
import { useSharing } from "@contexts/SharingProvider";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { useAppSelector } from "@state/hooks";

import { SheetCaption } from "./SheetCaption";

type SignInSheetProps = { title: string; onClose: () => void };

export function SignInSheet({
  title,
  onClose,
}: SignInSheetProps): ReactElement {
  const sharing = useSharing();
  const isOnline = useAppSelector(selectIsOnline);
  const { fieldProps, hasChanges, isRunning, submitForm } =
    useDisplayNameForm();
  const handleSubmit = (): void => submitForm(sharing.signInWithApple);
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      actions={
        <Button
          label="Continue with Apple"
          icon="apple"
          variant="monochrome"
          isWide
          isBusy={isRunning}
          disabled={!isOnline}
          onPress={handleSubmit}
        />
      }
    >
      <SheetCaption
        text="Sign in once to shop together. Punnet never sees your e-mail address, only the name you choose."
        isOffline={!isOnline}
      />
      <DisplayNameField
        {...fieldProps}
        autoFocus={fieldProps.value === ""}
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
}
