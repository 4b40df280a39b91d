import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FastifyBaseLogger } from 'fastify';

import { deckFileSchema } from '@/domain/content/schemas';

import { hashOf } from '../auth/secrets';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { latestPublished, type PublishedDeck } from './deckStore';
import { type Candidate, candidateOf, publishDecks } from './publishing';
import { versionConflict } from './publishingRules';

const WAY_OUT =
  'Merge your edits into the shipped sheets, keep your own entries under "decks" in the manifest, ' +
  'then run decks:build and decks:publish with --allow-removals.';

/** A file with a published deck's hash is not parsed, which would take a third of a start's time. */
async function readUnpublished(
  db: Database,
  folder: string,
  log: FastifyBaseLogger,
): Promise<Candidate[]> {
  const names = (existsSync(folder) ? await readdir(folder) : []).filter((name) =>
    name.endsWith('.json'),
  );
  if (!names.length) log.warn(`There are no deck files in ${folder}.`);

  const known = new Set((await latestPublished(db)).map(({ contentHash }) => contentHash));
  const decks: Candidate[] = [];
  for (const name of names) {
    const file = path.join(folder, name);
    try {
      const json = await readFile(file);
      if (known.has(hashOf(json))) continue;
      decks.push(candidateOf(deckFileSchema.parse(JSON.parse(json.toString()))));
    } catch {
      log.warn(`Skipped ${file}: it is not a valid deck file.`);
    }
  }
  return decks;
}

/** What is published wins over what was shipped, and no clash keeps the server from starting. */
export async function takeUpShippedDecks(
  db: Database,
  folder: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const shipped = await readUnpublished(db, folder, log);
  const kept: string[] = [];
  const newer = (published: PublishedDeck[]): Candidate[] =>
    shipped.filter((deck) => {
      const latest = published.find(({ id }) => id === deck.id);
      const cause = versionConflict(deck, latest);
      if (!latest || !cause) return true;
      kept.push(`${latest.id} version ${latest.version}`);
      // Once the editor has merged and published, every start finds the shipped deck older.
      if (latest.version <= deck.version) log.warn(`Kept the published deck: ${cause}`);
      return false;
    });

  await publishDecks(db, newer, { allowRemovals: true }).catch((error: unknown) => {
    if (!(error instanceof HttpError)) throw error;
    const advice = kept.length
      ? ` They do not fit with your published ${kept.join(', ')}, which the server keeps. ${WAY_OUT}`
      : '';
    log.warn(`None of the shipped decks was taken up: ${error.message}${advice}`);
  });
}
