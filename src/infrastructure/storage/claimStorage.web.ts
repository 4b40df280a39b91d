/** Each tab holds the data in memory, and would write over another's. The latest to ask wins. */
export function claimStorage(onLost: () => void): Promise<void> {
  // Otherwise a browser short of space may drop answers that are not yet synced.
  navigator.storage.persist();
  return new Promise((onClaimed) => {
    const holdForGood = (): Promise<never> => new Promise(() => onClaimed());
    navigator.locks.request('storage', { steal: true }, holdForGood).catch(onLost);
  });
}
