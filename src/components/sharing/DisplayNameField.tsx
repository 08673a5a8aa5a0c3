import type { ComponentProps, ReactElement } from "react";

import { NameField } from "../forms/NameField";

export function DisplayNameField(
  props: Omit<ComponentProps<typeof NameField>, "aria-label">,
): ReactElement {
  return (
    <NameField
      aria-label="Your name"
      label="Your name, as the others will see it"
      placeholder="First name"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      {...props}
    />
  );
}
