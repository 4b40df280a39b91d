import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { DeckFile } from '@/domain/content/decks';
import { deckFileSchema } from '@/domain/content/schemas';

import { DECKS } from './catalog';
import { compile } from './compile';
import { refuseIfAny } from './faults';

/** By way of a hidden file, so that an interrupted build never leaves half a source. */
function replaceFile(path: string, text: string): void {
  const draft = join(dirname(path), `.${basename(path)}.${process.pid}.tmp`);
  writeFileSync(draft, text);
  renameSync(draft, path);
}

/** Records new ids and versions in `contentDir` and writes the deck files, or refuses on a fault. */
export function buildDecks(contentDir: string, outDir: string): DeckFile[] {
  const { faults, decks, rewrites } = compile(contentDir);
  refuseIfAny(faults);
  mkdirSync(outDir, { recursive: true });
  for (const [file, text] of rewrites) replaceFile(join(contentDir, file), text);
  for (const { id } of DECKS) {
    const deck = decks.find((built) => built.id === id);
    const path = join(outDir, `${id}.json`);
    // With its keys in the schema's order, a server knows a published file by its hash alone.
    if (deck) replaceFile(path, JSON.stringify(deckFileSchema.parse(deck)));
    else rmSync(path, { force: true });
  }
  return decks;
}
