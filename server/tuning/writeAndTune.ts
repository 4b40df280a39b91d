import type { Settings } from '@/domain/account/settings';
import { UNTUNED } from '@/domain/scheduling/records';

import { type LockedAccount, writeAccount } from '../account/accountTransaction';
import type { Context } from '../context';
import { addJob, queueIfDue, removeJob } from './fitJobs';
import { reschedule } from './reschedule';

/** Returns whether a fit was queued. `account` still holds the settings from before the write. */
async function follow(
  account: LockedAccount,
  { tuneToMemory: isOn }: Settings,
  now: number,
): Promise<boolean> {
  const wasOn = account.settings.tuneToMemory;
  if (isOn && !wasOn) await addJob(account);
  if (wasOn && !isOn) {
    await removeJob(account);
    await reschedule(account, UNTUNED);
  }
  return isOn && queueIfDue(account, now);
}

/**
 * `writeAccount`, for work that may move the switch or add to the history. The tuning follows in
 * the same transaction. Work that stores settings says which, through `settingsIn`.
 */
export async function writeAndTune<Result>(
  { db, now, tuner }: Context,
  userId: string,
  work: (account: LockedAccount) => Promise<Result>,
  settingsIn?: (result: Result) => Settings,
): Promise<Result> {
  const { result, isQueued } = await writeAccount(db, userId, now(), async (account) => {
    const result = await work(account);
    const settings = settingsIn?.(result) ?? account.settings;
    return { result, isQueued: await follow(account, settings, now()) };
  });
  if (isQueued) tuner.wake();
  return result;
}
