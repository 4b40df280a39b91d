import { getAvailableVoicesAsync, type Voice, type WebVoice } from 'expo-speech';
import { Platform } from 'react-native';

import { SECOND } from '@/domain/time';

const RETRY_DELAY = SECOND / 4;
const START_UP_RETRIES = 6;
// A browser with no voices never answers. Android answers once its engine has started.
const ANSWER_LIMIT = Platform.OS === 'web' ? SECOND / 4 : 5 * SECOND;

/** Shared by all look-ups, so that a device with no voices makes the learner wait only once. */
let retriesLeft = START_UP_RETRIES;

function askForVoices(): Promise<Voice[]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve([]), ANSWER_LIMIT);
    void getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
}

/** The list is often empty for a moment after start-up. */
async function installedVoices(): Promise<Voice[]> {
  const voices = await askForVoices();
  if (voices.length > 0 || retriesLeft === 0) return voices;
  await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
  retriesLeft = Math.max(0, retriesLeft - 1);
  return installedVoices();
}

const isJapanese = ({ language }: Voice): boolean => /^(ja|jpn)([-_]|$)/i.test(language);

// Browsers say so outright; Android's engine only says so in the voice's name.
const worksOffline = (voice: Partial<WebVoice> & Voice): boolean =>
  voice.localService !== false && !voice.identifier.endsWith('-network');

/** Looked up afresh each time, since voices are installed and removed while the app runs. */
export async function findJapaneseVoice(): Promise<Voice | undefined> {
  const japanese = (await installedVoices()).filter(isJapanese);
  return japanese.find(worksOffline) ?? japanese[0];
}
