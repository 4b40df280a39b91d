import type { WidgetSnapshot } from '@/domain/ports/widgets';
import { MINUTE } from '@/domain/time';
import { widgets } from '@/strings/en/widgets';

/** What a widget shows at one time: a word, or a message in its place. Unused parts are empty. */
export interface WidgetFace {
  message: string;
  word: string;
  reading: string;
  romaji: string;
  meaning: string;
}

const NO_WORD = { word: '', reading: '', romaji: '', meaning: '' };

/** Counts intervals on the local clock, so that words change on the hour and at midnight. */
export function turnAt(time: number, intervalMin: number): number {
  return Math.floor((time / MINUTE - new Date(time).getTimezoneOffset()) / intervalMin);
}

/** Depends on the time alone, so publishing the same words again never restarts the rotation. */
export function faceAt(
  snapshot: WidgetSnapshot | null,
  time: number,
  shortestIntervalMin = 0,
): WidgetFace {
  if (!snapshot) return { ...NO_WORD, message: widgets.signedOut };
  if (time >= snapshot.unlockedUntil) return { ...NO_WORD, message: widgets.locked };
  const { words, source, lacksLevels, intervalMin } = snapshot;
  const word = words[turnAt(time, Math.max(intervalMin, shortestIntervalMin)) % words.length];
  if (word) return { ...word, message: '' };
  return { ...NO_WORD, message: widgets.empty[lacksLevels ? 'all' : source] };
}
