import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

import { deckFileSchema } from '@/domain/content/schemas';

import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import type { PublishedDeck } from './deckStore';
import { type Candidate, candidateOf, publishDecks } from './publishing';
import { versionConflict } from './publishingRules';

async function readShipped(folder: string, log: FastifyBaseLogger): Promise<Candidate[]> {
  const names = existsSync(folder) ? await readdir(folder) : [];
  const decks: Candidate[] = [];
  for (const name of names.filter((each) => each.endsWith('.json'))) {
    const file = path.join(folder, name);
    try {
      decks.push(candidateOf(deckFileSchema.parse(JSON.parse(await readFile(file, 'utf8')))));
    } catch {
      log.warn(`Skipped ${file}: it is not a valid deck file.`);
    }
  }
  if (!decks.length) log.warn(`There are no deck files in ${folder}.`);
  return decks;
}

/** What is published wins over what was shipped, and no clash keeps the server from starting. */
export async function takeUpShippedDecks(
  db: Database,
  folder: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const shipped = await readShipped(folder, log);
  const newer = (published: PublishedDeck[]): Candidate[] =>
    shipped.filter((deck) => {
      const latest = published.find(({ id }) => id === deck.id);
      if (latest && latest.version > deck.version) return false;
      const cause = versionConflict(deck, latest);
      if (cause) log.warn(`Kept the published deck: ${cause}`);
      return !cause;
    });

  await publishDecks(db, newer, { allowRemovals: true }).catch((error: unknown) => {
    if (!(error instanceof HttpError)) throw error;
    log.warn(`The shipped decks were not taken up: ${error.message}`);
  });
}
