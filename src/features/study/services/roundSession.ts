import { createStore } from 'zustand/vanilla';

import type { Item } from '@/domain/content/items';
import type { Level } from '@/domain/content/levels';
import type { AppPlatform } from '@/domain/ports/platform';
import {
  attemptAt,
  beginRound,
  isFinished,
  openAnswer,
  type Pause,
  type Round,
  roundAfter,
  type RoundAnswer,
  type RoundEvent,
} from '@/domain/round/round';
import { pickSecondTry } from '@/domain/round/secondTry';
import { type Turn, turnInHand } from '@/domain/round/turns';
import { rateSwipe } from '@/domain/scheduling/rating';
import { AGAIN, type ReviewLog } from '@/domain/scheduling/records';
import { serialQueue } from '@/domain/serialQueue';
import { isLogged, pickCheck } from '@/domain/study/check';
import { hasArrived } from '@/domain/study/learnerData';
import { utcOffsetAt } from '@/domain/study/progress';
import { cardOf } from '@/domain/study/schedule';
import { pickRound, poolOf } from '@/domain/study/selection';
import { MINUTE } from '@/domain/time';
import type { ItemLibrary } from '@/features/decks/services/itemLibrary';
import type { Learner } from '@/state/learner';

const IDLE_RELEASE = 2 * MINUTE;

export interface RoundState {
  round: Round | null;
  /** The round's cards, by id. */
  items: ReadonlyMap<string, Item>;
  saveFailed: boolean;
}

interface RoundServices extends Pick<AppPlatform, 'clock' | 'newId'> {
  learner: Learner;
  library: ItemLibrary;
  deviceId: string;
  /** Held-back answers have become ready for upload. */
  onRelease(): void;
}

/** Plays rounds: each answer is stored before the round moves on. */
export class RoundSession {
  readonly store = createStore<RoundState>(() => ({
    round: null,
    items: new Map(),
    saveFailed: false,
  }));
  private readonly inOrder = serialQueue();
  private roundsBegun = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: RoundServices) {}

  /** False for a round that is only dealt. */
  get isInPlay(): boolean {
    return this.round?.serial === this.roundsBegun;
  }

  /** Deals a round ahead of its start, so that its screen can be drawn early. True if it did. */
  prepare(): Promise<boolean> {
    return this.inOrder(async () => !this.round && this.deal());
  }

  /** A round of what is due, or of a level's check. Resolves false when it would have no cards. */
  start(checkOf?: Level): Promise<boolean> {
    return this.inOrder(async () => {
      await this.end();
      const hasCards = await this.deal(checkOf);
      this.roundsBegun++;
      return hasCards;
    });
  }

  /** Practises what the finished round missed or taught. Its own answers become final. */
  tryAgain(): Promise<void> {
    return this.inOrder(() => {
      const { round } = this;
      if (!round || !isFinished(round) || round.checkOf || round.isSecondTry) return;
      const deal = { itemIds: pickSecondTry(round.answers), cards: round.cards, isSecondTry: true };
      if (!deal.itemIds.length) return;
      this.releaseNow();
      this.store.setState({ round: beginRound(++this.roundsBegun, deal), saveFailed: false });
    });
  }

  get turn(): Turn | undefined {
    return this.round ? turnInHand(this.round) : undefined;
  }

  get canUndo(): boolean {
    return this.round !== null && openAnswer(this.round) !== undefined;
  }

  /** The outbox, less the answers held back. In order, so that one being stored is held back too. */
  releasedAnswers(): Promise<ReviewLog[]> {
    return this.inOrder(() => {
      const heldBack = new Set(
        this.round?.answers.slice(this.round.released).map(({ log }) => log.id),
      );
      return this.services.learner.data.unsynced.filter(({ id }) => !heldBack.has(id));
    });
  }

  flip(): void {
    if (this.turn) this.apply({ type: 'flipped' });
  }

  setPaused(pause: Pause, isPaused: boolean): void {
    this.apply({ type: isPaused ? 'paused' : 'resumed', pause });
  }

  /** Naming the turn makes a second event for one swipe harmless. Resolves true if it was stored. */
  answer(turnId: string, known: boolean): Promise<boolean> {
    const { learner, clock, newId, deviceId } = this.services;
    const isAsked = (): boolean => this.turn?.id === turnId && !this.turn.answer;
    if (!this.round || !this.turn || !isAsked()) return Promise.resolve(false);
    const { itemId } = this.turn;
    const attempt = attemptAt(this.round, clock.monotonic());

    return this.inOrder(() => {
      if (!isAsked()) return false;
      const reviewedAt = Math.max(clock.now(), cardOf(learner.data, itemId).lastReview + 1);
      const rating = rateSwipe({ known, ...attempt });
      const log = {
        id: newId(),
        itemId,
        rating,
        ...attempt,
        reviewedAt,
        utcOffsetMin: utcOffsetAt(reviewedAt),
        deviceId,
        ...(this.round?.checkOf && { checked: true }),
      };
      return this.save(
        (logs) => [...logs, log],
        () => ({ type: 'answered', answer: this.answerOf(log) }),
      );
    });
  }

  /** Lets a held miss go. Not queued, so that it cannot let go of one that is still being stored. */
  goOn(): void {
    if (this.round?.holdsMiss) this.apply({ type: 'wentOn' });
  }

  undo(): Promise<boolean> {
    return this.withOpenAnswer(({ id }) =>
      this.save(
        (logs) => logs.filter((log) => log.id !== id),
        () => ({ type: 'undone' }),
      ),
    );
  }

  /** "I was wrong": the last answer becomes Again. */
  markWrong(): Promise<boolean> {
    return this.withOpenAnswer((given) => {
      const log: ReviewLog = { ...given, rating: AGAIN };
      return this.save(
        (logs) => logs.map((other) => (other.id === log.id ? log : other)),
        () => ({ type: 'corrected', answer: this.answerOf(log) }),
      );
    });
  }

  /** Makes the answers so far final, and lets them be uploaded. */
  release(): Promise<void> {
    return this.inOrder(() => this.releaseNow());
  }

  leave(): Promise<void> {
    return this.inOrder(async () => {
      await this.end();
      this.store.setState({ round: null, items: new Map() });
    });
  }

  private get round(): Round | null {
    return this.store.getState().round;
  }

  /** Dealing again before the start keeps the serial, so the same cards are not drawn twice. */
  private async deal(checkOf?: Level): Promise<boolean> {
    const { learner, library, clock } = this.services;
    const pick = (): string[] =>
      checkOf ? pickCheck(learner.data, checkOf) : pickRound(poolOf(learner.data), clock.now());
    const items = await library.find(hasArrived(learner.data) ? pick() : []);
    const itemIds = items.map(({ id }) => id);
    const cards = new Map(itemIds.map((id) => [id, cardOf(learner.data, id)]));
    const round = items.length
      ? beginRound(this.roundsBegun + 1, { itemIds, cards, checkOf })
      : null;
    this.store.setState({
      round,
      items: new Map(items.map((item) => [item.id, item])),
      saveFailed: false,
    });
    return round !== null;
  }

  private answerOf(log: ReviewLog): RoundAnswer {
    return { log, card: cardOf(this.services.learner.data, log.itemId) };
  }

  private withOpenAnswer(task: (log: ReviewLog) => Promise<boolean>): Promise<boolean> {
    return this.inOrder(() => {
      const answer = this.round && openAnswer(this.round);
      return answer ? task(answer.log) : false;
    });
  }

  private async save(
    change: (logs: readonly ReviewLog[]) => ReviewLog[],
    event: () => RoundEvent,
  ): Promise<boolean> {
    try {
      if (!this.round?.isSecondTry) {
        await this.services.learner.update(({ unsynced }) => ({
          unsynced: change(unsynced).filter(isLogged),
        }));
      }
    } catch {
      this.store.setState({ saveFailed: true });
      return false;
    }
    this.store.setState({ saveFailed: false });
    this.apply(event());
    return true;
  }

  private apply(event: RoundEvent): void {
    if (!this.round) return;
    this.store.setState({ round: roundAfter(this.round, event, this.services.clock.monotonic()) });
    clearTimeout(this.idleTimer);
    if (this.canUndo) this.idleTimer = setTimeout(() => this.release(), IDLE_RELEASE);
  }

  private async end(): Promise<void> {
    this.releaseNow();
    const level = this.round?.checkOf;
    const lastAsked = this.round?.answers.at(-1)?.log.itemId;
    if (!level || !lastAsked) return;
    const { learner } = this.services;
    const checkedUpTo = { ...learner.data.profile.checkedUpTo, [level]: lastAsked };
    // If this is not stored, the next check merely repeats the last cards that were not known.
    await learner.updateProfile({ checkedUpTo }).catch(() => undefined);
  }

  private releaseNow(): void {
    if (!this.canUndo) return;
    this.apply({ type: 'released' });
    this.services.onRelease();
  }
}
