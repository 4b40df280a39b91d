import type { WidgetTimelineEntry } from 'expo-widgets';

import type { WidgetSnapshot } from '@/domain/ports/widgets';
import { MINUTE } from '@/domain/time';
import { type Palette, palettes } from '@/theme/palettes';

import type { IosWidgetColors, IosWidgetProps } from './IosWordWidget';
import { faceAt, turnAt } from './widgetFace';

/** WidgetKit draws every entry in advance, within a small memory limit. Three days at 15 minutes. */
const MAX_TURNS = 300;
/** Every interval and every time zone's offset is a multiple of this. */
const STEP = 15 * MINUTE;

function turnStarts({ intervalMin, unlockedUntil }: WidgetSnapshot, now: number): number[] {
  const starts: number[] = [];
  let time = now - (now % STEP) + STEP;
  for (; time < unlockedUntil && starts.length < MAX_TURNS; time += STEP) {
    if (turnAt(time, intervalMin) !== turnAt(time - STEP, intervalMin)) starts.push(time);
  }
  return starts;
}

function changeTimes(snapshot: WidgetSnapshot | null, now: number): number[] {
  if (!snapshot || snapshot.unlockedUntil <= now) return [];
  const turns = snapshot.words.length > 1 ? turnStarts(snapshot, now) : [];
  return [...turns, snapshot.unlockedUntil];
}

const colorsOf = ({ background, text, muted }: Palette): IosWidgetColors => ({
  background,
  text,
  muted,
});

/** All that the widgets will show with the app closed. No prop may be null: iOS stores a plist. */
export function iosTimeline(
  snapshot: WidgetSnapshot | null,
  now: number,
): WidgetTimelineEntry<IosWidgetProps>[] {
  const look = {
    japaneseOnly: snapshot?.style === 'japaneseOnly',
    light: colorsOf(palettes.light),
    dark: colorsOf(palettes.dark),
  };
  return [now, ...changeTimes(snapshot, now)].map((time) => ({
    date: new Date(time),
    props: { ...faceAt(snapshot, time), ...look },
  }));
}
