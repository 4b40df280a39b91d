import { BackendError } from './backend';
import { DamagedHistoryError, StorageError } from './storage';

/** `server` is the server's own word, and `fault` is a mistake in the app. */
export type Cause = 'connection' | 'server' | 'storage' | 'fault';

export function causeOf(error: unknown): Cause {
  if (error instanceof BackendError) return error.isServersWord ? 'server' : 'connection';
  return error instanceof StorageError || error instanceof DamagedHistoryError
    ? 'storage'
    : 'fault';
}
