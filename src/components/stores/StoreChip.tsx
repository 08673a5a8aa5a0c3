import type { ReactElement } from "react";

import type { Store } from "@domain/stores/types";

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
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      label={store?.name ?? "No store"}
      leading={store && <StoreDot colorIndex={store.colorIndex} />}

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
