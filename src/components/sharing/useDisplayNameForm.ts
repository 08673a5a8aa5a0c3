import type { ComponentProps } from "react";
import { Keyboard } from "react-native";

import type { Result } from "@domain/result";
import { parseDisplayName } from "@domain/text/parseText";
import { useCommand } from "@hooks/useCommand";
import { useDraft } from "@hooks/useDraft";
import { useAppSelector } from "@state/hooks";
import { selectProfile } from "@state/sharing/sharingSlice";

import type { DisplayNameField } from "./DisplayNameField";

type DisplayNameForm = {
  fieldProps: ComponentProps<typeof DisplayNameField>;
  hasChanges: boolean;
  isRunning: boolean;
  submitForm: (
    command: (displayName: string) => Promise<Result<void>>,
    onSuccess?: () => void,
  ) => void;
};

/** Holds a display name, at first the user's current one, and the state of its submission. */
export function useDisplayNameForm(): DisplayNameForm {
  const profile = useAppSelector(selectProfile);
  const { draft, hasChanges, updateDraft } = useDraft({
    displayName: profile?.displayName ?? "",
  });
  const { displayName } = draft;
  const { isRunning, error, setError, runCommand } = useCommand();
  const isNameValid = parseDisplayName(displayName).ok;

  function handleChange(text: string): void {
    updateDraft({ displayName: text });
    setError(undefined);
  }

  return {
    fieldProps: {
      value: displayName,
      error,
      // A failed request shows its message without marking the field.
      hasError: error !== undefined && !isNameValid,
      onChangeText: handleChange,
    },
    hasChanges,
    isRunning,
    submitForm(command, onSuccess) {
      // On a small phone, the keyboard would cover the message of a failed request.
      if (isNameValid) Keyboard.dismiss();
      void runCommand(() => command(displayName), onSuccess);
    },
  };
}
