import { isDeepStrictEqual } from 'node:util';

import type { DeckFile } from '@/domain/content/decks';

import { addComparisons } from './comparisons';
import { toDeckFiles } from './deckFiles';
import { duplicateFaults } from './duplicates';
import { type Entry, toEntry } from './entries';
import { type Fault, faultAt } from './faults';
import { idFaults, recordIds, withIds } from './ids';
import { addKanaAids } from './kanaAids';
import { type Manifest, MANIFEST_FILE, manifestText, readManifest } from './manifest';
import { entryFinder } from './references';
import { rowCauses } from './rowRules';
import { addSenses } from './senses';
import { type Sheet, textWithIds } from './sheet';
import { readSources } from './sources';
import { pairVerbs } from './verbPairs';
import { type ExplainedExample, explainExamples } from './wordByWord/explain';

/** What the sources amount to. The rest is sound only when there are no faults. */
export interface Compilation {
  faults: Fault[];
  /** Cells that build, but would not survive a spreadsheet. */
  fragile: Fault[];
  decks: DeckFile[];
  examples: ExplainedExample[];
  manifest: Manifest;
  /** The new text of each file in the content folder that a build has to change, in order. */
  rewrites: Map<string, string>;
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
  const find = entryFinder(entries);
  const linkFaults = [
    ...addKanaAids(entries),
    ...addSenses(sources.side.senses, find),
    ...addComparisons(sources.side.compare, find),
    ...pairVerbs(entries, sources.side['verb-pairs']),
  ];
  const { examples, faults: wordFaults } = explainExamples(entries, sources.side);
  const faults = [
    ...sources.faults,
    ...read.flatMap((entry) => rowCauses(entry).map((cause) => faultAt(entry.row, cause))),
    ...duplicateFaults(entries),
    ...idFaults(read, before),
    // What a side sheet names may be in a sheet or row that could not be read.
    ...(sources.faults.length ? [] : [...linkFaults, ...wordFaults]),
  ].sort(byPlace);

  const explained = new Map(
    examples.map(({ example, findings }) => [example, findings.flatMap(({ word }) => word ?? [])]),
  );
  const { decks, versions } = toDeckFiles(entries, explained, before.decks);
  const manifest = { ...before, decks: versions, ...recordIds(entries, before) };
  const rewrites = new Map<string, string>();
  // The manifest goes first: if a build stops after it, the next finds the same ids there.
  if (!isDeepStrictEqual(manifest, before)) rewrites.set(MANIFEST_FILE, manifestText(manifest));
  const sheets = sources.sheets.map(({ sheet }) => sheet);
  for (const [file, text] of idRewrites(sheets, entries)) rewrites.set(file, text);
  return { faults, fragile: sources.fragile, decks, examples, manifest, rewrites };
}
