#!/usr/bin/env node
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { describeEnvironment, readEnvironment } from './config/environment';
import { STOPPING_TIME } from './config/limits';
import { findPackageRoot, packageVersion } from './config/packageInfo';
import { StartupError } from './config/StartupError';
import { type RunningServer, startServer } from './startServer';

const USAGE = `Usage: jlpt-flashcard [--help] [--version]

Serves the JLPT Flashcard web app, its API and its decks.

Settings come from the environment (defaults in brackets):
${describeEnvironment()}`;

function readFlags(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({
      options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\nSee jlpt-flashcard --help.`);
  }
}

async function main(): Promise<void> {
  const { dir, ext } = path.parse(fileURLToPath(import.meta.url));
  const packageRoot = findPackageRoot(dir);
  const fitWorkerFile = path.join(dir, `tuning/fitWorker${ext}`);
  const emptyDatabaseFile = ext === '.ts' ? undefined : path.join(dir, 'emptyDatabase.tar.gz');
  const flags = readFlags();
  if (flags.help) return console.log(USAGE);
  if (flags.version) return console.log(packageVersion(packageRoot));

  const server = await startServer({
    ...readEnvironment(process.env),
    packageRoot,
    fitWorkerFile,
    emptyDatabaseFile,
  });
  // Ctrl-C under npm arrives twice, so the handler stays in place.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(server));
  console.log(`JLPT Flashcard is ready at ${server.url}`);
}

/** Nothing is acknowledged before it is committed, so cutting requests off loses nothing. */
function stop(server: RunningServer): void {
  const tooLate = 'Stopped without waiting any longer for requests or the database.';
  setTimeout(fail, STOPPING_TIME, tooLate).unref();
  server.close().catch(fail);
}

function fail(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

main().catch(fail);
