import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { Chip } from "@components/buttons/Chip";
import { ChipGroup } from "@components/layout/ChipGroup";
import { Sheet } from "@components/layout/Sheet";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatAllergen } from "@domain/allergens/allergenAlert";
import { type Allergen, ALLERGENS } from "@domain/allergens/types";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { allergenToggled } from "@state/settings/settingsSlice";

export function AllergenSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const alertAllergens = useAppSelector(
    (state) => state.settings.alertAllergens,
  );

  function renderChip(allergen: Allergen): ReactElement {
    const isChosen = alertAllergens.includes(allergen);
    return (
      <Chip
        key={allergen}
        role="checkbox"
        aria-checked={isChosen}
        label={formatAllergen(allergen)}
        leading={
          <Icon
            name={isChosen ? "check-circle" : "circle-outline"}
            size={18}
            color={isChosen ? "primary" : "mutedText"}
          />
        }
        onPress={() => dispatch(allergenToggled(allergen))}
      />
    );
  }

  return (
    <Sheet
      title="Allergen alerts"
      onClose={onClose}
      actions={<Button label="Done" isWide onPress={onClose} />}
    >
      <AppText
        variant="label"
        weight="regular"
        color="mutedText"
        style={styles.caption}
      >
        Punnet warns you when a scanned product lists one of these. Product data
        can be missing or wrong, so always check the pack. Your choice stays on
        this phone.
      </AppText>
      <ChipGroup>{ALLERGENS.map(renderChip)}</ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
