import { type ReactElement, useEffect, useRef } from "react";
import type { TextInput } from "react-native";

import { NameField } from "@components/forms/NameField";

import type { ScanForm } from "../hooks/useScanForm";

type PreviewNameFieldProps = {
  form: ScanForm;
  digits: string;
  onSubmit: () => void;
};

export function PreviewNameField({
  form,
  digits,
  onSubmit,
}: PreviewNameFieldProps): ReactElement {
  const { name, nameError, isNameNeeded, setName } = form;
  const inputRef = useRef<TextInput>(null);
  // A lookup that ends late must not take the focus from the "New store…" field.
  const shouldFocus = isNameNeeded && form.storeSelection.newStoreName === null;

  // iOS applies `selectTextOnFocus` to `focus()`, but not to `autoFocus`.
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  /** An empty field counts as typed once it is focused, so that a later lookup neither fills nor hides it. */
  function handleFocus(): void {
    if (name === "") setName("");
  }

  return (
    <NameField
      ref={inputRef}
      aria-label="Item name"
      placeholder={form.isNameRequired ? "What is it called?" : "Optional"}
      selectTextOnFocus={name === digits}
      value={name}
      error={nameError}
      onFocus={handleFocus}
      onChangeText={setName}
      onSubmitEditing={onSubmit}
    />
  );
}
