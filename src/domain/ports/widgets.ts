import type { Settings } from '@/domain/account/settings';

export interface WidgetWord {
  word: string;
  /** Empty when the word is already in kana. */
  reading: string;
  /** Empty unless the learner has romaji on. */
  romaji: string;
  meaning: string;
}

/** All that the widgets know while the app is closed. */
export interface WidgetSnapshot {
  words: WidgetWord[];
  source: Settings['widgetSource'];
  /** Some of the source's words are in levels that are not on the device. */
  lacksLevels?: boolean;
  intervalMin: Settings['widgetIntervalMin'];
  style: Settings['widgetStyle'];
  /** From this time the widgets show "Subscription needed". */
  unlockedUntil: number;
}

export interface WidgetBoard {
  /** Null wipes the widgets, for when nobody is signed in. */
  publish(snapshot: WidgetSnapshot | null): Promise<void>;
}
