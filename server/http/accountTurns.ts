import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

import { type SerialQueue, serialQueue } from '@/domain/serialQueue';

import { REQUESTS_AT_ONCE } from '../config/limits';
import { HttpError } from './HttpError';

interface Line {
  /** Open requests, and those whose caller has left but whose work is still to do. */
  places: Map<string, number>;
  readers: SerialQueue;
  writers: SerialQueue;
}

/**
 * On the routes of `app`, an account's writers take turns in memory, and so do its readers. So it
 * holds two database connections at most, and only so many request bodies.
 */
export function takeTurnsByAccount(app: FastifyInstance): void {
  const lines = new Map<string, Line>();

  /** Returns the function that gives the place up. A request may hold its place twice over. */
  function holdPlace(userId: string, requestId: string): () => void {
    const line = lines.get(userId) ?? {
      places: new Map(),
      readers: serialQueue(),
      writers: serialQueue(),
    };
    const { places } = line;
    lines.set(userId, line);
    places.set(requestId, (places.get(requestId) ?? 0) + 1);
    return () => {
      const holds = places.get(requestId)! - 1;
      if (holds) places.set(requestId, holds);
      else places.delete(requestId);
      if (!places.size) lines.delete(userId);
    };
  }

  app.addHook('onRequest', async ({ userId, id }, reply) => {
    if ((lines.get(userId)?.places.size ?? 0) >= REQUESTS_AT_ONCE) {
      reply.header('retry-after', 1);
      throw new HttpError(429, `Over the limit of ${REQUESTS_AT_ONCE} requests at once.`);
    }
    if (!reply.raw.closed) reply.raw.once('close', holdPlace(userId, id));
  });

  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const leave = holdPlace(request.userId, request.id);
      const { readers, writers } = lines.get(request.userId)!;
      const inTurn = request.method === 'GET' ? readers : writers;
      const result = inTurn(() => handler.call(this, request, reply));
      void inTurn(letRequestsThrough);
      return result.finally(leave);
    };
  });
}
