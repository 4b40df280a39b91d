import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { once } from '@/domain/memoize';
import {
  type AccountApi,
  type Backend,
  BackendError,
  type BackendFailure,
} from '@/domain/ports/backend';
import {
  adoptionReplySchema,
  bookmarkReceiptSchema,
  changesPageSchema,
  deckItemIdsReplySchema,
  deckListReplySchema,
  deletionReplySchema,
  entitlementReplySchema,
  errorReplySchema,
  historyPageSchema,
  manageLinkReplySchema,
  missingLogsSchema,
  reviewReceiptSchema,
  sessionReplySchema,
  settingsReplySchema,
  timeReplySchema,
} from '@/domain/sync/api';
import { SECOND } from '@/domain/time';
import { parseJson } from '@/infrastructure/parseJson';

import { downloadText } from './downloadText';

const CALL_TIMEOUT = 15 * SECOND;
/** For uploads and pages of records, which a weak signal takes a while to carry. */
const TRANSFER_TIMEOUT = 120 * SECOND;

interface Client {
  /** Made at the first call, so that start-up loads no HTTP code. */
  instance(): AxiosInstance;
  onUnauthorized?(): void;
}

function failureOf(status: number): BackendFailure {
  if (status === 401) return 'unauthorized';
  if (status === 412) return 'restored';
  return status >= 500 || status === 408 || status === 429 ? 'unreachable' : 'refused';
}

async function send(http: Client, request: AxiosRequestConfig): Promise<string> {
  const { status, data } = await http
    .instance()
    .request<string>(request)
    .catch((error: Error) => {
      throw new BackendError('unreachable', error.message);
    });
  if (status >= 200 && status < 300) return data;

  // Only the backend's own word counts as a refusal: a proxy's 401 must not sign the learner out.
  const reply = errorReplySchema.safeParse(parseJson(data)).data;
  if (!reply) throw new BackendError('unreachable', `Unexpected reply (${status})`);
  if (status === 401) http.onUnauthorized?.();
  throw new BackendError(failureOf(status), reply.message, true);
}

async function ask<Reply>(
  http: Client,
  schema: z.ZodType<Reply>,
  request: AxiosRequestConfig,
): Promise<Reply> {
  const reply = schema.safeParse(parseJson(await send(http, request)));
  // Most likely a Wi-Fi network's login page, so it is worth another try.
  if (!reply.success) throw new BackendError('unreachable', 'Unexpected reply');
  return reply.data;
}

function accountApi(http: Client): AccountApi {
  const remove = async (url: string): Promise<void> => {
    const body = await send(http, { method: 'DELETE', url });
    if (body) throw new BackendError('unreachable', 'Unexpected reply');
  };
  const entitlement = async (request: AxiosRequestConfig) =>
    (await ask(http, entitlementReplySchema, request)).entitlement;
  const transfer = <Reply>(schema: z.ZodType<Reply>, request: AxiosRequestConfig) =>
    ask(http, schema, { ...request, timeout: TRANSFER_TIMEOUT });

  return {
    signOut: () => remove('/auth/session'),
    deleteAccount: () => remove('/account'),
    async adoptAccount(formerId) {
      const request = { method: 'POST', url: '/account/adoptions', data: { formerId } };
      return (await ask(http, adoptionReplySchema, request)).adopted;
    },
    getTime: async () => (await ask(http, timeReplySchema, { url: '/time' })).now,
    getEntitlement: () => entitlement({ url: '/entitlement' }),
    recordPurchase: (productId) =>
      entitlement({ method: 'POST', url: '/billing/purchase', data: { productId } }),
    async createManageLink() {
      const request = { method: 'POST', url: '/billing/manage-link', data: {} };
      return (await ask(http, manageLinkReplySchema, request)).url;
    },
    listDecks: async () => (await ask(http, deckListReplySchema, { url: '/decks' })).decks,
    async getDeckItemIds({ id, version }) {
      const request = { url: `/decks/${id}/item-ids`, params: { version } };
      return (await ask(http, deckItemIdsReplySchema, request)).itemIds;
    },
    async getDeckFile({ id, version, sizeBytes }, onProgress) {
      const text = await downloadText(
        (settings) => send(http, { url: `/decks/${id}/file`, params: { version }, ...settings }),
        // The reply's own length is of the compressed file.
        (bytes) => onProgress(Math.min(bytes / sizeBytes, 1)),
      );
      onProgress(1);
      return text;
    },
    putSettings: (data) =>
      ask(http, settingsReplySchema, { method: 'PUT', url: '/settings', data }),
    putBookmarks: (bookmarks, mark) =>
      transfer(bookmarkReceiptSchema, {
        method: 'PUT',
        url: '/bookmarks',
        params: { mark },
        data: { bookmarks },
      }),
    uploadReviews: (logs, mark) =>
      transfer(reviewReceiptSchema, {
        method: 'POST',
        url: '/reviews',
        params: { mark },
        data: { logs },
      }),
    findMissingLogs: (ids, mark) =>
      transfer(missingLogsSchema, {
        method: 'POST',
        url: '/reviews/missing',
        params: { mark },
        data: { ids },
      }),
    getChanges: (since, mark) =>
      transfer(changesPageSchema, { url: '/sync', params: { since, mark } }),
    getHistory: (since, mark) =>
      transfer(historyPageSchema, { url: '/reviews', params: { since, mark } }),
  };
}

export function createHttpBackend(origin: string): Backend {
  const instanceWith = (headers: Record<string, string>): Client['instance'] =>
    once(() =>
      axios.create({
        baseURL: `${origin.replace(/\/+$/, '')}/api`,
        headers,
        timeout: CALL_TIMEOUT,
        responseType: 'text',
        validateStatus: null,
      }),
    );
  const signedOut = { instance: instanceWith({}) };
  return {
    async wasDeleted(userId) {
      const request = { method: 'POST', url: '/auth/deletion-check', data: { userId } };
      return (await ask(signedOut, deletionReplySchema, request)).deleted;
    },
    createSession: (data) =>
      ask(signedOut, sessionReplySchema, {
        method: 'POST',
        url: '/auth/session',
        data,
      }),
    as: (token, onUnauthorized) =>
      accountApi({ instance: instanceWith({ Authorization: `Bearer ${token}` }), onUnauthorized }),
  };
}
