// Stands in for the native side of expo-speech. Import it before anything that loads that library.
import type { SpeechOptions } from 'expo-speech';

export const voice = (language: string, identifier = `${language}-voice`) => ({
  identifier,
  name: identifier,
  quality: 'Default',
  language,
});

const untouchedPhone = () => ({
  voices: [voice('en-US'), voice('ja-JP')],
  spoken: [] as (SpeechOptions & { text: string })[],
  /** What would still be heard, since utterances queue until they are stopped. */
  queue: [] as string[],
});

export const speechEngine = {
  ...untouchedPhone(),
  getVoices: async () => speechEngine.voices,
  reset(): void {
    Object.assign(speechEngine, untouchedPhone());
  },
};

jest.doMock('expo-speech/build/ExponentSpeech', () => ({
  __esModule: true,
  default: {
    getVoices: () => speechEngine.getVoices(),
    stop: async () => void (speechEngine.queue = []),
    async speak(_id: string, text: string, options: SpeechOptions) {
      speechEngine.spoken.push({ text, ...options });
      speechEngine.queue.push(text);
    },
    listenerCount: () => 0,
    addListener: () => undefined,
  },
}));
