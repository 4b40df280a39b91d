import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { replay } from '@/domain/scheduling';
import { RATINGS } from '@/domain/scheduling/records';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { cardStates, fitJobs, users } from '../database/schema';
import { aLog, START } from './support/fixtures';
import { allCards, upload } from './support/requests';
import { signIn } from './support/signInFlow';
import { DATABASES } from './support/storage';
import { useServer } from './support/testServer';

const dataChanges = readFileSync('server/database/migrations/0003_checks_and_nights.sql', 'utf8')
  .split('--> statement-breakpoint')
  .filter((statement) => !statement.includes('ALTER TABLE'));

describe.each(DATABASES)('upgrading what 1.0.1 stored on %s', (kind) => {
  const server = useServer(kind);
  async function upgrade() {
    for (const statement of dataChanges) await server.db.execute(sql.raw(statement));
  }

  it('moves the cards answered at night to midnight, and sends devices just those', async () => {
    const midnight = START - (START % DAY) - 3 * DAY;
    const logs = [-480, 0, 345].flatMap((utcOffsetMin) =>
      [0, 30 * MINUTE, 4 * HOUR - 1, 4 * HOUR, DAY - 1].flatMap((sinceMidnight) =>
        RATINGS.map((rating) => ({
          sinceMidnight,
          log: aLog({
            itemId: `word-${utcOffsetMin}-${sinceMidnight}-${rating}`,
            reviewedAt: midnight + sinceMidnight - utcOffsetMin * MINUTE,
            utcOffsetMin,
            rating,
          }),
        })),
      ),
    );
    const atNight = logs
      .filter(({ sinceMidnight, log }) => sinceMidnight < 4 * HOUR && log.rating > 1)
      .map(({ log }) => replay([log]));
    await server.allowItems(logs.map(({ log }) => log.itemId));
    const learner = await signIn(server);
    await upload(
      learner,
      logs.map(({ log }) => log),
    );
    await server.db
      .update(cardStates)
      .set({ due: sql`due + ${4 * HOUR}` })
      .where(sql`item_id in ${atNight.map(({ itemId }) => itemId)}`);
    const { cursor } = await learner.api.getChanges(null);

    await upgrade();
    const changes = await learner.api.getChanges(cursor);
    expect(new Set(changes.cards)).toEqual(new Set(atNight));
    expect(new Set(await allCards(learner.api))).toEqual(
      new Set(logs.map(({ log }) => replay([log]))),
    );
    expect((await learner.api.getChanges(changes.cursor)).cards).toEqual([]);
  });

  it('queues a fit for the accounts that have had one', async () => {
    const [fitted, waiting] = [await signIn(server), await signIn(server)];
    await server.db
      .insert(fitJobs)
      .values([fitted, waiting].map(({ user }) => ({ userId: user.id, testsNeeded: 1200 })));
    await server.db
      .update(users)
      .set({ tuning: { weights: null, fittedAt: START } })
      .where(sql`id = ${fitted.user.id}`);
    await upgrade();
    const queued = await server.db
      .select()
      .from(fitJobs)
      .where(sql`run_at is not null`);
    expect(queued).toMatchObject([{ userId: fitted.user.id }]);
  });
});
