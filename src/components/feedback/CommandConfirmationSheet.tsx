import type { ReactElement } from "react";

import type { Result } from "@domain/result";
import { useCommand } from "@hooks/useCommand";

import { ConfirmationSheet } from "./ConfirmationSheet";

export type CommandConfirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  command: () => Promise<Result<void>>;
  /** Defaults to `onClose`. */
  onSuccess?: () => void;
};

/** A confirmation that stays open while `command` runs, and shows its failure. */
export function CommandConfirmationSheet({
  command,
  onSuccess,
  onClose,
  ...textProps
}: CommandConfirmation & { onClose: () => void }): ReactElement {
  const { isRunning, error, runCommand } = useCommand();
  return (
    <ConfirmationSheet
      {...textProps}
      error={error}
      isBusy={isRunning}
      onConfirm={() => runCommand(command, onSuccess ?? onClose)}
      onCancel={onClose}
    />
  );
}
