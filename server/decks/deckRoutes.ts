import { negotiate } from '@fastify/accept-negotiator';
import { z } from 'zod';

import { deckFileSchema, deckSchema } from '@/domain/content/schemas';
import { deckItemIdsReplySchema, deckListReplySchema } from '@/domain/sync/api';

import { readEntitlement } from '../billing/localStore';
import type { Routes } from '../context';
import { HttpError } from '../http/HttpError';
import { replies } from '../http/openApi';
import { latestDecks, readDeckJson, readDeckPart } from './deckStore';

const deckAddress = {
  params: deckSchema.pick({ id: true }),
  querystring: z.object({ version: z.coerce.number().pipe(deckSchema.shape.version).optional() }),
};

export const deckRoutes: Routes = async (app, { context: { db, now } }) => {
  app.get(
    '/decks',
    {
      schema: {
        summary: 'The latest version of each deck, in teaching order',
        response: replies(deckListReplySchema),
      },
    },
    async () => ({ decks: await latestDecks(db) }),
  );

  app.get(
    '/decks/:id/item-ids',
    {
      schema: {
        summary: "A deck's item ids, in teaching order",
        ...deckAddress,
        response: replies(deckItemIdsReplySchema),
      },
    },
    async ({ params, query }) => ({
      itemIds: await readDeckPart(db, { ...params, ...query }, 'itemIds'),
    }),
  );

  app.get(
    '/decks/:id/file',
    {
      compress: false,
      schema: {
        summary: "A deck's file, for subscribers",
        ...deckAddress,
        // Typed loosely since the reply is the stored bytes, which are not serialised again.
        response: replies<z.ZodType>(deckFileSchema),
      },
    },
    async ({ userId, params, query, headers }, reply) => {
      const entitlement = await readEntitlement(db, userId, now());
      if (!entitlement?.active) throw new HttpError(403, 'A subscription is needed.');

      const deck = { ...params, ...query };
      const encoding = negotiate(headers['accept-encoding'] ?? '', ['br', 'gzip'] as const);
      const file = await (encoding ? readDeckPart(db, deck, encoding) : readDeckJson(db, deck));
      if (encoding) reply.header('content-encoding', encoding);
      return reply
        .type('application/json; charset=utf-8')
        .header('vary', 'accept-encoding')
        .send(file);
    },
  );
};
