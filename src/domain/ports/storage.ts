import type { ReviewLog } from '@/domain/scheduling/records';
import type { LearnerData, Profile } from '@/domain/study/learnerData';

/** One account's data on the device. */
export interface LearnerArchive {
  load(): Promise<LearnerData>;
  /** Without loading or changing anything. */
  readProfile(): Promise<Profile>;
  /** Writes what differs, in an order that is safe to cut off at any point. */
  save(before: LearnerData, after: LearnerData): Promise<void>;
  /** Adds logs that the server holds, each once and as last sent. */
  addHistory(logs: readonly ReviewLog[]): Promise<void>;
  historyOf(itemId: string): Promise<ReviewLog[]>;
  /** The logs of about this share of the items, a list for each. Every device picks the same. */
  historySample(share: number): Promise<Iterable<ReviewLog[]>>;
  /** One of the parts that the history is kept in, from 0. Null after the last. */
  historyPart(part: number): Promise<ReviewLog[] | null>;
  wipe(): Promise<void>;
}

export interface DeckFileStore {
  read(path: string): Promise<string>;
  write(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
}

/** The device could not read or write, most likely because it is full. */
export class StorageError extends Error {}

export class NewerFormatError extends Error {}

/** Some stored logs were unreadable and have been dropped. The server still has them. */
export class DamagedHistoryError extends Error {}
