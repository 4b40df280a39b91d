import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Mailer } from './auth/mailer';
import type { Config } from './config/config';
import type { Database } from './database/connection';
import type { Tuner } from './tuning/tuner';

/** What the routes work with. Everything that lasts between requests is in the database. */
export interface Context {
  config: Config;
  db: Database;
  mailer: Mailer;
  now: () => number;
  tuner: Tuner;
}

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;
