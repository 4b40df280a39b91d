import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { notSignedIn } from '../http/HttpError';
import { limitRequests } from '../http/requestLimit';
import { bearerTokenOf } from './secrets';
import { userIdOfSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in learner. No route takes a user id from anywhere else. */
    userId: string;
  }
}

/** Checks the bearer token of every route in `app`, before its body is read. */
export function requireSession(app: FastifyInstance, { db, config, now }: Context): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const token = bearerTokenOf(request);
    const userId = token && (await userIdOfSession(db, token, now()));
    if (!userId) throw notSignedIn();
    request.userId = userId;
  });
  app.addHook(
    'onRequest',
    limitRequests(app, config.rateLimits.requestsPerUserPerMinute, ({ userId }) => userId),
  );
}
