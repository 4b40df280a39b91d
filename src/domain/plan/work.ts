/** A long calculation that yields wherever it can pause, so that a screen can stay responsive. */
export type Work<Result> = Generator<void, Result, void>;

/** Does all of the work at once. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
