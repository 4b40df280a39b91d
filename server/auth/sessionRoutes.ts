import {
  deletionCheckSchema,
  deletionReplySchema,
  sessionReplySchema,
  sessionRequestSchema,
} from '@/domain/sync/api';

import { findOrCreateUser, wasDeleted } from '../account/users';
import type { Routes } from '../context';
import { HttpError } from '../http/HttpError';
import { replies } from '../http/openApi';
import { openSession } from './sessions';
import { redeemReturnCode } from './signInCodes';

export const sessionRoutes: Routes = async (app, { context: { db, now } }) => {
  app.post(
    '/auth/session',
    {
      schema: {
        summary: "Trade the sign-in page's return code for a session token",
        security: [],
        body: sessionRequestSchema,
        response: replies(sessionReplySchema),
      },
    },
    ({ body }) =>
      db.transaction(async (tx) => {
        const email = await redeemReturnCode(tx, body, now());
        if (!email) throw new HttpError(400, 'This sign-in has expired. Sign in again.');
        const user = await findOrCreateUser(tx, email, body.timezone, now());
        return { token: await openSession(tx, user.id, now()), user };
      }),
  );

  // A POST, so that the id stays out of logs.
  app.post(
    '/auth/deletion-check',
    {
      schema: {
        summary: 'Whether the account with this id was deleted',
        security: [],
        body: deletionCheckSchema,
        response: replies(deletionReplySchema),
      },
    },
    async ({ body }) => ({ deleted: await wasDeleted(db, body.userId) }),
  );
};
