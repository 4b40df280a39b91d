import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type RunningServer, startServer } from '../../server/startServer';
import { printedCode } from '../../server/tests/support/signInFlow';
import { backUpTables } from '../../server/tests/support/tables';

/** Noon in Tokyo, where every test begins, far from both midnight and the 04:00 due time. */
export const NOON = Date.UTC(2027, 2, 1, 3);
export const EDITOR_TOKEN = 'an-editor-token-for-tests';
const UNLIMITED = 1_000_000;

/** The real server with the built app and decks, on a clock that tests set. */
export class AppServer {
  now = NOON;
  url = '';
  private printed = '';
  private dataDir = '';
  private running?: RunningServer;

  codeFor(email: string): string {
    return printedCode(this.printed, email);
  }

  /** Resolves with the function that restores the backup. */
  backUp(): Promise<() => Promise<void>> {
    return backUpTables(this.running!.db);
  }

  async start(): Promise<void> {
    this.dataDir = await mkdtemp(path.join(tmpdir(), 'jlpt-e2e-'));
    this.running = await startServer({
      port: 0,
      dataDir: this.dataDir,
      webDir: process.env.WEB_DIR,
      editorToken: EDITOR_TOKEN,
      now: () => this.now,
      print: (line) => (this.printed += `${line}\n`),
      rateLimits: {
        codesPerIpPerHour: UNLIMITED,
        requestsPerIpPerMinute: UNLIMITED,
        requestsPerUserPerMinute: UNLIMITED,
      },
    });
    this.url = this.running.url;
  }

  async stop(): Promise<void> {
    await this.running?.close();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
