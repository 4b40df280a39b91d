import { setImmediate as letRequestsThrough } from 'node:timers/promises';

import type { Answer } from '@/domain/scheduling/replay';

import { readAccount, writeAccount } from '../account/accountTransaction';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import { reviewLogs } from '../database/schema';
import { recordsAfter } from '../sync/readRecords';
import { type Claim, finishJob, queueIfDue, recallTestsOf } from './fitJobs';
import { fitInThread } from './fitThread';
import { reschedule } from './reschedule';

const ANSWERS_AT_A_TIME = 1000;

async function* answerPages(db: Database, userId: string): AsyncGenerator<Answer[]> {
  for (let after = 0; ;) {
    const page = await recordsAfter(db, userId, reviewLogs, after, ANSWERS_AT_A_TIME);
    if (!page.length) return;
    after = page.at(-1)!.revision;
    yield page.map(({ record: { responseMs, flipped, deviceId, ...answer } }) => answer);
    await letRequestsThrough();
  }
}

/** The account stays unlocked until the result is stored, so its learner can go on uploading. */
export async function runFit(
  db: Database,
  { fitWorkerFile, now }: Config,
  claim: Claim,
  signal: AbortSignal,
): Promise<void> {
  const { userId } = claim;
  const { revision, replaces, tests } = await readAccount(db, userId, async (account) => ({
    revision: account.revision,
    replaces: account.tuning.weights,
    tests: await recallTestsOf(account.tx, userId),
  }));
  const pages = answerPages(db, userId);
  const { weights, cards, change } = await fitInThread(fitWorkerFile, pages, replaces, signal);

  await writeAccount(db, userId, now(), async (account) => {
    if (!(await finishJob(account.tx, claim, tests))) return;
    const tuning = { weights: weights && [...weights], fittedAt: account.now, change };
    await reschedule(account, tuning, { cards, revision });
    await queueIfDue(account);
  });
}
