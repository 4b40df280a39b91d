import type { Bookmark } from '@/domain/account/bookmarks';
import type { Entitlement } from '@/domain/account/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import type { Level } from '@/domain/content/levels';
import type { Shelf } from '@/domain/content/shelf';
import {
  type CardState,
  type ReviewLog,
  type StudyDay,
  type Tuning,
  UNTUNED,
} from '@/domain/scheduling/records';
import type { TimedSettings } from '@/domain/sync/timedSettings';
import type { ClockCheck } from '@/domain/sync/trueTime';

export type Hint = 'startingPoint' | 'flipping' | 'tuning' | `check ${Level}`;

export interface Profile extends TimedSettings {
  settingsUnsent: boolean;
  tuning: Tuning;
  entitlement: Entitlement | null;
  /** Of the server's last reply. A server that has been restored since does not know it. */
  mark: string | null;
  /** The server may lack answers that it had acknowledged, and has yet to be given them. */
  isRecovering: boolean;
  /** Finds the address's new account, should a restore lose this one. */
  email: string | null;
  cursor: string | null;
  /** The account's settings, cards and days have arrived. No round is offered before. */
  hasSchedule: boolean;
  historyCursor: string | null;
  /** Every log behind the stored cards is on the device, so they could be replayed. */
  hasHistory: boolean;
  lastSyncAt: number | null;
  clockCheck: ClockCheck | null;
  showsFurigana: boolean;
  /** Shown once, or until they are answered. */
  seenHints: readonly Hint[];
  /** The `fittedAt` of the last tuning whose result has been read. */
  seenFitAt: number | null;
  /** The item that each level's check last asked on this device. */
  checkedUpTo: Partial<Record<Level, string>>;
}

export const NEW_PROFILE: Profile = {
  settings: DEFAULT_SETTINGS,
  settingsChangedAt: {},
  settingsUnsent: false,
  tuning: UNTUNED,
  entitlement: null,
  mark: null,
  isRecovering: false,
  email: null,
  cursor: null,
  hasSchedule: false,
  historyCursor: null,
  hasHistory: false,
  lastSyncAt: null,
  clockCheck: null,
  showsFurigana: true,
  seenHints: [],
  seenFitAt: null,
  checkedUpTo: {},
};

export interface LocalBookmark extends Bookmark {
  unsent?: true;
}

/** One account on one device, apart from its history, which start-up never reads. */
export interface LearnerData {
  profile: Profile;
  /** As the server last sent them. `scheduleOf` adds the unsynced answers. */
  cards: ReadonlyMap<string, CardState>;
  days: ReadonlyMap<string, StudyDay>;
  /** Answers that the server has not acknowledged. */
  unsynced: readonly ReviewLog[];
  bookmarks: ReadonlyMap<string, LocalBookmark>;
  shelf: Shelf;
}

/** Adds to the outbox those of `logs` that are not in it. */
export function withUnsynced(
  { unsynced }: LearnerData,
  logs: readonly ReviewLog[],
): Pick<LearnerData, 'unsynced'> {
  const waiting = new Set(unsynced.map(({ id }) => id));
  return { unsynced: [...unsynced, ...logs.filter(({ id }) => !waiting.has(id))] };
}

/** Until the schedule and the list of decks have arrived, any figure would be untrue. */
export const hasArrived = ({ profile, shelf }: LearnerData): boolean =>
  profile.hasSchedule && shelf.length > 0;

const studyProfile = ({
  profile: {
    settings,
    tuning,
    hasSchedule,
    entitlement,
    clockCheck,
    seenHints,
    seenFitAt,
    checkedUpTo,
  },
}: LearnerData): string =>
  JSON.stringify([
    settings,
    tuning,
    hasSchedule,
    entitlement && { ...entitlement, checkedAt: 0 },
    clockCheck?.offset,
    seenHints,
    seenFitAt,
    checkedUpTo,
  ]);

/** True when only bookkeeping differs, as after a sync that brought nothing new. */
export function isSameForStudy(one: LearnerData, other: LearnerData): boolean {
  return (
    (['cards', 'days', 'unsynced', 'shelf'] as const).every((key) => one[key] === other[key]) &&
    studyProfile(one) === studyProfile(other)
  );
}
