import Papa from "papaparse";

import { InputError } from "../records";
import { isKnownColumn, plainWord } from "./columns";

export interface Row {
  /** As a spreadsheet numbers it. */
  place: string;
  cells: readonly string[];
}

export interface Table {
  header: readonly string[];
  rows: readonly Row[];
  /** The non-empty rows up to and including the header row. */
  leadingRows: readonly Row[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_ROWS_ABOVE_HEADER = 50;
const MAX_TEXT_ABOVE_HEADER = 20_000;

const isFilled = (cell: string): boolean => cell.trim() !== "";

/** Known names count most, then width, so that a title such as "Tasks" above the header loses. */
function headerLikeness(cells: readonly string[]): number {
  const width = Math.max(1, cells.filter(isFilled).length);
  return cells.filter(isKnownColumn).length + 1 - 1 / width;
}

/** Papa Parse's own guess at the separator goes wrong when a title or preamble comes first. */
function findHeader(text: string): { delimiter: string; index: number } {
  let best = { delimiter: "", index: 0, likeness: 0 };
  for (const delimiter of DELIMITERS) {
    const top = text.slice(0, MAX_TEXT_ABOVE_HEADER);
    const { data } = Papa.parse<string[]>(top, { delimiter, preview: MAX_ROWS_ABOVE_HEADER });
    data.forEach((cells, index) => {
      const likeness = headerLikeness(cells);
      if (likeness > best.likeness) best = { delimiter, index, likeness };
    });
  }
  if (best.likeness > 0) return best;
  throw new InputError(
    "The file is not a table of tasks: it has no column such as Title or Subject. A plain list can be pasted into Brain dump.",
  );
}

export function readTable(written: string): Table {
  const text = written.replace(/\r\r\n|\r\n?/g, "\n");
  const { delimiter, index } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  const [fault] = errors;
  if (fault) {
    throw new InputError(`Row ${(fault.row ?? 0) + 1} has a quotation mark that is never closed.`);
  }
  const header = (data[index] ?? []).map((name) => name.trim());
  const repeatsHeader = (cells: readonly string[]): boolean =>
    header.length > 1 && header.every((name, column) => cells[column]?.trim() === name);
  const allRows = data.map((cells, row) => ({
    place: `Row ${row + 1}`,
    // With a single column, a comma is part of the text.
    cells: header.length === 1 ? [cells.join(delimiter)] : cells,
  }));
  const hasText = ({ cells }: Row): boolean => cells.some(isFilled);
  const rows = allRows.slice(index + 1).filter((row) => hasText(row) && !repeatsHeader(row.cells));
  return { header, rows, leadingRows: allRows.slice(0, index + 1).filter(hasText) };
}

export function cellAt({ cells }: Row, column: number | undefined): string {
  return cells[column ?? -1]?.trim() ?? "";
}

export function hasColumns({ header }: Table, ...names: string[]): boolean {
  return names.every((name) => header.map(plainWord).includes(name));
}

/** Reads a row's cells by the names of their columns, as `plainWord` spells them. */
export function cellsByName({ header }: Table): (row: Row, name: string) => string {
  const names = header.map(plainWord);
  return (row, name) => cellAt(row, names.indexOf(name));
}
