import { bearerTokenOf } from '../auth/secrets';
import { revokeSession } from '../auth/sessions';
import type { Routes } from '../context';
import { EMPTY_REPLY } from '../http/openApi';
import { deleteUser } from './users';

export const accountRoutes: Routes = async (app, { context: { db } }) => {
  app.delete(
    '/auth/session',
    { schema: { summary: 'Revoke this session', response: EMPTY_REPLY } },
    async (request, reply) => {
      await revokeSession(db, bearerTokenOf(request));
      return reply.code(204).send(null);
    },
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
