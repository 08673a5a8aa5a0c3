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
