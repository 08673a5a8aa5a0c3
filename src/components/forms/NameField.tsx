import type { ComponentProps, ReactElement } from "react";

import { FormSection } from "./FormSection";
import { TextField } from "./TextField";

type NameFieldProps = ComponentProps<typeof TextField> & {
  label?: string;
  error: string | undefined;
};

/** An editor's "Name" field. It keeps the keyboard open on Return, so that an error can be corrected. */
export function NameField({
  label = "Name",
  error,
  ...fieldProps
}: NameFieldProps): ReactElement {
  return (
    <FormSection label={label} error={error}>
      <TextField
        submitBehavior="submit"
        hasError={error !== undefined}
        {...fieldProps}
      />
    </FormSection>
  );
}
