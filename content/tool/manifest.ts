import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { DECK_KINDS } from '@/domain/content/decks';

import { Refusal } from './faults';

export const MANIFEST_FILE = 'manifest.json';

const count = z.int().nonnegative();

const manifestSchema = z.strictObject({
  /** The one part that editors change: exact totals by kind, and rough sizes by deck. */
  expected: z
    .strictObject({
      totals: z.partialRecord(z.enum(DECK_KINDS), count),
      decks: z.record(z.string(), count),
    })
    .default({ totals: {}, decks: {} }),
  decks: z.record(z.string(), z.object({ version: z.int().min(1), hash: z.string() })).default({}),
  /** The item that each id stands for, as of the last build. */
  ids: z.record(z.string(), z.string()).default({}),
  /** The same for removed items. */
  retiredIds: z.record(z.string(), z.string()).default({}),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function readManifest(contentDir: string): Manifest {
  const path = join(contentDir, MANIFEST_FILE);
  try {
    const text = existsSync(path) ? new TextDecoder().decode(readFileSync(path)) : '{}';
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Refusal(`${MANIFEST_FILE} cannot be read: ${cause}`);
  }
}

export const manifestText = (manifest: Manifest): string =>
  `${JSON.stringify(manifest, null, 2)}\n`;
