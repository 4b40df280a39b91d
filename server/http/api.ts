import compress from '@fastify/compress';
import { z } from 'zod';

import { accountRoutes } from '../account/accountRoutes';
import { requireSession } from '../auth/requireSession';
import { sessionRoutes } from '../auth/sessionRoutes';
import { billingRoutes } from '../billing/billingRoutes';
import type { Routes } from '../context';
import { ping } from '../database/ping';
import { deckRoutes } from '../decks/deckRoutes';
import { editorRoutes } from '../decks/editorRoutes';
import { syncRoutes } from '../sync/syncRoutes';
import { takeTurnsByAccount } from './accountTurns';
import { HttpError } from './HttpError';
import { describeApi, replies } from './openApi';
import { limitRequests } from './requestLimit';

/** A round's receipt is just under this, and is not worth the processor's time. */
const COMPRESS_FROM_BYTES = 16 * 1024;

/** Whatever is registered here is closed to anyone without a session. */
const learnerRoutes: Routes = async (app, { context }) => {
  requireSession(app, context);
  await app.register(deckRoutes, { context });
  await app.register(async (scope) => {
    takeTurnsByAccount(scope);
    for (const routes of [accountRoutes, billingRoutes, syncRoutes]) {
      await scope.register(routes, { context });
    }
  });
};

export const api: Routes = async (app, { context }) => {
  const { config, db } = context;
  await describeApi(app, config);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRequest', limitRequests(app, config.rateLimits.requestsPerIpPerMinute));
  // A not-found handler would lose to the web build's own wildcard.
  app.all('/*', { schema: { hide: true } }, () => {
    throw new HttpError(404, 'There is no such route.');
  });

  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the server can reach its database',
        security: [],
        response: replies(z.object({ status: z.literal('ok') })),
      },
    },
    async ({ log }) => {
      await ping(db).catch((err) => {
        log.error({ err }, 'Health check failed');
        throw new HttpError(503, 'The database cannot be reached.');
      });
      return { status: 'ok' as const };
    },
  );
  await app.register(sessionRoutes, { context });
  await app.register(learnerRoutes, { context });
  await app.register(editorRoutes, { context });
};
