import { createStore } from 'zustand/vanilla';

import { HOUR, SECOND } from '@/domain/time';

const FIRST_RETRY = 2 * SECOND;

export const retryDelay = (failures: number): number =>
  Math.min(FIRST_RETRY * 2 ** (failures - 1), HOUR);

export interface SyncStatus {
  isRunning: boolean;
  /** In a row. */
  failures: number;
}

/** Runs one sync at a time, and after a failure tries again with exponential backoff. */
export class SyncRunner {
  readonly status = createStore<SyncStatus>(() => ({ isRunning: false, failures: 0 }));
  private running: Promise<void> | null = null;
  private isWanted = false;
  private isStopped = false;
  private retry?: ReturnType<typeof setTimeout>;

  /** `pass` resolves true when it left more to do. */
  constructor(private readonly pass: () => Promise<boolean>) {}

  /** Never rejects. A request made during a sync gets a pass of its own. */
  request(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isWanted = true;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    this.status.setState({ isRunning: true });
    let { failures } = this.status.getState();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      try {
        if (await this.pass()) this.isWanted = true;
        failures = 0;
      } catch {
        failures++;
      }
    }
    this.running = null;
    if (failures && !this.isStopped)
      this.retry = setTimeout(() => this.request(), retryDelay(failures));
    this.status.setState({ isRunning: false, failures });
  }
}
