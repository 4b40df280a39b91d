import { NOW, openAsSubscriber, openTab, press, wait } from './phone';

import { testRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { HOUR, SECOND } from '@/domain/time';
import {
  LOCK_SCREEN_FAMILIES,
  WIDGET_FAMILIES,
  type WidgetFamily,
  widgetTexts,
} from '@/tests/support/fakeWidgets';

/** All that a widget shows in the coming day, with the app closed. */
async function facesOf(family: WidgetFamily): Promise<string[]> {
  const faces = new Set<string>();
  for (let hour = 1; hour <= 24; hour++) {
    faces.add((await widgetTexts(family, NOW + hour * HOUR)).join(' · '));
  }
  return [...faces].sort();
}

async function choose(option: string): Promise<void> {
  await press('radio', option);
  await wait(2 * SECOND);
}

async function showTwoBookmarks(): Promise<void> {
  await openAsSubscriber();
  for (const id of ['cat', 'bird']) {
    testRouter.push(`/item/${id}`);
    await press('button', 'Add bookmark');
    testRouter.back();
  }
  await wait(2 * SECOND);
  expect(await facesOf(WIDGET_FAMILIES[0]!)).toHaveLength(4);
  await openTab('Settings');
  await choose('Bookmarks');
}

const WITH_MEANING = ['猫 · ねこ · cat', '鳥 · とり · bird'];

it('acceptance 10: with bookmarks as their source, widgets show only those 2 items', async () => {
  await showTwoBookmarks();
  for (const family of WIDGET_FAMILIES) expect(await facesOf(family)).toEqual(WITH_MEANING);
});

// Android has no Lock Screen widget.
if (Platform.OS === 'ios') {
  it('acceptance 10: a Lock Screen widget in japaneseOnly style hides the meaning', async () => {
    await showTwoBookmarks();
    await choose('Japanese only');
    for (const family of LOCK_SCREEN_FAMILIES) {
      expect(await facesOf(family)).toEqual(['猫 · ねこ', '鳥 · とり']);
    }
    expect(await facesOf('systemSmall')).toEqual(WITH_MEANING);
  });
}
