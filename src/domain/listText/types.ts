import type { TypedItem } from "../quantity/parseTypedItem";

export type NotedItem = TypedItem & { note: string | null };

export type PastedItem = NotedItem & {
  storeName: string | null;
  isDone: boolean;
};

/** One non-blank line, or one spreadsheet row. `message` is shown to the user. */
export type PastedLine = { text: string } & (
  | { kind: "item"; item: PastedItem }
  | { kind: "invalid"; message: string }
  /** A null `storeName` is the "No store" heading. */
  | { kind: "heading"; storeName: string | null }
  /** A title, a header row, a divider or an empty bullet. */
  | { kind: "label" }
);

/** What the user has included or excluded in the preview, by `choiceKey`. */
export type PreviewChoices = Record<string, boolean>;

export type PreviewRow = {
  key: string;
  /** Derived from the text, so that a choice survives an edit of other lines. Headings of one store share it. */
  choiceKey: string;
  /** Empty for a heading that stands for a table's store cell. */
  text: string;
  /** Whether an item is to be added, or a heading used as a store. */
  isIncluded: boolean;
  /** Flags the row, which is then not added. It is shown to the user. */
  error?: string;
} & (
  | { kind: "item"; item: PastedItem }
  | { kind: "heading"; storeName: string | null; isNewStore: boolean }
  | { kind: "label"; canBeItem: boolean }
  | { kind: "invalid" }
);
