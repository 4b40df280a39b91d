import {
  androidHost,
  androidTexts,
  androidWidgetAt,
  HOME_SCREEN_FAMILIES,
  IOS_FAMILIES,
  iosHost,
  iosWidgetAt,
  LOCK_SCREEN_FAMILIES,
  resetWidgets,
  WIDGET_FAMILIES,
  type WidgetFamily,
  widgetTexts,
} from '@/tests/support/fakeWidgets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { WidgetSnapshot } from '@/domain/ports/widgets';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { deviceWidgets } from '@/infrastructure/widgets/deviceWidgets';
import { palettes } from '@/theme/palettes';

import { setTimeZone } from './timeZone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NOW = Date.parse('2027-03-26T09:05+01:00');
const CAT = { word: '猫', reading: 'ねこ', romaji: '', meaning: 'cat' };
const DOG = { word: '犬', reading: 'いぬ', romaji: '', meaning: 'dog' };
const HOME = WIDGET_FAMILIES[0]!;

const publish = (changes: Partial<WidgetSnapshot> = {}) =>
  deviceWidgets.publish({
    words: [CAT],
    source: 'all',
    intervalMin: 60,
    style: 'meaning',
    unlockedUntil: NOW + 400 * DAY,
    ...changes,
  });

const shown = async (family: WidgetFamily, time = NOW) =>
  (await widgetTexts(family, time)).join(' · ');
const wordAt = async (time: number) => (await widgetTexts(HOME, time))[0];

function pluginOptions(name: string) {
  const { plugins } = require('../../../../app.json').expo;
  return plugins.find((plugin: unknown[]) => plugin[0] === name)[1];
}

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  jest.useFakeTimers({ now: NOW });
  resetWidgets();
  await AsyncStorage.clear();
});

describe.each(WIDGET_FAMILIES)('the %s widget', (family) => {
  it('shows the word, its reading and its meaning', async () => {
    await publish();
    expect(await shown(family)).toBe('猫 · ねこ · cat');
  });

  it('shows romaji when the learner has it on', async () => {
    await publish({ words: [{ word: 'パン', reading: '', romaji: 'pan', meaning: 'bread' }] });
    expect(await shown(family)).toBe('パン · pan · bread');
  });

  it.each([
    ['all', 'Download a level to see words'],
    ['bookmarks', 'No bookmarks yet'],
    ['due', 'Nothing due today'],
  ] as const)('says that the source "%s" is empty', async (source, message) => {
    await publish({ words: [], source });
    expect(await shown(family)).toBe(message);
  });

  it.each([HOUR + 1, 90 * DAY])('locks with the app closed, %d ms on', async (remaining) => {
    await publish({ words: [CAT, DOG], intervalMin: 15, unlockedUntil: NOW + remaining });
    expect(await shown(family, NOW + remaining - 1)).toMatch(/cat|dog/);
    expect(await shown(family, NOW + remaining)).toBe('Subscription needed');
  });

  it('is locked without a subscription, whatever the source holds', async () => {
    await publish({ words: [], unlockedUntil: 0 });
    expect(await shown(family)).toBe('Subscription needed');
  });

  it('forgets the words at sign-out', async () => {
    await publish();
    await deviceWidgets.publish(null);
    expect(await shown(family, NOW + DAY)).toBe('Sign in to see words');
  });
});

describe('rotation', () => {
  it.each([15, 60, 360] as const)('turns every %d minutes for three days', async (intervalMin) => {
    setTimeZone('Asia/Kathmandu');
    await publish({ words: [CAT, DOG], intervalMin });
    const interval = Math.max(intervalMin, Platform.OS === 'android' ? 30 : 0) * MINUTE;
    for (let time = NOW; time < NOW + 3 * DAY; time += interval) {
      expect(await wordAt(time + interval)).not.toBe(await wordAt(time));
    }
  });

  it('turns daily at local midnight, also after summer time starts', async () => {
    await publish({ words: [CAT, DOG], intervalMin: 1440 });
    const midnight = Date.parse('2027-03-29T00:00+02:00');
    expect(await wordAt(midnight - 1)).toBe(await wordAt(midnight - 23 * HOUR));
    expect(await wordAt(midnight)).not.toBe(await wordAt(midnight - 1));
  });

  it('gives each of 50 words a turn', async () => {
    const words = Array.from({ length: 50 }, (_, index) => ({ ...CAT, word: `語${index}` }));
    await publish({ words });
    const seen = new Set();
    for (let turn = 0; turn < 50; turn++) seen.add(await wordAt(NOW + 3 * DAY + turn * HOUR));
    expect(seen.size).toBe(50);
  });

  it('does not restart when the same words are published again', async () => {
    await publish({ words: [CAT, DOG] });
    const expected = await wordAt(NOW + HOUR);
    jest.setSystemTime(NOW + HOUR);
    await publish({ words: [CAT, DOG] });
    expect(await wordAt(NOW + HOUR)).toBe(expected);
  });
});

if (Platform.OS === 'ios') {
  const drawing = (family: WidgetFamily, environment = {}) =>
    JSON.stringify(iosWidgetAt(family, NOW, environment));

  it('has the name and families that app.json declares', () => {
    expect(pluginOptions('expo-widgets').widgets).toMatchObject([
      { name: iosHost.name, ios: { supportedFamilies: IOS_FAMILIES } },
    ]);
  });

  it('keeps the Japanese-only style to the Lock Screen', async () => {
    await publish({ words: [{ ...CAT, romaji: 'neko' }], style: 'japaneseOnly' });
    for (const family of LOCK_SCREEN_FAMILIES) expect(await shown(family)).toBe('猫 · ねこ');
    for (const family of HOME_SCREEN_FAMILIES)
      expect(await shown(family)).toBe('猫 · ねこ · neko · cat');
  });

  it.each(IOS_FAMILIES)(
    'draws a %s placeholder with the background that iOS 17 requires',
    async (family) => {
      expect(await shown(family)).toBe('言葉');
      expect(iosWidgetAt(family, NOW).props.modifiers).toContainEqual(
        expect.objectContaining({ $type: 'containerBackground' }),
      );
    },
  );

  it.each(['light', 'dark'] as const)('takes the %s palette', async (colorScheme) => {
    await publish();
    const { background, text, muted } = palettes[colorScheme];
    expect(new Set(drawing('systemSmall', { colorScheme }).match(/#\w{6}/g))).toEqual(
      new Set([background, text, muted]),
    );
  });

  it('leaves the ink to iOS on the Lock Screen and a tinted Home Screen', async () => {
    await publish();
    expect(drawing('accessoryRectangular')).not.toMatch(/#\w{6}/);
    expect(drawing('systemSmall', { widgetRenderingMode: 'accented' })).not.toContain(
      'foregroundStyle',
    );
  });

  it('keeps the timeline short enough for WidgetKit', async () => {
    await publish({ words: [CAT, DOG], intervalMin: 15 });
    expect(iosHost.timeline).toHaveLength(302);
  });
} else {
  it('redraws the widget that app.json declares as soon as words are published', async () => {
    androidHost.placed.widgetName = pluginOptions('react-native-android-widget').widgets[0].name;
    await publish({ style: 'japaneseOnly' });
    expect(androidTexts(androidHost.drawn!.light)).toEqual(['猫', 'ねこ', 'cat']);
  });

  it('asks for a sign-in before anything was published', async () => {
    expect(await shown('android')).toBe('Sign in to see words');
  });

  it.each(['light', 'dark'] as const)(
    'has a %s picture with a label, which opens the app',
    async (scheme) => {
      await publish();
      const { props, children } = (await androidWidgetAt(NOW))[scheme];
      expect(props).toMatchObject({
        backgroundColor: palettes[scheme].background,
        clickAction: 'OPEN_APP',
        accessibilityLabel: '猫, ねこ, cat',
      });
      expect(children![0]!.props.color).toBe(palettes[scheme].text);
    },
  );

  it('shrinks a long word to fit', async () => {
    await publish({ words: [{ ...CAT, word: 'エスカレーター' }] });
    const { fontSize } = (await androidWidgetAt(NOW)).light.children![0]!.props;
    expect(7 * Number(fontSize)).toBeLessThan(androidHost.placed.width);
  });
}
