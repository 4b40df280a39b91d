import { type LockedAccount, writeAccount } from '../account/accountTransaction';
import type { Context } from '../context';
import { queueIfDue } from './fitJobs';

/** `writeAccount`, for work that may make a fit due. The fit is queued in the same transaction. */
export async function writeAndTune<Result>(
  { db, now, tuner }: Context,
  userId: string,
  work: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  const { result, isQueued } = await writeAccount(db, userId, now(), async (account) => ({
    result: await work(account),
    isQueued: account.settings.tuneToMemory && (await queueIfDue(account)),
  }));
  if (isQueued) tuner.wake();
  return result;
}
