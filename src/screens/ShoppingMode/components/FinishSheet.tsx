import { type ReactElement, useState } from "react";

import { Button } from "@components/buttons/Button";
import { CHECK_ROW_INSET } from "@components/forms/CheckRow";
import { FormSection } from "@components/forms/FormSection";
import { OptionRow } from "@components/forms/OptionRow";
import { Card } from "@components/layout/Card";
import { ChipGroup } from "@components/layout/ChipGroup";
import { Sheet } from "@components/layout/Sheet";
import { StoreChip } from "@components/stores/StoreChip";
import type { Store } from "@domain/stores/types";
import { formatCount } from "@domain/text/formatCount";
import { findNextStore, getTripItems } from "@domain/trips/trip";
import { useAppDispatch, useAppSelector } from "@state/hooks";
import { selectItems } from "@state/lists/listSelectors";
import { selectStoreIndex } from "@state/stores/storeSelectors";
import { finishTrip } from "@state/trips/tripThunks";

import { formatContinueLabel, formatFinishLabel } from "../tripLabels";

type FinishSheetProps = {
  listId: string;
  store: Store | undefined;
  onContinue: (store: Store) => void;
  onEnd: () => void;
  onClose: () => void;
};

export function FinishSheet({
  listId,
  store,
  onContinue,
  onEnd,
  onClose,
}: FinishSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector((state) => selectItems(state, listId));
  const storeIndex = useAppSelector((state) => selectStoreIndex(state, listId));
  const openItems = items.filter((item) => !item.checked);
  const doneItems = items.filter((item) => item.checked);
  const remainingItems = getTripItems(openItems, storeIndex, store);
  const otherStores = storeIndex.stores.filter((other) => other !== store);

  const [nextStoreId, setNextStoreId] = useState(
    findNextStore(openItems, storeIndex, store)?.id,
  );
  const [shouldMove, setShouldMove] = useState(false);
  const [shouldClear, setShouldClear] = useState(false);
  const nextStore = otherStores.find(({ id }) => id === nextStoreId);

  function handleFinish(destination: Store | undefined): void {
    dispatch(
      finishTrip(listId, {
        nextStore,
        itemsToMove: shouldMove ? remainingItems : [],
        itemsToClear: shouldClear ? doneItems : [],
      }),
    );
    if (destination) onContinue(destination);
    else onEnd();
  }

  return (
    <Sheet
      title={formatFinishLabel(store)}
      onClose={onClose}
      actions={
        <>
          <Button
            label="End trip"
            variant={nextStore ? "tinted" : "primary"}
            isWide
            onPress={() => handleFinish(undefined)}
          />
          {nextStore && (
            <Button
              label={formatContinueLabel(nextStore)}
              isWide
              onPress={() => handleFinish(nextStore)}
            />
          )}
        </>
      }
    >
      {openItems.length > 0 && otherStores.length > 0 && (
        <FormSection label="Next store">
          <ChipGroup>
            {otherStores.map((other) => (
              <StoreChip
                key={other.id}
                store={other}
                isSelected={other === nextStore}
                onPress={() => setNextStoreId(other.id)}
              />
            ))}
          </ChipGroup>
        </FormSection>
      )}
      <Card dividerInset={CHECK_ROW_INSET}>
        {nextStore && remainingItems.length > 0 && (
          <OptionRow
            label={`Move ${formatCount(remainingItems.length, "item")} to ${nextStore.name}`}
            caption={remainingItems.map((item) => item.name).join(", ")}
            isChecked={shouldMove}
            onChange={setShouldMove}
          />
        )}
        {doneItems.length > 0 && (
          <OptionRow
            label={`Clear ${formatCount(doneItems.length, "done item")}`}
            caption="Everything checked off on this list"
            isChecked={shouldClear}
            onChange={setShouldClear}
          />
        )}
      </Card>
    </Sheet>
  );
}
