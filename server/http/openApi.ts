import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { errorReplySchema } from '@/domain/sync/api';

import type { Config } from '../config/config';
import { packageVersion } from '../config/packageInfo';

const ERROR_REPLIES = { '4xx': errorReplySchema, '5xx': errorReplySchema };
export const EMPTY_REPLY = { 204: z.null().describe('Done'), ...ERROR_REPLIES };

export function replies<Body extends z.ZodType>(body: Body): { 200: Body } & typeof ERROR_REPLIES {
  return { 200: body, ...ERROR_REPLIES };
}

/** Serves an OpenAPI document made from the schemas of the routes that are added after it. */
export async function describeApi(app: FastifyInstance, config: Config): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'JLPT Flashcard API',
        description: 'Times are epoch milliseconds.',
        version: packageVersion(config.packageRoot),
      },
      components: { securitySchemes: { session: bearer, editor: bearer } },
      security: [{ session: [] }],
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
}
