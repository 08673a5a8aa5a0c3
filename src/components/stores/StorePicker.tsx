import type { ReactElement } from "react";

import { FormSection } from "../forms/FormSection";
import { ChipGroup } from "../layout/ChipGroup";
import { NewStoreField } from "./NewStoreField";
import { NewStoreChip, StoreChip } from "./StoreChip";
import type { StoreSelection } from "./useStoreSelection";

type StorePickerProps = { label?: string; selection: StoreSelection };

export function StorePicker({
  label = "Store",
  selection,
}: StorePickerProps): ReactElement {
  return (
    <FormSection label={label}>
      {selection.newStoreName === null ? (
        <ChipGroup>
          {[...selection.stores, undefined].map((store) => (
            <StoreChip
              key={store?.id ?? "noStore"}
              store={store}
              isSelected={store === selection.selectedStore}
              onPress={() => selection.selectStore(store)}
            />
          ))}
          <NewStoreChip onPress={() => selection.setNewStoreName("")} />
        </ChipGroup>
      ) : (
        <NewStoreField selection={selection} />
      )}
    </FormSection>
  );
}
