import type { SessionVault } from '@/domain/ports/platform';
import { sessionReplySchema } from '@/domain/sync/api';

import { readSecret, writeSecret } from './secrets';

export const sessionVault: SessionVault = {
  read: () =>
    readSecret('session')
      .then((text) => sessionReplySchema.parse(JSON.parse(text ?? '')))
      // Missing or unreadable, as after a restore to another phone: the learner signs in again.
      .catch(() => null),
  write: (session) => writeSecret('session', session && JSON.stringify(session)),
};
