import path from 'node:path';

import type { ServerOptions } from '../../config/config';
import { addPublishedItems } from '../../decks/publishedItems';
import { type RunningServer, startServer } from '../../startServer';
import { EDITOR_TOKEN, SAMPLE_ITEM, START, UNLIMITED } from './fixtures';
import { printedCode, type Reachable } from './signInFlow';
import { createStorage, type DatabaseKind, type Storage } from './storage';

// Jest cannot require this ES module. @fastify/static needs it only for attachments.
jest.mock('content-disposition', () => ({}));

/** The real server in this process, on a database of its own, with a clock that tests set. */
export class TestServer implements Reachable {
  now = START;
  printed = '';
  log = '';
  storage!: Storage;
  private running?: RunningServer;

  get url() {
    return this.running!.url;
  }

  get db() {
    return this.running!.db;
  }

  codeFor(email: string): string {
    return printedCode(this.printed, email);
  }

  /** Counts these items as published, and lists no deck for them. */
  allowItems(itemIds: string[]): Promise<void> {
    return addPublishedItems(this.db, itemIds);
  }

  /** Starts, or starts again on the same data. */
  async start(options: ServerOptions = {}): Promise<void> {
    await this.stop();
    const { dataDir, databaseUrl } = this.storage;
    this.running = await startServer({
      dataDir,
      databaseUrl,
      port: 0,
      decksDir: path.join(dataDir, 'decks'),
      webDir: path.join(dataDir, 'web'),
      editorToken: EDITOR_TOKEN,
      now: () => this.now,
      print: (line) => (this.printed += `${line}\n`),
      logLevel: 'info',
      logStream: { write: (line) => (this.log += line) },
      ...options,
      rateLimits: {
        codesPerIpPerHour: UNLIMITED,
        requestsPerIpPerMinute: UNLIMITED,
        requestsPerUserPerMinute: UNLIMITED,
        ...options.rateLimits,
      },
    });
  }

  async stop(): Promise<void> {
    await this.running?.close();
  }
}

/** One server for the enclosing `describe`. Each test begins with the clock at START. */
export function useServer(kind: DatabaseKind, options?: ServerOptions): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    server.storage = await createStorage(kind);
    await server.start(options);
    await server.allowItems([SAMPLE_ITEM]);
  });
  beforeEach(() => {
    server.now = START;
  });
  afterAll(async () => {
    await server.stop();
    await server.storage.remove();
  });
  return server;
}
