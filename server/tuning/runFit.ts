import type { CardState } from '@/domain/scheduling/records';
import { tuningChange } from '@/domain/study/tuningChange';

import { readAccount, writeAccount } from '../account/accountTransaction';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import { type Claim, finishJob, queueIfDue, recallTestsOf } from './fitJobs';
import { fitInThread } from './fitThread';
import { cardsSince, logsInGroups, replayCards } from './histories';
import { reschedule } from './reschedule';

/** Bounds the thread's memory. It is well over what a fit uses. */
const MOST_LOGS_SENT = 150_000;

/** Every nth card, which follows from nothing in the answers. */
function spreadOver(cards: CardState[]): CardState[] {
  const step = Math.ceil(cards.reduce((sum, { reps }) => sum + reps, 0) / MOST_LOGS_SENT);
  let room = MOST_LOGS_SENT;
  return cards.filter(({ reps }, index) => index % step === 0 && (room -= reps) >= 0);
}

/** The account stays unlocked until the result is stored, so its learner can go on uploading. */
export async function runFit(
  db: Database,
  { fitWorkerFile, now }: Config,
  claim: Claim,
  signal: AbortSignal,
): Promise<void> {
  const { userId } = claim;
  const { revision, tests } = await readAccount(db, userId, async (account) => ({
    revision: account.revision,
    tests: await recallTestsOf(account.tx, userId),
  }));
  const before = await cardsSince(db, userId, 0);
  const sample = logsInGroups(db, userId, spreadOver(before));
  const weights = await fitInThread(fitWorkerFile, sample, signal);
  const cards = await replayCards(db, userId, before, weights, signal);
  const change = tuningChange(before, cards);

  await writeAccount(db, userId, now(), async (account) => {
    if (!(await finishJob(account.tx, claim, tests))) return;
    const tuning = {
      weights: weights && [...weights],
      fittedAt: account.now,
      testsFitted: tests,
      change,
    };
    await reschedule(account, tuning, { cards, revision });
    await queueIfDue(account);
  });
}
