import { z } from 'zod';

import { deckFilesSchema } from '@/domain/content/schemas';
import { deckListReplySchema } from '@/domain/sync/api';

import { bearerTokenOf, hashOf } from '../auth/secrets';
import { PUBLISH_BODY_BYTES } from '../config/limits';
import type { Routes } from '../context';
import { HttpError } from '../http/HttpError';
import { replies } from '../http/openApi';
import { latestDeckFiles } from './deckStore';
import { candidateOf, publishDecks } from './publishing';

const security = [{ editor: [] }];

export const editorRoutes: Routes = async (app, { context: { db, config } }) => {
  if (!config.editorToken) return;

  // Comparing hashes keeps the comparison's timing from telling anything about the token.
  const tokenHash = hashOf(config.editorToken);
  app.addHook('onRequest', async (request) => {
    if (hashOf(bearerTokenOf(request)) !== tokenHash) {
      throw new HttpError(401, "The editor's token is missing or wrong.");
    }
  });

  app.get(
    '/editor/decks',
    {
      schema: {
        summary: 'The latest file of each deck',
        security,
        response: replies(deckFilesSchema),
      },
    },
    async () => ({ decks: await latestDeckFiles(db) }),
  );

  app.post(
    '/editor/decks',
    {
      bodyLimit: PUBLISH_BODY_BYTES,
      schema: {
        summary: 'Publish deck versions, all or none; replies with the latest of every deck',
        security,
        body: deckFilesSchema.extend({ allowRemovals: z.boolean().default(false) }),
        response: replies(deckListReplySchema),
      },
    },
    async ({ body }) => {
      const candidates = body.decks.map(candidateOf);
      return { decks: await publishDecks(db, () => candidates, body) };
    },
  );
};
