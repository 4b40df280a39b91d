import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { Deck, DeckFile } from '@/domain/content/decks';

import { hashOf } from '../auth/secrets';
import { PUBLISHING_LOCK } from '../database/advisoryLocks';
import type { Database } from '../database/connection';
import { deckVersions } from '../database/schema';
import { latestDecks, latestPublished, type PublishedDeck } from './deckStore';
import { addPublishedItems } from './publishedItems';
import { decksToAdd } from './publishingRules';

/** The highest levels save little more, and are slow enough to hold up a first start. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export interface Candidate extends PublishedDeck {
  json: Buffer;
}

/** `file` has been through its schema, which fixes the order of its keys and so its hash. */
export function candidateOf(file: DeckFile): Candidate {
  const { id, level, kind, version, items } = file;
  const json = Buffer.from(JSON.stringify(file));
  return {
    id,
    level,
    kind,
    version,
    itemCount: items.length,
    sizeBytes: json.length,
    itemIds: items.map((item) => item.id),
    contentHash: hashOf(json),
    json,
  };
}

async function compressed({ json, ...deck }: Candidate): Promise<typeof deckVersions.$inferInsert> {
  const [gzipped, br] = await Promise.all([
    promisify(gzip)(json),
    promisify(brotliCompress)(json, BROTLI_OPTIONS),
  ]);
  return { ...deck, gzip: gzipped, br };
}

/**
 * Publishes all that `choose` picks, or nothing, and returns the latest of every deck. Nobody else
 * publishes between `choose` seeing what is there and the commit.
 */
export function publishDecks(
  db: Database,
  choose: (published: PublishedDeck[]) => Candidate[],
  { allowRemovals }: { allowRemovals: boolean },
): Promise<Deck[]> {
  return db.transaction(async (tx) => {
    await tx.execute(PUBLISHING_LOCK);
    const published = await latestPublished(tx);
    const added = decksToAdd(published, choose(published), allowRemovals);
    // One at a time, since each compressor takes tens of megabytes.
    for (const deck of added) await tx.insert(deckVersions).values(await compressed(deck));
    await addPublishedItems(
      tx,
      added.flatMap(({ itemIds }) => itemIds),
    );
    return latestDecks(tx);
  });
}
