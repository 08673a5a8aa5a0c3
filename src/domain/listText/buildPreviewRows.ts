import { MAX_STORE_COUNT } from "@constants/limits";

import { getNameKey } from "../text/normalizeText";
import { isDivider, stripMarkers, TITLE_PREFIX } from "./lineSyntax";
import { findHeadingText } from "./parseHeading";
import { parseItemText } from "./parseItemText";
import { parseListText } from "./parseListText";
import type { PastedItem, PreviewChoices, PreviewRow } from "./types";

export const STORE_LIMIT_MESSAGE = `You can keep up to ${MAX_STORE_COUNT} stores. Uncheck this one to add its items without a store.`;
const ITEM_STORE_LIMIT_MESSAGE = "There's no room for its store.";

export type PreviewOptions = {
  decimalSeparator: string;
  storeNames: string[];
  /** How many more stores the user may create. */
  freeStoreCount: number;
  choices: PreviewChoices;
};

type HeadingRow = Extract<PreviewRow, { kind: "heading" }>;

function parseLabelAsItem(
  text: string,
  decimalSeparator: string,
): PastedItem | undefined {
  const content = stripMarkers(text).content.replace(TITLE_PREFIX, "");
  const item = parseItemText(
    findHeadingText(content) ?? content,
    decimalSeparator,
  );
  return item.ok && !isDivider(content)
    ? { ...item.value, storeName: null, isDone: false }
    : undefined;
}

/** Parses `text` and applies the user's choices. Headings past the store limit are flagged, with their items. */
export function buildPreviewRows(
  text: string,
  { decimalSeparator, storeNames, freeStoreCount, choices }: PreviewOptions,
): PreviewRow[] {
  const lines = parseListText(text, decimalSeparator, storeNames);
  // A note's headings are often aisles. Only those of "Send as text" are known to be stores.
  const isFromPunnet = lines.some(
    (line) => line.kind === "label" && line.text.includes(TITLE_PREFIX),
  );
  const storeKeys = new Set(storeNames.map(getNameKey));
  const newStoreKeys = new Set<string>();
  const occurrenceCounts = new Map<string, number>();
  const rows: PreviewRow[] = [];

  function createKey(lineText: string): string {
    const count = (occurrenceCounts.get(lineText) ?? 0) + 1;
    occurrenceCounts.set(lineText, count);
    return `${count}:${lineText}`;
  }

  function createHeading(
    lineText: string,
    storeName: string | null,
    isStoreByDefault: boolean,
  ): HeadingRow {
    const nameKey = getNameKey(storeName ?? "");
    const choiceKey = `store:${nameKey}`;
    const isNewStore = storeName !== null && !storeKeys.has(nameKey);
    const isIncluded = choices[choiceKey] ?? (isStoreByDefault || !isNewStore);
    const needsStore = isIncluded && isNewStore;
    if (needsStore && newStoreKeys.size < freeStoreCount)
      newStoreKeys.add(nameKey);
    return {
      kind: "heading",
      key: createKey(lineText),
      choiceKey,
      text: lineText,
      storeName,
      isNewStore,
      isIncluded,
      error:
        needsStore && !newStoreKeys.has(nameKey)
          ? STORE_LIMIT_MESSAGE
          : undefined,
    };
  }

  let heading: HeadingRow | undefined;
  for (const line of lines) {
    if (line.kind === "heading") {
      heading = createHeading(line.text, line.storeName, isFromPunnet);
      rows.push(heading);
      continue;
    }
    if (
      line.kind === "item" &&
      line.item.storeName !== (heading?.storeName ?? null)
    ) {
      heading = createHeading("", line.item.storeName, true);
      rows.push(heading);
    }

    const key = createKey(line.text);
    const isIncluded = choices[key] ?? line.kind === "item";
    const row = { key, choiceKey: key, text: line.text, isIncluded };
    if (line.kind === "invalid") {
      rows.push({ ...row, kind: "invalid", error: line.message });
      continue;
    }
    const item =
      line.kind === "item"
        ? line.item
        : parseLabelAsItem(line.text, decimalSeparator);
    if (!item || (line.kind === "label" && !isIncluded)) {
      rows.push({ ...row, kind: "label", canBeItem: item !== undefined });
      continue;
    }
    rows.push({
      ...row,
      kind: "item",
      item: {
        ...item,
        storeName: heading?.isIncluded ? heading.storeName : null,
      },
      error:
        isIncluded && heading?.error ? ITEM_STORE_LIMIT_MESSAGE : undefined,
    });
  }
  return rows;
}
