import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CsvError, parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { damageCause, fragileCause } from './damage';
import { type Fault, faultAt, type Place } from './faults';

export interface Columns {
  required: readonly string[];
  optional: readonly string[];
}

export interface Row extends Place {
  row: number;
  /** A column's tidied text; empty when the cell or the column is absent. */
  cell: (column: string) => string;
}

/** A TSV or CSV file, with enough of its form to be saved again as it came. */
export interface Sheet {
  file: string;
  rows: Row[];
  /** Cells that are sound now, but that a spreadsheet would change. */
  fragile: Fault[];
  records: string[][];
  headerIndex: number;
  delimiter: string;
  newline: string;
  bom: boolean;
}

const DELIMITERS = ['\t', ',', ';'];
const NEWLINES = ['\r\n', '\n', '\r'];

/** What pasted text brings along unseen. The zero-width joiner stays, as part of an emoji. */
const INVISIBLE = /(?![\t-\r\u200d])[\p{Cc}\p{Cf}]/gu;

const tidy = (cell: string): string =>
  cell.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

/** Rōmaji and ｒｏｍａｊｉ are the column romaji, and "Example 2" is example2. */
const namesIn = (record: readonly string[]): string[] =>
  record.map((cell) =>
    tidy(cell)
      .normalize('NFKD')
      .replace(/[\p{M} _]/gu, '')
      .toLowerCase(),
  );

/** The delimiter under which some line names most of the required columns. */
function findDelimiter(text: string, { required }: Columns): string | undefined {
  for (const line of text.split(/[\r\n]+/)) {
    const found = DELIMITERS.find((delimiter) =>
      isHeader(line.replace(/"/g, '').split(delimiter), required),
    );
    if (found) return found;
  }
  return undefined;
}

function isHeader(record: readonly string[], required: readonly string[]): boolean {
  const names = namesIn(record);
  return required.filter((column) => names.includes(column)).length > required.length / 2;
}

/** "notes" and "form" are likely to be an editor's own, so only some columns have a wide guard. */
const isSlipFor = (column: string, name: string): boolean =>
  ['id', 'hint', 'romaji'].includes(column)
    ? name.startsWith(column.slice(0, 4))
    : ['spelling', 'particle', 'registers'].includes(name) && name.startsWith(column.slice(0, 6));

/** Editors may keep columns of their own, unless one looks like a slip for one of ours. */
function* headerCauses(names: string[], { required, optional }: Columns): Generator<string> {
  for (const column of [...required, ...optional]) {
    if (names.indexOf(column) < names.lastIndexOf(column))
      yield `two columns are named "${column}"`;
    if (names.includes(column)) continue;
    const lookalike = names.find((name) => isSlipFor(column, name));
    if (required.includes(column)) yield `the header has no "${column}" column`;
    else if (lookalike) yield `rename the column "${lookalike}": it is too close to "${column}"`;
  }
}

function shapeCause(record: string[], names: string[], delimiter: string): string | undefined {
  const holdsRows = (cell: string): boolean =>
    /[\r\n]/.test(cell.trim()) && cell.split(delimiter).length > 3;
  if (record.some(holdsRows)) return 'a " opens a cell here and runs on into the next rows';
  const stray = record.find((cell, index) => !names[index] && tidy(cell));
  return stray && `"${tidy(stray)}" is under no column; quote a cell that holds the separator`;
}

/** Reads `file` under `folder`. There is no sheet when a fault leaves its columns in doubt. */
export function readSheet(
  folder: string,
  file: string,
  columns: Columns,
): { sheet?: Sheet; faults: Fault[] } {
  const refuse = (cause: string, row?: number): { faults: Fault[] } => ({
    faults: [{ file, row, cause }],
  });
  const bytes = readFileSync(join(folder, file));
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    return refuse('not UTF-8; save it as "CSV UTF-8"');
  }

  const noHeader = `no header row with the columns ${columns.required.join(', ')}, separated by tabs, commas or semicolons`;
  const delimiter = findDelimiter(text, columns);
  if (!delimiter) return refuse(noHeader);

  let records: string[][];
  try {
    records = parse(text, {
      delimiter,
      record_delimiter: NEWLINES,
      bom: true,
      ltrim: delimiter !== '\t',
      relax_column_count: true,
      relax_quotes: true,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse(`a " opens a cell and is never closed`, Number(error.records) + 1);
  }

  const headerIndex = records.findIndex((record) => isHeader(record, columns.required));
  if (headerIndex < 0) return refuse(noHeader);
  const names = namesIn(records[headerIndex] ?? []);
  const faults = [...headerCauses(names, columns)].map((cause) =>
    faultAt({ file, row: headerIndex + 1 }, cause),
  );
  if (faults.length) return { faults };

  const ownColumns = [...columns.required, ...columns.optional];
  const [rows, fragile]: [Row[], Fault[]] = [[], []];
  for (const [index, record] of records.entries()) {
    const place = { file, row: index + 1 };
    const cells = record.map(tidy);
    const filled = cells.filter(Boolean).length;
    if (index < headerIndex && filled >= columns.required.length) {
      faults.push(faultAt(place, 'this looks like an entry, but is above the header'));
    }
    if (index <= headerIndex || !filled) continue;
    const cell = (column: string): string => cells[names.indexOf(column)] ?? '';
    const cause =
      shapeCause(record, names, delimiter) ??
      ownColumns.map((column) => damageCause(column, cell(column))).find(Boolean);
    if (cause) faults.push(faultAt(place, cause));
    else rows.push({ ...place, cell });
    const risk = ownColumns.map((column) => fragileCause(column, cell(column))).find(Boolean);
    if (risk) fragile.push(faultAt(place, risk));
  }

  const newline = NEWLINES.find((candidate) => text.includes(candidate)) ?? '\n';
  const bom = text.startsWith('\ufeff');
  return { sheet: { file, rows, fragile, records, headerIndex, delimiter, newline, bom }, faults };
}

/** The sheet's text with `ids` filled in by row number, in a new first column if it has none. */
export function textWithIds(sheet: Sheet, ids: ReadonlyMap<number, string>): string {
  const { records, headerIndex, delimiter, newline, bom } = sheet;
  const column = namesIn(records[headerIndex] ?? []).indexOf('id');
  const filled = records.map((record, index) => {
    const id = ids.get(index + 1);
    if (column < 0 && index === headerIndex) return ['id', ...record];
    if (!id) return record;
    if (column < 0) return [id, ...record];
    const length = Math.max(record.length, column + 1);
    return Array.from({ length }, (_, at) => (at === column ? id : (record[at] ?? '')));
  });
  return stringify(filled, { delimiter, record_delimiter: newline, bom, quoted_match: /[\r\n]/ });
}
