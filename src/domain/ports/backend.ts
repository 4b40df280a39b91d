import type { Bookmark } from '@/domain/account/bookmarks';
import type { Entitlement } from '@/domain/account/entitlement';
import type { Deck } from '@/domain/content/decks';
import type { ReviewLog } from '@/domain/scheduling/records';
import type {
  BookmarkReceipt,
  ChangesPage,
  HistoryPage,
  MissingLogs,
  ReviewReceipt,
  SessionReply,
  SessionRequest,
  SettingsReply,
  SettingsUpload,
} from '@/domain/sync/api';

/**
 * `unreachable` covers no network, a timeout, a 429 and a 5xx: all worth another try. `restored`
 * means that the server does not know the mark that was sent.
 */
export type BackendFailure = 'unreachable' | 'unauthorized' | 'refused' | 'restored';

export class BackendError extends Error {
  constructor(
    readonly failure: BackendFailure,
    message: string = failure,
    /** The message is the server's own, and not about the way to it. */
    readonly isServersWord = failure !== 'unreachable',
  ) {
    super(message);
  }
}

export const failedAs = (error: unknown, failure: BackendFailure): error is BackendError =>
  error instanceof BackendError && error.failure === failure;

/** The routes of one signed-in learner. Each rejects with a BackendError. */
export interface AccountApi {
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** True when a restore has lost that account, and this one may take over its records. */
  adoptAccount(formerId: string): Promise<boolean>;
  getTime(): Promise<number>;
  getEntitlement(): Promise<Entitlement | null>;
  recordPurchase(productId: string): Promise<Entitlement | null>;
  createManageLink(): Promise<string>;
  listDecks(): Promise<Deck[]>;
  getDeckItemIds(deck: Deck): Promise<string[]>;
  /** The file's text, not yet validated. `onProgress` gets a share from 0 to 1. */
  getDeckFile(deck: Deck, onProgress: (share: number) => void): Promise<string>;
  putSettings(upload: SettingsUpload): Promise<SettingsReply>;
  /** Here and below, `mark` is that of the last reply that the device has acted on. */
  putBookmarks(bookmarks: Bookmark[], mark?: string): Promise<BookmarkReceipt>;
  uploadReviews(logs: ReviewLog[], mark?: string): Promise<ReviewReceipt>;
  findMissingLogs(ids: string[], mark?: string): Promise<MissingLogs>;
  getChanges(since: string | null, mark?: string): Promise<ChangesPage>;
  getHistory(since: string | null, mark?: string): Promise<HistoryPage>;
}

export interface Backend {
  createSession(request: SessionRequest): Promise<SessionReply>;
  /** True only on the server's proof. An account that is merely missing was not deleted. */
  wasDeleted(userId: string): Promise<boolean>;
  /** `onUnauthorized` hears of every 401, whichever route met it. */
  as(token: string, onUnauthorized?: () => void): AccountApi;
}
