import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { DeckFile } from '@/domain/content/decks';

import { DECKS } from './catalog';
import { duplicateFaults } from './duplicates';
import { type Entry, toEntry } from './entries';
import { type Fault, faultAt } from './faults';
import { idFaults, recordIds, withIds } from './ids';
import { type Manifest, MANIFEST_FILE, manifestText, readManifest } from './manifest';
import { rowCauses } from './rowRules';
import { type Sheet, textWithIds } from './sheet';
import { readSources } from './sources';
import { pairVerbs } from './verbPairs';

/** What the sources amount to. The rest is sound only when there are no faults. */
export interface Compilation {
  faults: Fault[];
  decks: DeckFile[];
  manifest: Manifest;
  /** The new text of each file in the content folder that a build has to change, in order. */
  rewrites: Map<string, string>;
}

function versionDecks(
  entries: readonly Entry[],
  partners: ReadonlyMap<string, string>,
  before: Manifest['decks'],
): { decks: DeckFile[]; versions: Manifest['decks'] } {
  const decks: DeckFile[] = [];
  const versions: Manifest['decks'] = {};
  for (const deck of DECKS) {
    const items = entries
      .filter((entry) => entry.deck === deck)
      .map(({ item }) => ({ ...item, pairId: partners.get(item.id) }));
    const last = before[deck.id];
    if (!items.length && !last) continue;
    const json = JSON.stringify(items);
    const hash = createHash('sha256').update(json).digest('hex');
    const version = last?.hash === hash ? last.version : (last?.version ?? 0) + 1;
    versions[deck.id] = { version, hash };
    decks.push({ format: 1, ...deck, version, items: JSON.parse(json) });
  }
  return { decks, versions };
}

function idRewrites(sheets: readonly Sheet[], entries: readonly Entry[]): [string, string][] {
  const fresh = entries.filter(({ row }) => !row.cell('id'));
  return sheets.flatMap((sheet): [string, string][] => {
    const own = fresh.filter(({ row }) => row.file === sheet.file);
    const ids = new Map(own.map(({ row, item }) => [row.row, item.id]));
    return ids.size ? [[sheet.file, textWithIds(sheet, ids)]] : [];
  });
}

const byPlace = (a: Fault, b: Fault): number =>
  a.file.localeCompare(b.file, 'en') || (a.row ?? 0) - (b.row ?? 0);

/** Reads and checks the content folder, and works out its decks. Writes nothing. */
export function compile(contentDir: string): Compilation {
  const before = readManifest(contentDir);
  const sources = readSources(contentDir);
  const read = sources.sheets.flatMap(({ deck, sheet }) =>
    sheet.rows.map((row) => toEntry(deck, row)),
  );
  const entries = withIds(read, before);
  const pairs = pairVerbs(
    entries.map(({ item }) => item),
    sources.pairs,
  );
  const faults = [
    ...sources.faults,
    ...read.flatMap((entry) => rowCauses(entry).map((cause) => faultAt(entry.row, cause))),
    ...duplicateFaults(read),
    ...idFaults(read, before),
    // A verb may be in a sheet or row that could not be read.
    ...(sources.faults.length ? [] : pairs.faults),
  ].sort(byPlace);

  const { decks, versions } = versionDecks(entries, pairs.partners, before.decks);
  const manifest = { ...before, decks: versions, ...recordIds(entries, before) };
  const rewrites = new Map<string, string>();
  // The manifest goes first: if a build stops after it, the next finds the same ids there.
  if (!isDeepStrictEqual(manifest, before)) rewrites.set(MANIFEST_FILE, manifestText(manifest));
  const sheets = sources.sheets.map(({ sheet }) => sheet);
  for (const [file, text] of idRewrites(sheets, entries)) rewrites.set(file, text);
  return { faults, decks, manifest, rewrites };
}
