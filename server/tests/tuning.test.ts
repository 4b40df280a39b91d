import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import { build } from 'esbuild';

import { DEFAULT_SETTINGS } from '@/domain/account/settings';
import { groupBy, itemIdOf } from '@/domain/collections';
import { fitWeights, replay } from '@/domain/scheduling';
import { testsForNextFit } from '@/domain/scheduling/fitWeights';
import { TESTS_NEEDED_TO_TUNE, type Weights } from '@/domain/scheduling/memoryModel';
import {
  AGAIN,
  type CardState,
  HARD,
  type Rating,
  type ReviewLog,
  type Tuning,
  UNTUNED,
} from '@/domain/scheduling/records';
import { isMastered } from '@/domain/study/progress';
import { tuningChange } from '@/domain/study/tuningChange';
import type { SettingTimes } from '@/domain/sync/timedSettings';
import { DAY, MINUTE } from '@/domain/time';

import { fitJobs } from '../database/schema';
import { CLAIM_LIFE, claimJob, MAX_TRIES } from '../tuning/fitJobs';
import { aLog, itemIds, START } from './support/fixtures';
import { allCards, allLogs, upload } from './support/requests';
import { ServerProcess } from './support/serverProcess';
import { type Learner, signIn } from './support/signInFlow';
import { createStorage, DATABASES, hasPostgres } from './support/storage';
import { tablesMentioning } from './support/tables';
import { useServer } from './support/testServer';

const ITEMS = ['unseen', ...itemIds(1500, 'word'), ...itemIds(1500, 'unseen')];
const LONG_AGO = Date.UTC(2020, 0, 1);

/** Words flipped and known on one day, and tested on the next. */
function wordsTested(from: number, to: number, ratingAt: (word: number) => Rating = () => HARD) {
  return Array.from({ length: to - from }, (_, index) => from + index).flatMap((word) => {
    const first = { itemId: `word-${word}`, reviewedAt: LONG_AGO + word * MINUTE };
    return [
      aLog({ ...first, rating: HARD }),
      aLog({ ...first, rating: ratingAt(word), reviewedAt: first.reviewedAt + DAY }),
    ];
  });
}

let edits = 0;
const setSwitch = ({ api }: Learner, tuneToMemory: boolean, updatedAt = ++edits) =>
  api.putSettings({ ...DEFAULT_SETTINGS, tuneToMemory, updatedAt });

async function until(isDone: () => boolean | Promise<boolean>): Promise<void> {
  while (!(await isDone())) await sleep(25);
}

const tuningOf = async ({ api }: Learner): Promise<Tuning> => (await api.getChanges(null)).tuning;
const byItem = (cards: CardState[]) => new Map(cards.map((card) => [card.itemId, card]));

async function expectCardsToFollow({ api }: Learner, weights: Weights | null): Promise<void> {
  const histories = [...groupBy(await allLogs(api), itemIdOf).values()];
  const expected = histories.map((history) => replay(history, weights));
  expect(byItem(await allCards(api))).toEqual(byItem(expected));
}

describe.each(DATABASES)('tuning on %s', (kind) => {
  const server = useServer(kind);
  beforeAll(() => server.allowItems(ITEMS));
  const inDataDir = (name: string): string => path.join(server.storage.dataDir, name);
  const jobOf = async ({ user }: Learner) =>
    (await server.db.select().from(fitJobs).where(eq(fitJobs.userId, user.id)))[0];
  const settled = (learner: Learner) => until(async () => !(await jobOf(learner))?.runAt);

  /** The client is bound to a port, which a restart changes. */
  const again = (learner: Learner): Promise<Learner> => signIn(server, learner.user.email);

  async function learnerWith(logs = wordsTested(0, TESTS_NEEDED_TO_TUNE)): Promise<Learner> {
    const learner = await signIn(server);
    await upload(learner, logs);
    return learner;
  }

  async function turnOn(learner: Learner): Promise<Tuning> {
    await setSwitch(learner, true);
    await settled(learner);
    return tuningOf(learner);
  }

  it('fits when turned on, and sends every card down again with the weights', async () => {
    const learner = await learnerWith();
    const { cursor, tuning } = await learner.api.getChanges(null);
    expect(tuning).toEqual(UNTUNED);

    const { weights, fittedAt } = await turnOn(learner);
    expect(weights).toHaveLength(17);
    expect(weights).toEqual(fitWeights(await allLogs(learner.api)));
    expect(fittedAt).toBe(START);
    expect((await learner.api.getChanges(cursor)).cards).toHaveLength(TESTS_NEEDED_TO_TUNE);
    await upload(learner, [aLog({ itemId: 'word-0' })]);
    await expectCardsToFollow(learner, weights);
  });

  it('restores the default schedule by the reply to turning it off', async () => {
    const learner = await learnerWith();
    const before = byItem(await allCards(learner.api));
    await turnOn(learner);
    const { cursor } = await learner.api.getChanges(null);

    await setSwitch(learner, false);
    const { tuning, cards } = await learner.api.getChanges(cursor);
    expect(tuning).toEqual(UNTUNED);
    expect(byItem(cards)).toEqual(before);
    expect((await turnOn(learner)).weights).not.toBeNull();
  });

  it('leaves no tuned card behind when uploads arrive while it is being turned off', async () => {
    const learner = await learnerWith();
    await turnOn(learner);
    let isOff = false;
    const turningOff = setSwitch(learner, false).finally(() => (isOff = true));
    for (let word = 0; !isOff; word++) {
      await upload(learner, [aLog({ itemId: `word-${word}` }), aLog({ itemId: `unseen-${word}` })]);
    }
    await turningOff;
    await expectCardsToFollow(learner, null);
  });

  it('ignores a switch that loses to newer settings', async () => {
    const learner = await learnerWith();
    const tuning = await turnOn(learner);
    await setSwitch(learner, false, 0);
    expect(await tuningOf(learner)).toEqual(tuning);
  });

  it('waits for enough answers, then fits again as the history grows', async () => {
    const refitAt = testsForNextFit(TESTS_NEEDED_TO_TUNE);
    const learner = await learnerWith(wordsTested(1, TESTS_NEEDED_TO_TUNE));
    const fittedAfter = async (logs: ReviewLog[]) => {
      server.now += MINUTE;
      await upload(learner, logs);
      await settled(learner);
      return (await tuningOf(learner)).fittedAt;
    };

    expect(await turnOn(learner)).toEqual(UNTUNED);
    expect(await fittedAfter(wordsTested(0, 1))).toBe(START + MINUTE);
    expect(await fittedAfter(wordsTested(TESTS_NEEDED_TO_TUNE, refitAt - 1))).toBe(START + MINUTE);
    expect(await fittedAfter(wordsTested(refitAt - 1, refitAt))).toBe(START + 3 * MINUTE);
    await expectCardsToFollow(learner, (await tuningOf(learner)).weights);
  });

  it('says what each fit changed, against the schedule that it replaced', async () => {
    const learner = await learnerWith();
    const standard = await allCards(learner.api);
    const { change } = await turnOn(learner);
    const tuned = await allCards(learner.api);
    expect(change).toEqual(tuningChange(standard, tuned));
    expect(change!.mastered).toEqual({ before: 0, after: tuned.filter(isMastered).length });

    const oftenMissed = (word: number): Rating => (word % 3 ? HARD : AGAIN);
    await upload(learner, wordsTested(1000, 1250, oftenMissed));
    await settled(learner);
    const { intervalDays } = (await tuningOf(learner)).change!;
    expect(intervalDays.before).toBe(change!.intervalDays.after);
    expect(intervalDays.after).toBeLessThan(intervalDays.before);
  });

  describe('while a fit is under way', () => {
    const letFitsFinish = () => writeFileSync(inDataDir('go'), '');

    // The bundled worker, which holds its result back until the file `go` exists.
    beforeAll(() =>
      build({
        entryPoints: ['server/tuning/fitWorker.ts'],
        outfile: inDataDir('heldWorker.cjs'),
        bundle: true,
        platform: 'node',
        banner: {
          js: `{
            const fs = require('node:fs');
            const port = require('node:worker_threads').parentPort;
            const post = port.postMessage.bind(port);
            port.postMessage = (fit) => {
              fs.writeFileSync(__dirname + '/fitted', '');
              setInterval(() => fs.existsSync(__dirname + '/go') && post(fit), 25);
            };
          }`,
        },
      }),
    );

    let learner: Learner;
    beforeEach(async () => {
      for (const name of ['go', 'fitted']) rmSync(inDataDir(name), { force: true });
      await server.start({ fitWorkerFile: inDataDir('heldWorker.cjs') });
      learner = await learnerWith();
      await setSwitch(learner, true);
      await until(() => existsSync(inDataDir('fitted')));
    });

    /** Fits run in turn, so once another learner's is stored the held one has ended. */
    async function finishHeldFit(): Promise<void> {
      letFitsFinish();
      await turnOn(await learnerWith());
    }

    it('takes uploads, late ones too, and replays them with the new weights', async () => {
      await upload(learner, [
        aLog({ itemId: 'word-1' }),
        aLog({ itemId: 'word-2', rating: AGAIN, reviewedAt: LONG_AGO - DAY }),
        aLog({ itemId: 'unseen', rating: HARD }),
      ]);
      letFitsFinish();
      await settled(learner);
      const { weights } = await tuningOf(learner);
      expect(weights).not.toBeNull();
      await expectCardsToFollow(learner, weights);
    });

    it('fits once more if the history has meanwhile grown enough', async () => {
      await upload(learner, wordsTested(1000, 1500));
      letFitsFinish();
      await settled(learner);
      expect((await tuningOf(learner)).weights).toEqual(fitWeights(await allLogs(learner.api)));
    });

    it('drops the result if the switch is turned off', async () => {
      await setSwitch(learner, false);
      await finishHeldFit();
      expect(await tuningOf(learner)).toEqual(UNTUNED);
      await expectCardsToFollow(learner, null);
    });

    it('drops the result if the account is deleted', async () => {
      await learner.api.deleteAccount();
      await finishHeldFit();
      expect(await tablesMentioning(server.db, learner.user.id)).toEqual([]);
      expect(server.log).not.toContain('A fit failed');
    });

    it('keeps the job from other processes until its claim expires, then yields', async () => {
      expect(await claimJob(server.db, START + CLAIM_LIFE - 1)).toBeUndefined();
      expect(await claimJob(server.db, START + CLAIM_LIFE)).toMatchObject({
        userId: learner.user.id,
      });
      await finishHeldFit();
      expect(await tuningOf(learner)).toEqual(UNTUNED);
      await learner.api.deleteAccount();
    });

    it('hands the job back on shutdown, and runs it after the restart', async () => {
      await server.start();
      await settled(learner);
      expect((await tuningOf(await again(learner))).weights).not.toBeNull();
    });
  });

  it('logs a fit that fails, and tries it again once its claim has expired', async () => {
    await server.start({ fitWorkerFile: inDataDir('missing.js') });
    const learner = await learnerWith();
    await setSwitch(learner, true);
    await until(() => server.log.includes('A fit failed'));
    expect(await tuningOf(learner)).toEqual(UNTUNED);

    server.now += CLAIM_LIFE;
    await server.start();
    await settled(learner);
    expect((await tuningOf(await again(learner))).weights).not.toBeNull();
  });

  async function givenUpOn(): Promise<Learner> {
    const learner = await learnerWith();
    await setSwitch(learner, true);
    await settled(learner);
    const { weights } = await tuningOf(learner);
    // What a process leaves behind when it dies in a fit: a claim, and nothing else.
    await server.db
      .update(fitJobs)
      .set({ runAt: START + CLAIM_LIFE })
      .where(eq(fitJobs.userId, learner.user.id));
    for (let tries = 1; tries <= MAX_TRIES; tries++) {
      expect(await claimJob(server.db, START + tries * CLAIM_LIFE)).toMatchObject({ tries });
    }

    server.now += (MAX_TRIES + 1) * CLAIM_LIFE;
    await server.start();
    const returned = await again(learner);
    await until(() => server.log.includes('Gave up on a fit'));
    await upload(returned, wordsTested(1000, 1500));
    expect(await jobOf(learner)).toBeUndefined();
    expect(await tuningOf(returned)).toMatchObject({ weights, failedAt: server.now });
    return returned;
  }

  it('gives up on a fit that keeps killing its process, until the switch is set again', async () => {
    const learner = await givenUpOn();
    await setSwitch(learner, false);
    expect(await turnOn(learner)).toMatchObject({ fittedAt: server.now });
    expect(await tuningOf(learner)).not.toHaveProperty('failedAt');
  });

  it('tries a failed fit again when the switch went off and on between two syncs', async () => {
    const learner = await givenUpOn();
    const { settingsChangedAt } = await learner.api.getChanges(null);
    const syncWith = async (times: SettingTimes) => {
      const changedAt = { ...settingsChangedAt, ...times };
      const settings = { tuneToMemory: true, romajiDefault: true, updatedAt: server.now };
      await learner.api.putSettings({ ...settings, changedAt });
      await settled(learner);
      return tuningOf(learner);
    };
    expect(await syncWith({ romajiDefault: server.now })).toHaveProperty('failedAt');

    const tuning = await syncWith({ tuneToMemory: server.now });
    expect(tuning).toMatchObject({ fittedAt: server.now });
    expect(tuning).not.toHaveProperty('failedAt');
  });
});

it('tunes every learner of the command, with two processes where they share PostgreSQL', async () => {
  const storage = await createStorage(DATABASES.at(-1)!);
  const processes = Array.from({ length: hasPostgres ? 2 : 1 }, () => new ServerProcess(storage));
  try {
    await Promise.all(processes.map((server) => server.ready()));
    await processes[0]!.allowItems(ITEMS);
    const learners: Learner[] = [];
    for (const server of [...processes, ...processes]) {
      const learner = await signIn(server);
      await upload(learner, wordsTested(0, TESTS_NEEDED_TO_TUNE));
      learners.push(learner);
    }
    await Promise.all(learners.map((learner) => setSwitch(learner, true)));
    for (const learner of learners) {
      await until(async () => (await tuningOf(learner)).weights !== null);
      await expectCardsToFollow(learner, (await tuningOf(learner)).weights);
    }
  } finally {
    await Promise.all(processes.map((server) => server.stop()));
    await storage.remove();
  }
});
