import { adoptionReplySchema, adoptionRequestSchema, timeReplySchema } from '@/domain/sync/api';

import { bearerTokenOf } from '../auth/secrets';
import { revokeSession } from '../auth/sessions';
import type { Routes } from '../context';
import { EMPTY_REPLY, replies } from '../http/openApi';
import { writeAccount } from './accountTransaction';
import { adoptFormerAccount } from './formerAccounts';
import { deleteUser } from './users';

export const accountRoutes: Routes = async (app, { context: { db, now } }) => {
  app.get(
    '/time',
    { schema: { summary: "The server's clock", response: replies(timeReplySchema) } },
    () => ({ now: now() }),
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Revoke this session', response: EMPTY_REPLY } },
    async (request, reply) => {
      await revokeSession(db, bearerTokenOf(request));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/account/adoptions',
    {
      schema: {
        summary: 'Ask to take over the records of an account that a restore has lost',
        body: adoptionRequestSchema,
        response: replies(adoptionReplySchema),
      },
    },
    ({ userId, body }) =>
      writeAccount(db, userId, now(), async (account) => ({
        adopted: await adoptFormerAccount(account, body.formerId),
      })),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account, its records and sessions', response: EMPTY_REPLY } },
    async ({ userId }, reply) => {
      await deleteUser(db, userId);
      return reply.code(204).send(null);
    },
  );
};
