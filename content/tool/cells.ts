import { GAP } from '@/domain/japanese/script';

import type { Row } from './sheet';

/** Keyboards give ～ or ~ for 〜, depending on the system. */
export const withStandardGaps = (text: string): string => text.replace(/[~～]/g, GAP);

/** A Japanese keyboard types full-width letters, and a spreadsheet curls apostrophes. */
export const inPlainLatin = (text: string): string => text.normalize('NFKC').replace(/[‘’]/g, "'");

export const listIn = (cell: string): string[] =>
  withStandardGaps(cell).match(/[^ ,;、，；]+/g) ?? [];

/** The caller checks them with the rest of the row, before any deck is built. */
export const keywordsIn = <Keyword extends string>(cell: string): Keyword[] =>
  [...new Set(listIn(inPlainLatin(cell).toLowerCase()))] as Keyword[];

export const unlessEmpty = <Value>(list: Value[]): Value[] | undefined =>
  list.length ? list : undefined;

/** The cause to give when some of `columns` are empty. */
export function emptyCause(row: Row, columns: readonly string[]): string | undefined {
  const empty = columns.filter((column) => !row.cell(column));
  return empty.length ? `no ${empty.join(', ')}` : undefined;
}
