import type { SessionVault } from '@/domain/ports/platform';
import type { SessionReply } from '@/domain/sync/api';
import { parseJson } from '@/infrastructure/parseJson';

import { readSecret, writeSecret } from './secrets';

/** Checks what opening an account needs, without the schema, which start-up does not load. */
function parseSession(text: string | null): SessionReply | null {
  const session = parseJson(text) as Partial<SessionReply> | undefined;
  return session?.token && session.user?.id ? { token: session.token, user: session.user } : null;
}

export const sessionVault: SessionVault = {
  read: async () => parseSession(await readSecret('session')),
  write: (session) => writeSecret('session', session && JSON.stringify(session)),
  readUnrevoked: async () => (await readSecret('unrevoked'))?.split(' ') ?? [],
  writeUnrevoked: (tokens) => writeSecret('unrevoked', tokens.join(' ') || null),
};
