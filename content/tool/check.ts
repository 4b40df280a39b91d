import type { DeckFile } from '@/domain/content/decks';

import type { Compilation } from './compile';
import { type Fault, refuseIfAny } from './faults';
import { MANIFEST_FILE } from './manifest';

/** How far a deck may be from its expected size. */
const SIZE_TOLERANCE = 0.1;

function* countCauses({ decks, manifest: { expected } }: Compilation): Generator<string> {
  const count = (matches: (deck: DeckFile) => boolean): number =>
    decks.filter(matches).reduce((sum, { items }) => sum + items.length, 0);
  for (const [kind, total] of Object.entries(expected.totals)) {
    const found = count((deck) => deck.kind === kind);
    if (found !== total) yield `expected.totals.${kind} is ${total}, but the sources have ${found}`;
  }
  for (const [id, size] of Object.entries(expected.decks)) {
    const found = count((deck) => deck.id === id);
    if (Math.abs(found - size) > size * SIZE_TOLERANCE) {
      yield `expected.decks.${id} is ${size}, but its ${found} rows are over ${SIZE_TOLERANCE * 100}% from that`;
    }
  }
}

/** A fault when the ids and versions on disk are behind the sources. */
export const unbuiltFaults = ({ rewrites }: Compilation): Fault[] =>
  rewrites.size
    ? [{ file: MANIFEST_FILE, cause: 'the sources have changed; run "npm run decks:build"' }]
    : [];

/** The decks, if the sources are faultless, of the expected size, and as last built. */
export function checkDecks(compilation: Compilation): DeckFile[] {
  // Counts mean nothing while rows are unread or repeated.
  refuseIfAny(compilation.faults);
  refuseIfAny([
    ...[...countCauses(compilation)].map((cause) => ({ file: MANIFEST_FILE, cause })),
    ...compilation.fragile,
    ...unbuiltFaults(compilation),
  ]);
  return compilation.decks;
}
