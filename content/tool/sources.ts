import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { COLUMNS, type DeckIdentity, DECKS, PAIR_COLUMNS } from './catalog';
import { type Fault, Refusal } from './faults';
import { type Columns, readSheet, type Row, type Sheet } from './sheet';

export interface Sources {
  sheets: { deck: DeckIdentity; sheet: Sheet }[];
  pairs: Row[];
  faults: Fault[];
}

const SHEET = /\.[ct]sv$/i;
const PAIRS = /^verb-pairs\.[ct]sv$/i;
/** What file managers and open spreadsheets leave in a folder. */
const LITTER = /^[.~]|^(thumbs\.db|desktop\.ini)$/i;
const byName = new Intl.Collator('en', { numeric: true }).compare;

/** Reads every sheet under `contentDir`/sources. A file that would be passed over is a fault. */
export function readSources(contentDir: string): Sources {
  if (!existsSync(join(contentDir, 'sources'))) {
    throw new Refusal(`There is no sources folder in ${contentDir}.`);
  }
  const sources: Sources = { sheets: [], pairs: [], faults: [] };
  const list = (folder: string): string[] =>
    readdirSync(join(contentDir, folder))
      .filter((name) => !LITTER.test(name))
      .sort(byName);
  const read = (file: string, columns: Columns): Sheet | undefined => {
    const { sheet, faults } = readSheet(contentDir, file, columns);
    sources.faults.push(...faults);
    return sheet;
  };

  const names = list('sources');
  for (const deck of DECKS.filter(({ id }) => names.includes(id))) {
    for (const name of list(`sources/${deck.id}`)) {
      const file = `sources/${deck.id}/${name}`;
      if (!SHEET.test(name)) {
        sources.faults.push({ file, cause: 'not a .tsv or .csv file; save it as "CSV UTF-8"' });
        continue;
      }
      const sheet = read(file, COLUMNS[deck.kind]);
      if (sheet) sources.sheets.push({ deck, sheet });
    }
  }
  for (const name of names.filter((name) => !DECKS.some(({ id }) => id === name))) {
    const file = `sources/${name}`;
    if (PAIRS.test(name)) sources.pairs.push(...(read(file, PAIR_COLUMNS)?.rows ?? []));
    else sources.faults.push({ file, cause: 'neither verb-pairs nor a deck, such as n5-vocab' });
  }
  return sources;
}
