// A browser has no keychain. The origin's own storage is the nearest thing.
export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);

export const writeSecret = async (key: string, value: string | null): Promise<void> =>
  value === null ? localStorage.removeItem(key) : localStorage.setItem(key, value);
