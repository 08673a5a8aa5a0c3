import { isUnit, parseAmount } from "../quantity/parseAmount";
import { getSearchText } from "../text/searchText";

const HEADER_EXPRESSIONS = [
  [
    "name",
    /^(?:(?:item|product|ingredient|article|food)s?(?: ?name)?|name|grocery|groceries|what)$/,
  ],
  ["quantity", /^(?:quantity|quantities|qty|amount|count|how many|how much)$/],
  ["unit", /^(?:units?|measure|uom)$/],
  ["note", /^(?:note|comment|detail|remark|description)s?$/],
  ["store", /^(?:(?:store|shop|supermarket)s?(?: ?name)?|where)$/],
  ["done", /^(?:done|bought|got|got it|checked|purchased|✓)$/],
] as const;

export type ColumnRole = (typeof HEADER_EXPRESSIONS)[number][0];

export const DONE_CELL =
  /^(?:true|yes|y|x|1|done|bought|\[x\]|[✓✔✅☑]\uFE0F?)$/i;
export const CHECKBOX_CELL = /^(?:true|false)$/i;

export function findColumnRole(header: string): ColumnRole | undefined {
  const text = getSearchText(header.replace(/[_?*]/g, " ")).trim();
  return HEADER_EXPRESSIONS.find(([, expression]) =>
    expression.test(text),
  )?.[0];
}

/** Infers the roles of `cells` in a table with no header: the first text is the name, and later texts are notes. */
export function inferColumnRoles(
  cells: string[],
  decimalSeparator: string,
): ColumnRole[] {
  const roles: ColumnRole[] = [];
  for (const cell of cells) {
    if (CHECKBOX_CELL.test(cell)) roles.push("done");
    else if (!roles.includes("quantity") && parseAmount(cell, decimalSeparator))
      roles.push("quantity");
    else if (roles.at(-1) === "quantity" && isUnit(cell)) roles.push("unit");
    else if (!roles.includes("name")) roles.push("name");
    else roles.push("note");
  }
  return roles;
}
