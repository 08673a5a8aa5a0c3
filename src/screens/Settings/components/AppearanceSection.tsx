import type { ReactElement } from "react";

import { FormSection } from "@components/forms/FormSection";
import { SegmentedControl } from "@components/forms/SegmentedControl";
import type { Appearance } from "@domain/settings";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { settingsChanged } from "@state/settings/settingsSlice";

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: "automatic", label: "Automatic" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceSection(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.settings.appearance);
  return (
    <FormSection label="Appearance">
      <SegmentedControl
        label="Appearance"
        options={OPTIONS}
        value={appearance}
        onChange={(value) => dispatch(settingsChanged({ appearance: value }))}
      />
    </FormSection>
  );
}
