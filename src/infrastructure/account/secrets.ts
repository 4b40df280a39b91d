import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const readSecret = (key: string): Promise<string | null> => getItemAsync(key);

export const writeSecret = (key: string, value: string | null): Promise<void> =>
  value === null ? deleteItemAsync(key) : setItemAsync(key, value);
