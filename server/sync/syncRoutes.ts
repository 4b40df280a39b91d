import { z } from 'zod';

import { settingsSchema } from '@/domain/account/schemas';
import {
  bookmarkBatchSchema,
  bookmarkReceiptSchema,
  changesPageSchema,
  historyPageSchema,
  logCheckSchema,
  missingLogsSchema,
  reviewReceiptSchema,
  reviewUploadSchema,
  settingsReplySchema,
  settingsUploadSchema,
} from '@/domain/sync/api';
import { cursorSchema } from '@/domain/sync/cursor';
import { replyTo } from '@/domain/sync/timedSettings';

import { type Account, readAccount } from '../account/accountTransaction';
import type { Routes } from '../context';
import { replies } from '../http/openApi';
import { requireKnownMark } from './marks';
import { changesPage, historyPage, missingLogs } from './pages';
import { saveSettings } from './settings';
import { saveBookmarks, saveReviews } from './uploads';

const markSchema = z.object({ mark: z.string().optional() });
const sinceSchema = markSchema.extend({ since: z.literal('').or(cursorSchema).optional() });

export const syncRoutes: Routes = async (app, { context }) => {
  const { db } = context;
  const read = <Reply>(
    { userId, query }: { userId: string; query: { mark?: string } },
    work: (account: Account) => Promise<Reply>,
  ): Promise<Reply> =>
    readAccount(db, userId, async (account) => {
      await requireKnownMark(account, query.mark);
      return work(account);
    });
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
        querystring: markSchema,
        body: bookmarkBatchSchema,
        response: replies(bookmarkReceiptSchema),
      },
    },
    ({ userId, query, body }) => saveBookmarks(context, userId, body.bookmarks, query.mark),
  );

  app.post(
    '/reviews',
    {
      schema: {
        summary: 'Append review logs, each once, and reschedule their cards',
        description: 'Logs have the shape of those in the reply. Each is judged on its own.',
        querystring: markSchema,
        body: reviewUploadSchema,
        response: replies(reviewReceiptSchema),
      },
    },
    ({ userId, query, body }) => saveReviews(context, userId, body.logs, query.mark),
  );

  app.post(
    '/reviews/missing',
    {
      schema: {
        summary: 'Which of these log ids the account lacks',
        querystring: markSchema,
        body: logCheckSchema,
        response: replies(missingLogsSchema),
      },
    },
    (request) => read(request, (account) => missingLogs(account, request.body.ids)),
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
    (request) => read(request, (account) => historyPage(account, request.query.since)),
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
    (request) => read(request, (account) => changesPage(account, request.query.since)),
  );
};
