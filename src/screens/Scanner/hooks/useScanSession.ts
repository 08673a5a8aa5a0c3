import type { BarcodeScanningResult } from "expo-camera";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { parseBarcode } from "@domain/barcodes/parseBarcode";
import { createReadFilter } from "@domain/barcodes/readFilter";
import type { Scan } from "@domain/barcodes/types";
import type { Item } from "@domain/items/types";

const DEFAULT_HINT = "Point at a barcode";
const HINT_DURATION_MS = 4000;

type ScanSession = {
  /** The scan whose preview is open. */
  scan: Scan | null;
  addedItems: Item[];
  hint: string;
  handleRead: (read: BarcodeScanningResult) => void;
  openPreview: (scan: Scan) => void;
  closePreview: (addedItem?: Item) => void;
};

export function useScanSession(): ScanSession {
  const [readFilter] = useState(createReadFilter);
  const [scan, setScan] = useState<Scan | null>(null);
  const [addedItems, setAddedItems] = useState<Item[]>([]);
  const [hint, setHint] = useState(DEFAULT_HINT);

  useEffect(() => {
    if (hint === DEFAULT_HINT) return undefined;
    const timeout = setTimeout(() => setHint(DEFAULT_HINT), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [hint]);

  function openPreview(nextScan: Scan): void {
    readFilter.pauseScanning();
    Keyboard.dismiss();
    setHint(DEFAULT_HINT);
    setScan(nextScan);
  }

  function closePreview(addedItem?: Item): void {
    if (scan) readFilter.resumeScanning(scan.barcode, Date.now());
    Keyboard.dismiss();
    setScan(null);
    if (!addedItem) return;
    setAddedItems([...addedItems, addedItem]);
    setHint(`Added ${addedItem.name}`);
  }

  function handleRead({ data, type }: BarcodeScanningResult): void {
    const result = parseBarcode(data, type);
    if (
      !readFilter.acceptRead(
        result.ok ? result.value.barcode : data,
        Date.now(),
      )
    )
      return;

    void notificationAsync(
      result.ok
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
    if (result.ok) openPreview(result.value);
    else setHint("Invalid barcode. Try again, or type it.");
  }

  return { scan, addedItems, hint, handleRead, openPreview, closePreview };
}
