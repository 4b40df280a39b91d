import type { AccountApi } from '@/domain/ports/backend';
import type { CardState, ReviewLog } from '@/domain/scheduling/records';
import { MAX_BATCH } from '@/domain/sync/api';

interface CallOptions {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the API without the app's client, for tests of statuses, headers and bad input. */
export async function call(
  { url }: { url: string },
  route: string,
  { token, body, headers }: CallOptions = {},
) {
  const [method, path] = route.split(' ');
  const reply = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await reply.text();
  return { status: reply.status, headers: reply.headers, body: text && JSON.parse(text) };
}

/** Presses the manage page's button. */
export const cancelAt = (link: string) =>
  fetch(link, { method: 'POST', body: new URLSearchParams() });

export async function upload({ api }: { api: AccountApi }, logs: ReviewLog[]): Promise<void> {
  for (let start = 0; start < logs.length; start += MAX_BATCH) {
    await api.uploadReviews(logs.slice(start, start + MAX_BATCH));
  }
}

export async function pagesOf<Page extends { cursor: string; more: boolean }>(
  read: (since: string | null) => Promise<Page>,
  since: string | null = null,
): Promise<Page[]> {
  const page = await read(since);
  return page.more ? [page, ...(await pagesOf(read, page.cursor))] : [page];
}

export async function allLogs(api: AccountApi): Promise<ReviewLog[]> {
  return (await pagesOf(api.getHistory)).flatMap(({ logs }) => logs);
}

export async function allCards(api: AccountApi): Promise<CardState[]> {
  return (await pagesOf(api.getChanges)).flatMap(({ cards }) => cards);
}

export const sortedIds = (logs: ReviewLog[]): string[] => logs.map(({ id }) => id).sort();
