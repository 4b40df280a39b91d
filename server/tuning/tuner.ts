import type { FastifyBaseLogger } from 'fastify';

import { serialQueue } from '@/domain/serialQueue';
import { SECOND } from '@/domain/time';

import { writeAccount } from '../account/accountTransaction';
import type { Config } from '../config/config';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { abandonJob, type Claim, claimJob, MAX_TRIES, releaseJob } from './fitJobs';
import { runFit } from './runFit';

/** Finds the jobs that another process left behind. This one's own wake it at once. */
const POLL_INTERVAL = 30 * SECOND;

/** Works through the queued fits, one at a time. */
export interface Tuner {
  /** Call it once a job's transaction has committed. */
  wake(): void;
  /** Abandons the fit under way, and hands its job back. */
  close(): Promise<void>;
}

export function startTuner(db: Database, config: Config, log: FastifyBaseLogger): Tuner {
  const stopping = new AbortController();
  const { signal } = stopping;
  const inTurn = serialQueue();

  async function runJob(claim: Claim): Promise<void> {
    if (claim.tries <= MAX_TRIES) return runFit(db, config, claim, signal);
    await writeAccount(db, claim.userId, config.now(), (account) => abandonJob(account, claim));
    log.error({ userId: claim.userId }, `Gave up on a fit after ${MAX_TRIES} tries`);
  }

  async function runQueuedJobs(): Promise<void> {
    while (!signal.aborted) {
      const claim = await claimJob(db, config.now());
      if (!claim) return;
      await runJob(claim).catch(async (err) => {
        const isAccountDeleted = err instanceof HttpError;
        if (signal.aborted) await releaseJob(db, claim, config.now());
        else if (!isAccountDeleted) log.error({ err, userId: claim.userId }, 'A fit failed');
      });
    }
  }

  function wake(): void {
    inTurn(runQueuedJobs).catch((err) => log.error({ err }, 'Cannot reach the queue of fits'));
  }

  const poller = setInterval(wake, POLL_INTERVAL).unref();
  wake();
  return {
    wake,
    close() {
      clearInterval(poller);
      stopping.abort();
      return inTurn(() => {});
    },
  };
}
