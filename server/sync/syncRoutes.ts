import { z } from 'zod';

import { settingsSchema } from '@/domain/account/schemas';
import {
  bookmarkBatchSchema,
  changesPageSchema,
  historyPageSchema,
  reviewReceiptSchema,
  reviewUploadSchema,
  settingsReplySchema,
  settingsUploadSchema,
} from '@/domain/sync/api';
import { cursorSchema } from '@/domain/sync/cursor';
import { takeReviews } from '@/domain/sync/reviewIntake';
import { replyTo } from '@/domain/sync/timedSettings';

import { readAccount, writeAccount } from '../account/accountTransaction';
import type { Routes } from '../context';
import { replies } from '../http/openApi';
import { writeAndTune } from '../tuning/writeAndTune';
import { saveBookmarks } from './bookmarks';
import { changesPage, historyPage } from './pages';
import { reviewLedgerOf } from './reviewLedger';
import { saveSettings } from './settings';

const sinceSchema = z.object({ since: z.literal('').or(cursorSchema).optional() });

export const syncRoutes: Routes = async (app, { context }) => {
  const { db, now } = context;
  // These records were checked on their way in, and checking thousands again is slow.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  app.get(
    '/settings',
    { schema: { summary: 'The current settings', response: replies(settingsSchema) } },
    ({ userId }) => readAccount(db, userId, async ({ settings }) => settings),
  );

  app.put(
    '/settings',
    {
      schema: {
        summary: 'Store the named settings unless newer ones are stored; replies with all',
        body: settingsUploadSchema,
        response: replies(settingsReplySchema),
      },
    },
    async ({ userId, body }) => replyTo(body, await saveSettings(context, userId, body)),
  );

  app.put(
    '/bookmarks',
    {
      schema: {
        summary: 'Store bookmarks unless newer ones are stored; replies with the stored copies',
        body: bookmarkBatchSchema,
        response: replies(bookmarkBatchSchema),
      },
    },
    ({ userId, body }) =>
      writeAccount(db, userId, now(), async (account) => ({
        bookmarks: await saveBookmarks(account, body.bookmarks),
      })),
  );

  app.post(
    '/reviews',
    {
      schema: {
        summary: 'Append review logs, each once, and reschedule their cards',
        description: 'Logs have the shape of those in the reply. Each is judged on its own.',
        body: reviewUploadSchema,
        response: replies(reviewReceiptSchema),
      },
    },
    ({ userId, body }) =>
      writeAndTune(context, userId, (account) =>
        takeReviews(reviewLedgerOf(account), body.logs, {
          now: account.now,
          weights: account.tuning.weights,
        }),
      ),
  );

  app.get(
    '/reviews',
    {
      schema: {
        summary: 'A page of the logs stored since a cursor',
        querystring: sinceSchema,
        response: replies(historyPageSchema),
      },
    },
    ({ userId, query }) => readAccount(db, userId, (account) => historyPage(account, query.since)),
  );

  app.get(
    '/sync',
    {
      schema: {
        summary: 'Settings, tuning, and a page of the records changed since a cursor',
        querystring: sinceSchema,
        response: replies(changesPageSchema),
      },
    },
    ({ userId, query }) => readAccount(db, userId, (account) => changesPage(account, query.since)),
  );
};
