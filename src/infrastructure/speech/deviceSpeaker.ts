import { speak, type SpeechOptions, stop, type Voice } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speaker } from '@/domain/ports/speaker';

import { findJapaneseVoice } from './japaneseVoice';

function optionsFor({ identifier }: Voice): SpeechOptions {
  // iOS picks the learner's own voice for the language, where its list may start with a novelty one.
  // The app's audio session obeys the silent switch; the system's speech session does not.
  if (Platform.OS === 'ios') return { language: 'ja-JP', useApplicationAudioSession: false };
  // Android takes the whole tag for a language, and would fall back to the phone's own on "ja-JP".
  return { language: Platform.OS === 'android' ? 'ja' : 'ja-JP', voice: identifier };
}

let latestRequest = 0;

export const deviceSpeaker: Speaker = {
  hasJapaneseVoice: async () => (await findJapaneseVoice()) !== undefined,
  async speak(text) {
    const request = ++latestRequest;
    const voice = await findJapaneseVoice();
    if (!voice) return false;
    if (request === latestRequest) await stop();
    // Utterances queue up, so of several quick taps only the last one speaks.
    if (request === latestRequest) speak(text, optionsFor(voice));
    return true;
  },
};
