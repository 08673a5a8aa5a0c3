import type { PastedItem, PastedLine } from "@domain/listText/types";

export function getPastedItems(lines: PastedLine[]): PastedItem[] {
  return lines.flatMap((line) => (line.kind === "item" ? line.item : []));
}
