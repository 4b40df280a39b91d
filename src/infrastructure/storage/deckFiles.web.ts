import type { DeckFileStore } from '@/domain/ports/storage';

import { deviceStore } from './deviceStore';
import { scopedStore } from './keyValueStore';

const files = scopedStore(deviceStore, 'files/');

export const deckFiles: DeckFileStore = {
  read: async (path) => {
    const [text] = await files.read([path]);
    if (!text) throw new Error(`${path} is not on this device`);
    return text;
  },
  write: (path, text) => files.write([[path, text]]),
  remove: (path) => files.remove([path]),
};
