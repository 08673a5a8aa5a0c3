import { buildPreviewRows } from "./buildPreviewRows";
import { formatFlaggedText, getAddableRows } from "./previewRows";

const buildRows = (text: string) =>
  buildPreviewRows(text, {
    decimalSeparator: ".",
    storeNames: [],
    freeStoreCount: 0,
    choices: {},
  });

test("a flagged line of a list numbered without dots is kept without its number", () => {
  const rows = buildRows("1 Jam\n2 Tea\n3 Rice\n4 Eggs\n5 Milk");
  const flaggedRows = rows.slice(-1).map((row) => ({ ...row, error: "Full" }));

  expect(formatFlaggedText(flaggedRows)).toBe("Milk");
});

test("a line that is too long does not turn the numbering into quantities", () => {
  const rows = buildRows(
    `1 Jam\n2 ${"a".repeat(1001)}\n3 Rice\n4 Eggs\n5 Milk`,
  );

  expect(getAddableRows(rows).at(-1)?.item).toMatchObject({
    name: "Milk",
    amount: undefined,
  });
});
