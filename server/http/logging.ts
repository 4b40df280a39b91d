import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';

import type { Config } from '../config/config';

export const pathOf = (url: string): string => url.replace(/\?.*/s, '');

export function loggerOptions({ logLevel, logStream }: Config): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      // Query strings carry return codes and manage links; headers carry tokens.
      req: ({ method, url, ip }) => ({ method, url: pathOf(url), ip }),
      // Drizzle's wrapper quotes the statement's parameters, which are learners' data.
      err: (thrown) => {
        const error = (thrown instanceof DrizzleQueryError && thrown.cause) || thrown;
        return { type: error.name, message: error.message, stack: error.stack ?? '' };
      },
    },
  };
}
