import { createHash, randomBytes } from 'node:crypto';

import type { AccountApi } from '@/domain/ports/backend';
import type { SessionReply, SessionRequest } from '@/domain/sync/api';
import { createHttpBackend } from '@/infrastructure/http/httpBackend';

import { newEmail } from './fixtures';

export interface Reachable {
  url: string;
  /** The last code sent to the address. */
  codeFor(email: string): string | Promise<string>;
}

export interface PageReply {
  status: number;
  headers: Headers;
  text: string;
}

export function newPkce(): { verifier: string; challenge: string } {
  const verifier = randomBytes(32).toString('base64url');
  return { verifier, challenge: createHash('sha256').update(verifier).digest('base64url') };
}

export function printedCode(output: string, email: string): string {
  const lines = output.split('\n').filter((line) => line.startsWith(`Sign-in code for ${email}:`));
  return lines.at(-1)?.slice(-6) ?? '';
}

/** The hosted page, driven as a browser would. */
export class SignInFlow {
  readonly pkce = newPkce();
  email = '';
  attempt = '';
  headers: Record<string, string> = {};
  private location = '';

  constructor(
    public server: Reachable,
    private readonly returnTo = 'jlptflashcard://signed-in',
  ) {}

  open(): Promise<PageReply> {
    return this.visit('/auth/sign-in');
  }

  async sendCode(email: string, fields: Record<string, string> = {}): Promise<PageReply> {
    const posted = await this.visit('/auth/sign-in', { email, ...fields });
    this.location = posted.headers.get('location') ?? '';
    const page = this.location ? await this.reload() : posted;
    this.email = /name="email" value="([^"]*)"/.exec(page.text)?.[1] ?? '';
    this.attempt = /name="attempt" value="([^"]*)"/.exec(page.text)?.[1] ?? '';
    return page;
  }

  reload(): Promise<PageReply> {
    return this.fetch(this.location);
  }

  resend(): Promise<PageReply> {
    return this.sendCode(this.email, { attempt: this.attempt });
  }

  typeCode(code: string): Promise<PageReply> {
    return this.visit('/auth/verify', { email: this.email, attempt: this.attempt, code });
  }

  /** Goes through both steps, and returns what the app then sends for its session. */
  async complete(email: string): Promise<SessionRequest> {
    await this.sendCode(email);
    const { headers } = await this.typeCode(await this.server.codeFor(this.email));
    const code = new URL(headers.get('location')!).searchParams.get('code')!;
    return { code, verifier: this.pkce.verifier, timezone: 'Asia/Tokyo' };
  }

  private visit(path: string, form?: Record<string, string>): Promise<PageReply> {
    const query = new URLSearchParams({ challenge: this.pkce.challenge, returnTo: this.returnTo });
    return this.fetch(`${path}?${query}`, form);
  }

  private async fetch(address: string, form?: Record<string, string>): Promise<PageReply> {
    const reply = await fetch(`${this.server.url}${address}`, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: this.headers,
      redirect: 'manual',
    });
    return { status: reply.status, headers: reply.headers, text: await reply.text() };
  }
}

export type Learner = SessionReply & { api: AccountApi };

export async function signIn(server: Reachable, email = newEmail()): Promise<Learner> {
  const backend = createHttpBackend(server.url);
  const session = await backend.createSession(await new SignInFlow(server).complete(email));
  return { ...session, api: backend.as(session.token) };
}
