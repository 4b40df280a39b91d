import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { COLUMNS, type DeckIdentity, DECKS, SIDE_SHEETS, type SideSheet } from './catalog';
import { type Fault, Refusal } from './faults';
import { type Columns, readSheet, type Row, type Sheet } from './sheet';

export interface Sources {
  sheets: { deck: DeckIdentity; sheet: Sheet }[];
  side: Record<SideSheet, Row[]>;
  faults: Fault[];
  fragile: Fault[];
}

const SHEET = /\.[ct]sv$/i;
/** What file managers and open spreadsheets leave in a folder. */
const LITTER = /^[.~]|^(thumbs\.db|desktop\.ini)$/i;
const byName = new Intl.Collator('en', { numeric: true }).compare;

/** Reads every sheet under `contentDir`/sources. A file that would be passed over is a fault. */
export function readSources(contentDir: string): Sources {
  if (!existsSync(join(contentDir, 'sources'))) {
    throw new Refusal(`There is no sources folder in ${contentDir}.`);
  }
  const [faults, fragile]: [Fault[], Fault[]] = [[], []];
  const list = (folder: string): string[] =>
    readdirSync(join(contentDir, folder))
      .filter((name) => !LITTER.test(name))
      .sort(byName)
      .map((name) => `${folder}/${name}`);
  const unread = new Set(list('sources'));

  function read(name: string, columns: Columns): Sheet[] {
    const found = [...unread].filter(
      (path) => path.replace(SHEET, '').toLowerCase() === `sources/${name}`,
    );
    found.forEach((path) => unread.delete(path));
    const isFolder = (path: string): boolean => statSync(join(contentDir, path)).isDirectory();
    return found
      .flatMap((path) => (isFolder(path) ? list(path) : path))
      .flatMap((file) => {
        const result = SHEET.test(file)
          ? readSheet(contentDir, file, columns)
          : { faults: [{ file, cause: 'not a .tsv or .csv file; save it as "CSV UTF-8"' }] };
        faults.push(...result.faults);
        fragile.push(...(result.sheet?.fragile ?? []));
        return result.sheet ?? [];
      });
  }

  const sheets = DECKS.flatMap((deck) =>
    read(deck.id, COLUMNS[deck.kind]).map((sheet) => ({ deck, sheet })),
  );
  const side = Object.fromEntries(
    Object.entries(SIDE_SHEETS).map(([name, columns]) => [
      name,
      read(name, columns).flatMap(({ rows }) => rows),
    ]),
  ) as Sources['side'];
  const cause = `neither a deck, such as n5-vocab, nor one of ${Object.keys(SIDE_SHEETS).join(', ')}`;
  return {
    sheets,
    side,
    fragile,
    faults: [...faults, ...[...unread].map((file) => ({ file, cause }))],
  };
}
