import { speechEngine, voice } from '@/tests/support/fakeSpeech';

import { Platform } from 'react-native';

import type { Speaker } from '@/domain/ports/speaker';

let speaker: Speaker;

async function afterWaiting<Result>(result: Promise<Result>): Promise<Result> {
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetModules();
  speechEngine.reset();
  speaker = require('@/infrastructure/speech/deviceSpeaker').deviceSpeaker;
});

afterEach(() => jest.restoreAllMocks());

it('speaks Japanese: on iOS through the silent switch, on Android in an offline voice', async () => {
  speechEngine.voices = [
    voice('en-US'),
    voice('ja-JP', 'ja-jp-x-htm-network'),
    voice('ja-JP', 'ja-jp-x-htm-local'),
  ];
  expect(await speaker.speak('しょか')).toBe(true);
  expect(speechEngine.spoken).toEqual([
    Platform.OS === 'ios'
      ? { text: 'しょか', language: 'ja-JP', useApplicationAudioSession: false }
      : { text: 'しょか', language: 'ja', voice: 'ja-jp-x-htm-local' },
  ]);
});

it.each(['ja', 'ja-JP', 'ja_JP', 'jpn-JPN'])('takes %s for Japanese', async (language) => {
  speechEngine.voices = [voice(language)];
  expect(await speaker.hasJapaneseVoice()).toBe(true);
});

it('stays silent when there are only other languages', async () => {
  speechEngine.voices = [voice('en-US'), voice('zh-CN'), voice('jav-ID')];
  expect([await speaker.hasJapaneseVoice(), await speaker.speak('ねこ')]).toEqual([false, false]);
  expect(speechEngine.spoken).toEqual([]);
});

it('waits for a list that is empty at first', async () => {
  speechEngine.voices = [];
  setTimeout(() => speechEngine.reset(), 900);
  expect(await afterWaiting(speaker.hasJapaneseVoice())).toBe(true);
});

it('waits only once on a device with no voices, and finds one installed later', async () => {
  speechEngine.voices = [];
  expect(await afterWaiting(speaker.hasJapaneseVoice())).toBe(false);
  expect(await speaker.speak('ねこ')).toBe(false);
  speechEngine.voices = [voice('ja-JP')];
  expect(await speaker.speak('ねこ')).toBe(true);
});

it.each([
  ['never answers', () => new Promise<never>(() => undefined)],
  ['fails', () => Promise.reject(new Error('No engine'))],
])('reports no voice when the engine %s', async (_, getVoices) => {
  jest.spyOn(speechEngine, 'getVoices').mockImplementation(getVoices);
  expect(await afterWaiting(speaker.hasJapaneseVoice())).toBe(false);
});

it('says only the last of several taps', async () => {
  await speaker.speak('いち');
  await Promise.all([speaker.speak('に'), speaker.speak('さん')]);
  expect(speechEngine.queue).toEqual(['さん']);
});
