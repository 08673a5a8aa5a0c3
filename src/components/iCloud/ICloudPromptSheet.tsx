import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useICloud } from "@contexts/ICloudProvider";
import { useSharing } from "@contexts/SharingProvider";
import type { ICloudPrompt } from "@domain/iCloud/types";
import { useCommand } from "@hooks/useCommand";
import { useAppDispatch } from "@state/hooks";
import { promptDismissed } from "@state/iCloud/iCloudSlice";

import { Button } from "../buttons/Button";
import { IconMessage } from "../feedback/IconMessage";
import { FieldError } from "../forms/FieldError";
import { Sheet } from "../layout/Sheet";

type PromptProps = { prompt: ICloudPrompt; onClose: () => void };

/** Stacks the confirming button, `children`, above "Not now". */
function PromptActions({
  prompt,
  onClose,
  children,
}: PropsWithChildren<PromptProps>): ReactElement {
  const dispatch = useAppDispatch();

  function dismissPrompt(): void {
    dispatch(promptDismissed(prompt));
    onClose();
  }

  return (
    <View style={styles.actions}>
      {children}
      <Button label="Not now" variant="text" onPress={dismissPrompt} />
    </View>
  );
}

function AccountChangeSheet({ prompt, onClose }: PromptProps): ReactElement {
  const iCloud = useICloud();

  function handleConfirm(): void {
    iCloud.confirmAccountChange();
    onClose();
  }

  return (
    <Sheet
      onClose={onClose}
      actions={
        <PromptActions prompt={prompt} onClose={onClose}>
          <Button label="Merge and sync" onPress={handleConfirm} />
        </PromptActions>
      }
    >
      <IconMessage
        isWarning
        icon="account-switch-outline"
        title="Sync with this account?"
        message="This phone now uses a different iCloud account. You can merge your lists, stores and history with the ones it holds. Until then, nothing is uploaded to iCloud."
      />
    </Sheet>
  );
}

function SignInOfferSheet({ prompt, onClose }: PromptProps): ReactElement {
  const sharing = useSharing();
  const { isRunning, error, runCommand } = useCommand();
  return (
    <Sheet
      onClose={onClose}
      actions={
        <PromptActions prompt={prompt} onClose={onClose}>
          <Button
            label="Continue with Apple"
            icon="apple"
            variant="monochrome"
            isBusy={isRunning}
            onPress={() => runCommand(() => sharing.signInWithApple(), onClose)}
          />
        </PromptActions>
      }
    >
      <IconMessage
        icon="account-multiple-outline"
        title="Get your shared lists"
        message="You share lists on another device. Sign in to see them all here, with everyone's changes as they happen."
      />
      {error !== undefined && <FieldError message={error} />}
    </Sheet>
  );
}

export function ICloudPromptSheet(props: PromptProps): ReactElement {
  return props.prompt === "accountChange" ? (
    <AccountChangeSheet {...props} />
  ) : (
    <SignInOfferSheet {...props} />
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1 },
});
