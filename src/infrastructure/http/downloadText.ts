import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';

import { SECOND } from '@/domain/time';

/** A slow download may take as long as it needs, but not a silent one. */
const SILENCE_LIMIT = 15 * SECOND;

/** For a text reply Android's `loaded` is always 0 or -1, but its text grows. */
function bytesSoFar({ loaded, event }: AxiosProgressEvent): number {
  return loaded || new TextEncoder().encode(event?.target?.responseText).length;
}

/** Runs `send` with the settings of a long download, and reports the bytes that have arrived. */
export async function downloadText(
  send: (settings: AxiosRequestConfig) => Promise<string>,
  onBytes: (bytes: number) => void,
): Promise<string> {
  const request = new AbortController();
  const awaitMore = () => setTimeout(() => request.abort(), SILENCE_LIMIT);
  let silence = awaitMore();
  let isOver = false;
  const onDownloadProgress = (progress: AxiosProgressEvent): void => {
    // Axios may report after the end.
    if (isOver) return;
    clearTimeout(silence);
    silence = awaitMore();
    onBytes(bytesSoFar(progress));
  };
  try {
    return await send({ timeout: 0, signal: request.signal, onDownloadProgress });
  } finally {
    isOver = true;
    clearTimeout(silence);
  }
}
