import { useState } from "react";

import { pickChangedFields } from "@domain/records/editRecord";

export type Draft<Fields> = {
  draft: Fields;
  /** The fields that differ from their values when the editor opened. */
  changedFields: Partial<Fields>;
  hasChanges: boolean;
  updateDraft: (fields: Partial<Fields>) => void;
};

/** Reads `initialFields` on mount only, so a remote change never disturbs an open editor. */
export function useDraft<Fields extends object>(
  initialFields: Fields,
): Draft<Fields> {
  const [baseFields] = useState(initialFields);
  const [draft, setDraft] = useState(initialFields);
  const changedFields = pickChangedFields(baseFields, draft);
  return {
    draft,
    changedFields,
    hasChanges: Object.keys(changedFields).length > 0,
    updateDraft: (fields) => setDraft((current) => ({ ...current, ...fields })),
  };
}
