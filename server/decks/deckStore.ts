import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { and, desc, eq } from 'drizzle-orm';

import { type Deck, DECK_KINDS, type DeckFile } from '@/domain/content/decks';
import { LEVELS } from '@/domain/content/levels';

import type { Database } from '../database/connection';
import { deckVersions } from '../database/schema';
import { HttpError } from '../http/HttpError';

export interface PublishedDeck extends Deck {
  itemIds: string[];
  contentHash: string;
}

const { id, level, kind, version, itemCount, sizeBytes, itemIds, contentHash } = deckVersions;
const deckColumns = { id, level, kind, version, itemCount, sizeBytes };

const inTeachingOrder = (a: Deck, b: Deck): number =>
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
  DECK_KINDS.indexOf(a.kind) - DECK_KINDS.indexOf(b.kind);

export async function latestDecks(db: Database): Promise<Deck[]> {
  const decks = await db
    .selectDistinctOn([id], deckColumns)
    .from(deckVersions)
    .orderBy(id, desc(version));
  return decks.sort(inTeachingOrder);
}

export function latestPublished(db: Database): Promise<PublishedDeck[]> {
  return db
    .selectDistinctOn([id], { ...deckColumns, itemIds, contentHash })
    .from(deckVersions)
    .orderBy(id, desc(version));
}

type Parts = Pick<typeof deckVersions.$inferSelect, 'itemIds' | 'gzip' | 'br'>;

/** Without a version, reads the latest. */
export async function readDeckPart<Part extends keyof Parts>(
  db: Database,
  deck: { id: string; version?: number },
  part: Part,
): Promise<Parts[Part]> {
  const [row] = await db
    .select({ value: deckVersions[part as keyof Parts] })
    .from(deckVersions)
    .where(and(eq(id, deck.id), deck.version ? eq(version, deck.version) : undefined))
    .orderBy(desc(version))
    .limit(1);
  if (!row) throw new HttpError(404, 'There is no such deck or version.');
  return row.value as Parts[Part];
}

export async function readDeckJson(
  db: Database,
  deck: { id: string; version?: number },
): Promise<Buffer> {
  return promisify(gunzip)(await readDeckPart(db, deck, 'gzip'));
}

export async function latestDeckFiles(db: Database): Promise<DeckFile[]> {
  const files = (await latestDecks(db)).map((deck) => readDeckJson(db, deck));
  return (await Promise.all(files)).map((json) => JSON.parse(json.toString()));
}
