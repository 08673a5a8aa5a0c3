import type { ReactElement } from "react";
import type { SharedValue } from "react-native-reanimated";

import { Button } from "@components/buttons/Button";
import { FieldError } from "@components/forms/FieldError";
import { Sheet } from "@components/layout/Sheet";
import { AllergenNotice } from "@components/products/AllergenNotice";
import { useOpenProductDetail } from "@components/products/useOpenProductDetail";
import { StorePicker } from "@components/stores/StorePicker";
import type { Scan } from "@domain/barcodes/types";
import type { Item } from "@domain/items/types";
import { useProductLookup } from "@hooks/useProductLookup";
import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { useAppSelector } from "@state/hooks";

import type { ScanTarget } from "../hooks/useScanDefaults";
import { useScanForm } from "../hooks/useScanForm";
import { PreviewFootnote } from "./PreviewFootnote";
import { PreviewHeader } from "./PreviewHeader";
import { PreviewNameField } from "./PreviewNameField";
import { SheetPositionObserver } from "./SheetPositionObserver";

type ProductPreviewSheetProps = {
  scan: Scan;
  target: ScanTarget;
  /** Receives the position of the sheet's top edge. */
  sheetTop: SharedValue<number>;
  /** The viewfinder dims itself around its framing box, so it needs no scrim. */
  isOverViewfinder: boolean;
  onClose: (addedItem?: Item) => void;
};

export function ProductPreviewSheet({
  scan,
  target,
  sheetTop,
  isOverViewfinder,
  onClose,
}: ProductPreviewSheetProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const openProductDetail = useOpenProductDetail(scan.barcode);
  const { lookup, retryLookup } = useProductLookup(scan);
  const form = useScanForm(scan, lookup, target);

  const lookupState = form.isRejected ? undefined : lookup.lookupState;
  const hasFailed = lookupState === "error" || lookupState === "pending";

  function handleAdd(): void {
    const item = form.submitItem();
    if (item) onClose(item);
  }

  return (
    <Sheet
      scrimOpacity={isOverViewfinder ? 0 : 1}
      hasUnsavedChanges={form.hasTypedText}
      saveAttemptCount={form.saveAttemptCount}
      onClose={() => onClose()}
      actions={
        <>
          {lookupState === "found" && (
            <Button
              label="Details"
              variant="tinted"
              onPress={openProductDetail}
            />
          )}
          {hasFailed && isOnline && (
            <Button label="Retry" variant="tinted" onPress={retryLookup} />
          )}
          <Button label="Add to list" icon="plus" isWide onPress={handleAdd} />
        </>
      }
    >
      <SheetPositionObserver sheetTop={sheetTop} />
      <PreviewHeader
        lookup={lookup}
        isRejected={form.isRejected}
        isOnline={isOnline}
      />
      {lookupState !== "loading" && (
        <AllergenNotice
          allergens={form.isRejected ? undefined : lookup.details?.allergens}
        />
      )}
      <PreviewFootnote lookup={lookup} form={form} />
      {form.addError !== undefined && <FieldError message={form.addError} />}
      {form.isNameVisible && (
        <PreviewNameField
          form={form}
          digits={scan.digits}
          onSubmit={handleAdd}
        />
      )}
      <StorePicker selection={form.storeSelection} />
    </Sheet>
  );
}
