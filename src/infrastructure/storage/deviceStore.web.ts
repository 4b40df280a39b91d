import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore';

// In a browser AsyncStorage is 5 MB of localStorage, which a few months of answers would fill.
const database = createStore('jlpt-flashcard', 'records');

export const deviceStore: KeyValueStore = {
  keys: () => keys<string>(database),
  read: (wanted) => getMany<string | undefined>(wanted, database),
  write: (entries) => setMany(entries, database),
  remove: (unwanted) => delMany(unwanted, database),
};
