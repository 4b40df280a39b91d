import { createStore } from 'zustand/vanilla';

import { causeOf } from '@/domain/ports/failures';
import { HOUR, SECOND } from '@/domain/time';

import type { PassResult } from './syncPass';

const FIRST_RETRY = 2 * SECOND;

export const retryDelay = (failures: number): number =>
  Math.min(FIRST_RETRY * 2 ** (failures - 1), HOUR);

/** `failed` and `refused` are the last pass's. */
export interface SyncStatus extends Omit<PassResult, 'hasMore'> {
  isRunning: boolean;
  /** In a row. */
  failures: number;
}

/** Runs one sync at a time, and after a failure tries again with exponential backoff. */
export class SyncRunner {
  readonly status = createStore<SyncStatus>(() => ({
    isRunning: false,
    failures: 0,
    failed: [],
    refused: [],
  }));
  private running: Promise<void> | null = null;
  private isWanted = false;
  private offersRefused = false;
  private isStopped = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly pass: (offersRefused: boolean) => Promise<PassResult>) {}

  /** Never rejects. A request made during a sync gets a pass of its own. */
  request(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isWanted = true;
    return (this.running ??= this.run());
  }

  /** Also offers the server what it has lately refused. */
  requestInFull(): Promise<void> {
    this.offersRefused = true;
    return this.request();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    this.status.setState({ isRunning: true });
    while (this.isWanted && !this.isStopped) await this.runPass();

    const { failed, failures: before } = this.status.getState();
    const failures = failed.length ? before + 1 : 0;
    this.running = null;
    if (failures && !this.isStopped)
      this.retry = setTimeout(() => this.request(), retryDelay(failures));
    this.status.setState({ isRunning: false, failures });
  }

  private async runPass(): Promise<void> {
    const { offersRefused } = this;
    this.isWanted = this.offersRefused = false;
    const { failed, refused, hasMore } = await this.pass(offersRefused);
    if (this.isStopped) return;
    this.isWanted ||= hasMore;
    for (const { step, error } of failed) {
      if (causeOf(error) === 'fault') console.error(`The sync's ${step} step failed`, error);
    }
    this.status.setState({ failed, refused });
  }
}
