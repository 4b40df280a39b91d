import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { MINUTE } from '@/domain/time';

import { HttpError } from './HttpError';

/** A hook that counts in this process's memory, by client address unless `keyOf` is given. */
export function limitRequests(
  app: FastifyInstance,
  perMinute: number,
  keyOf?: (request: FastifyRequest) => string,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: MINUTE,
    ...(keyOf && { keyGenerator: keyOf }),
  });
  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new HttpError(
      429,
      `Over the limit of ${perMinute} requests a minute. Try again in ${usage.ttlInSeconds} s.`,
    );
  };
}
