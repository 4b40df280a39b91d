import type { SessionVault } from '@/domain/ports/platform';
import type { SessionReply } from '@/domain/sync/api';

import { readSecret, writeSecret } from './secrets';

export const sessionVault: SessionVault = {
  read: () =>
    readSecret('session')
      .then((text) => JSON.parse(text ?? '') as SessionReply)
      // Missing or unreadable, as after a restore to another phone: the learner signs in again.
      .catch(() => null),
  write: (session) => writeSecret('session', session && JSON.stringify(session)),
};
