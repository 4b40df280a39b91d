import type { Clock } from '@/domain/ports/platform';

/** Moves only when told to. It starts at noon, local time, on 1 March 2027. */
export class TestClock implements Clock {
  private elapsed = 0;

  constructor(private time = new Date(2027, 2, 1, 12).getTime()) {}

  readonly now = (): number => this.time;
  readonly monotonic = (): number => this.elapsed;

  advance(duration: number): void {
    this.time += duration;
    this.elapsed += duration;
  }

  /** As in the system's settings: the monotonic clock does not move. */
  set(time: number): void {
    this.time = time;
  }
}
