import type { LearnerArchive } from '@/domain/ports/storage';

import { addToHistory, historyOfItem, historyPart, sampleOfHistory } from './history';
import { type KeyValueStore, scopedStore } from './keyValueStore';
import { loadLearner } from './loadLearner';
import { upgradeFormat } from './migrations';
import { saveLearner } from './saveLearner';
import { decodeProfile } from './storedProfile';

/** Each account has keys of its own, so that unsynced answers never reach another. */
export function openLearnerArchive(device: KeyValueStore, userId: string): LearnerArchive {
  const store = scopedStore(device, `learner/${userId}/`);
  return {
    load: async () => {
      await upgradeFormat(store);
      return loadLearner(store);
    },
    readProfile: async () => decodeProfile((await store.read(['profile']))[0]),
    save: (before, after) => saveLearner(store, before, after),
    addHistory: (logs) => addToHistory(store, logs),
    historyOf: (itemId) => historyOfItem(store, itemId),
    historySample: (share) => sampleOfHistory(store, share),
    historyPart: (part) => historyPart(store, part),
    wipe: async () => {
      // These say whose the rest is, so that a wipe that is cut off is taken up again.
      const last = ['profile', 'format'];
      await store.remove((await store.keys()).filter((key) => !last.includes(key)));
      await store.remove(last);
    },
  };
}

export async function storedUserIds(device: KeyValueStore): Promise<string[]> {
  return (await device.keys()).flatMap((key) => /^learner\/(.+)\/format$/.exec(key)?.[1] ?? []);
}
