import { useState } from "react";

import type { Result } from "@domain/result";

import { type Draft, useDraft } from "./useDraft";

type NamedDraft<Fields> = Draft<Fields> & {
  /** The message of the last failed save, until the name changes. */
  error: string | undefined;
  saveAttemptCount: number;
  handleNameChange: (name: string) => void;
  handleSaveResult: (result: Result<unknown>) => void;
};

/** The draft of an editor that shows a failed save under its name field. */
export function useNamedDraft<Fields extends { name: string }>(
  initialFields: Fields,
  onSaved: () => void,
): NamedDraft<Fields> {
  const draftState = useDraft(initialFields);
  const [error, setError] = useState<string>();
  const [saveAttemptCount, setSaveAttemptCount] = useState(0);

  function handleNameChange(name: string): void {
    draftState.updateDraft({ name } as Partial<Fields>);
    setError(undefined);
  }

  function handleSaveResult(result: Result<unknown>): void {
    setSaveAttemptCount(saveAttemptCount + 1);
    if (result.ok) onSaved();
    else setError(result.message);
  }

  return {
    ...draftState,
    error,
    saveAttemptCount,
    handleNameChange,
    handleSaveResult,
  };
}
