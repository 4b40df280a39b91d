import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

/** iOS refuses only for now, as while the phone is locked. What Android cannot decrypt is lost. */
export const readSecret = (key: string): Promise<string | null> =>
  Platform.OS === 'ios' ? getItemAsync(key) : getItemAsync(key).catch(() => null);

export const writeSecret = (key: string, value: string | null): Promise<void> =>
  value === null ? deleteItemAsync(key) : setItemAsync(key, value);
