import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { aDeck, EDITOR_TOKEN, UNLIMITED } from './fixtures';
import { call } from './requests';
import { printedCode, type Reachable } from './signInFlow';
import type { Storage } from './storage';

/** The `jlpt-flashcard` command, as a process of its own. */
export class ServerProcess implements Reachable {
  url = '';
  output = '';
  readonly child: ChildProcess;
  readonly exitCode: Promise<number | null>;

  constructor(
    { dataDir, databaseUrl }: Partial<Storage>,
    env: Record<string, string> = {},
    args: string[] = [],
  ) {
    this.child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], {
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'test',
        PORT: '0',
        DATA_DIR: dataDir,
        DECKS_DIR: dataDir,
        WEB_DIR: dataDir && `${dataDir}/web`,
        DATABASE_URL: databaseUrl,
        EDITOR_TOKEN,
        CODES_PER_IP_PER_HOUR: String(UNLIMITED),
        REQUESTS_PER_IP_PER_MINUTE: String(UNLIMITED),
        REQUESTS_PER_USER_PER_MINUTE: String(UNLIMITED),
        ...env,
      },
    });
    for (const stream of [this.child.stdout!, this.child.stderr!]) {
      stream.on('data', (chunk) => (this.output += chunk));
    }
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  async ready(): Promise<this> {
    this.url = await this.waitFor(() => /ready at (\S+)\n/.exec(this.output)?.[1]);
    return this;
  }

  /** Publishes these items in a deck of their own. */
  async allowItems(itemIds: string[]): Promise<void> {
    const body = { decks: [aDeck(`deck-of-${itemIds[0]}`, itemIds)] };
    const reply = await call(this, 'POST /editor/decks', { token: EDITOR_TOKEN, body });
    if (reply.status !== 200) throw new Error(reply.body.message);
  }

  codeFor(email: string): Promise<string> {
    return this.waitFor(() => printedCode(this.output, email));
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exitCode;
  }

  private async waitFor(find: () => string | undefined): Promise<string> {
    while (!find()) {
      const printed = once(this.child.stdout!, 'data').then(() => true);
      if (!(await Promise.race([printed, this.exitCode.then(() => false)]))) {
        throw new Error(`The server ended:\n${this.output}`);
      }
    }
    return find()!;
  }
}
