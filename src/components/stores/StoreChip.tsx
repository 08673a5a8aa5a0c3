import type { ReactElement } from "react";

import type { Store } from "@domain/stores/types";
import { createThemedStyles, useStyles } from "@hooks/useStyles";

import { Chip } from "../buttons/Chip";
import type { TouchableProps } from "../buttons/Touchable";
import { Icon } from "../media/Icon";
import { StoreDot } from "./StoreDot";

type StoreChipProps = Pick<TouchableProps, "onPress" | "onLayout"> & {
  /** Undefined for the "No store" chip. */
  store: Store | undefined;
  isSelected: boolean;
};

export function StoreChip({
  store,
  isSelected,
  ...touchableProps
}: StoreChipProps): ReactElement {
  const styles = useStyles(themedStyles);
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={store?.name ?? "No store"}
      leading={store && <StoreDot colorIndex={store.colorIndex} />}
      style={isSelected && styles.selected}
      {...touchableProps}
    />
  );
}

export function NewStoreChip({
  onPress,
}: {
  onPress: () => void;
}): ReactElement {
  return (
    <Chip
      label="New store…"
      labelColor="primary"
      leading={<Icon name="plus" size={18} color="primary" />}
      onPress={onPress}
    />
  );
}

const themedStyles = createThemedStyles((colors) => ({
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
