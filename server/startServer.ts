import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { HOUR } from '@/domain/time';

import { createMailer } from './auth/mailer';
import { type Config, resolveConfig, type ServerOptions } from './config/config';
import { StartupError } from './config/StartupError';
import { type Database, openDatabase } from './database/connection';
import { deleteExpired } from './database/deleteExpired';
import { takeUpShippedDecks } from './decks/shippedDecks';
import { createApp, registerRoutes } from './http/app';
import { originOf } from './http/origins';
import { startTuner } from './tuning/tuner';

export interface RunningServer {
  /** Such as http://127.0.0.1:4280. */
  url: string;
  db: Database;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (!syscall) throw error;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port}: ${message}. Check HOST and PORT.`,
    );
  }
  return originOf(host, (app.server.address() as AddressInfo).port);
}

export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const config = resolveConfig(options);
  const app = createApp(config);
  const { db, close: closeDatabase } = await openDatabase(config, app.log);

  const sweep = (): Promise<void> =>
    deleteExpired(db, config.now()).catch((err) => app.log.error({ err }, 'Sweep failed'));
  const sweeper = setInterval(sweep, HOUR).unref();
  const tuner = startTuner(db, config, app.log);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    clearInterval(sweeper);
    return (closing ??= app.close().then(tuner.close).then(closeDatabase));
  };

  try {
    await sweep();
    await takeUpShippedDecks(db, config.decksDir, app.log);
    await registerRoutes(app, { config, db, mailer: createMailer(config), now: config.now, tuner });
    return { url: await listen(app, config), db, close };
  } catch (error) {
    await close();
    throw error;
  }
}
