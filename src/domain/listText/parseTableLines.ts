import Papa from "papaparse";

import { normalizeText } from "../text/normalizeText";
import {
  createItemLine,
  isBlank,
  isDivider,
  isNumbering,
  isTitle,
  isTooLong,
  LINE_TOO_LONG,
  quoteText,
  stripMarkers,
  TITLE_PREFIX,
} from "./lineSyntax";
import { isRecognizedItem } from "./parseItemText";
import { type Column, parseTableRow } from "./parseTableRow";
import { findColumnRole, inferColumnRoles } from "./tableColumns";
import type { PastedLine } from "./types";

const DELIMITERS = ["\t", ";", ",", "|"];
/** The number of non-blank lines that are searched for a header row. */
const HEADER_SEARCH_LINE_COUNT = 6;
const SPACE_BEFORE_QUOTED_CELL = /[,;] (?="[^"])/g;
const INTEGER_CELL = /^ *\d+ *$/;
const TOTAL_CELL = /^(?:sub|grand )?totals?:?$/i;

function splitRows(text: string, delimiter: string): string[][] {
  const options = { delimiter, newline: "\n" } as const;
  const { data, errors } = Papa.parse<string[]>(
    text.replace(SPACE_BEFORE_QUOTED_CELL, (match) =>
      match.startsWith(delimiter) ? delimiter : match,
    ),
    options,
  );
  if (errors.length === 0) return data;

  // An unbalanced quote would merge all later lines into one cell.
  return text.split("\n").flatMap((line) => {
    const row = Papa.parse<string[]>(line, options);
    return row.errors.length === 0 ? row.data : [line.split(delimiter)];
  });
}

/** The inverse of `splitRows` for one row: a flagged row is parsed again from its text. */
function joinCells(cells: string[], delimiter: string): string {
  return cells
    .map((cell) =>
      cell.includes(delimiter) || cell.includes("\n") ? quoteText(cell) : cell,
    )
    .join(delimiter)
    .trimEnd();
}

/** Empties the cells of a first column that numbers the `rows`, unless its header names a quantity. */
function stripRowNumbers(rows: string[][]): string[][] {
  const hasInteger = ([cell = ""]: string[]): boolean =>
    INTEGER_CELL.test(cell);
  const prefixes = rows
    .filter(hasInteger)
    .map(([integer = "", nextCell = ""]) => ({
      integer,
      nextWord: nextCell.trim(),
    }));
  const isNumbered =
    isNumbering(prefixes) &&
    !rows.some(([cell = ""]) => findColumnRole(cell) === "quantity");
  return isNumbered
    ? rows.map((row) => (hasInteger(row) ? ["", ...row.slice(1)] : row))
    : rows;
}

function isHeaderRow(cells: string[], delimiter: string): boolean {
  const roles = cells.map(findColumnRole).filter((role) => role !== undefined);
  // Prose contains the other delimiters too, so they need a second known header.
  const minRoleCount = delimiter === "\t" ? 1 : 2;
  return (
    cells.length > 1 && roles.includes("name") && roles.length >= minRoleCount
  );
}

function findHeaderDelimiter(lines: string[]): string | undefined {
  const candidates = lines.slice(0, HEADER_SEARCH_LINE_COUNT).filter((line) => {
    if (line.includes("\t")) return true;
    const { content, hasMarker } = stripMarkers(line);
    return (
      !hasMarker && !content.startsWith(TITLE_PREFIX) && !content.endsWith(":")
    );
  });
  return DELIMITERS.find((delimiter) =>
    candidates.some((line) =>
      isHeaderRow(splitRows(line, delimiter)[0] ?? [], delimiter),
    ),
  );
}

/** A tab that indents a line or follows its bullet separates no cells. */
function hasTabSeparatedCells(line: string): boolean {
  return (
    line.split("\t").filter((cell) => stripMarkers(cell).content !== "")
      .length > 1
  );
}

/** Parses rows copied from a spreadsheet. Returns undefined when `lines` are not a table. */
export function parseTableLines(
  lines: string[],
  decimalSeparator: string,
): PastedLine[] | undefined {
  const readableLines = lines.filter(
    (line) => !isBlank(line) && !isTooLong(line),
  );
  const headerDelimiter = findHeaderDelimiter(readableLines);
  const isTable =
    headerDelimiter !== undefined ||
    (readableLines.some(hasTabSeparatedCells) &&
      readableLines.every(
        (line) => !stripMarkers(line).hasMarker && !line.trim().endsWith(":"),
      ));
  if (!isTable) return undefined;

  const delimiter = headerDelimiter ?? "\t";
  const rows = stripRowNumbers(splitRows(lines.join("\n"), delimiter));
  let headerColumns: Column[] | undefined;
  return rows.flatMap((row, rowIndex): PastedLine | [] => {
    const text = joinCells(row, delimiter);
    if (isBlank(text)) return [];
    if (isTooLong(text)) return createItemLine(text, LINE_TOO_LONG);

    const cells = row.map(normalizeText);
    const filledCells = cells.filter((cell) => cell !== "");
    const [firstCell = ""] = filledCells;
    if (!headerColumns && isHeaderRow(cells, delimiter)) {
      headerColumns = cells.map((header) => ({
        header,
        role: findColumnRole(header),
      }));
      return { text, kind: "label" };
    }
    const isRepeatedHeader = cells.every(
      (cell, index) => cell === headerColumns?.[index]?.header,
    );
    if (
      isRepeatedHeader ||
      cells.every(isDivider) ||
      TOTAL_CELL.test(firstCell)
    )
      return { text, kind: "label" };
    if (headerColumns)
      return createItemLine(
        text,
        parseTableRow(cells, headerColumns, decimalSeparator),
      );

    const isTitleRow =
      headerDelimiter === undefined
        ? rowIndex === 0 && filledCells.length === 1 && isTitle(firstCell)
        : !isRecognizedItem(firstCell, decimalSeparator);
    if (isTitleRow) return { text, kind: "label" };
    const columns = inferColumnRoles(filledCells, decimalSeparator).map(
      (role) => ({ role }),
    );
    return createItemLine(
      text,
      parseTableRow(filledCells, columns, decimalSeparator),
    );
  });
}
