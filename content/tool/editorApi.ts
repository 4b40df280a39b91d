import axios, { isAxiosError } from 'axios';

import type { DeckFile } from '@/domain/content/decks';
import { deckFilesSchema } from '@/domain/content/schemas';
import { errorReplySchema } from '@/domain/sync/api';

import { Refusal } from './faults';

export interface EditorApi {
  publishedDecks: () => Promise<DeckFile[]>;
  /** The server takes all of the decks or none. */
  publish: (decks: DeckFile[], allowRemovals: boolean) => Promise<void>;
}

const ROUTE = '/api/editor/decks';
const TIMEOUT_MS = 120_000;

/** The app's server has no editor's routes without a token, but nor has anything else. */
async function explainNotFound(server: string): Promise<string> {
  const options = { baseURL: server, timeout: TIMEOUT_MS, maxRedirects: 0 };
  const health = await axios.get<{ status?: string }>('/api/health', options).catch(() => null);
  return health?.data?.status === 'ok'
    ? `Publishing is off at ${server}: the server has no EDITOR_TOKEN.`
    : `${server} is not the app's server (404). Give the address that the app uses, without /api.`;
}

async function explain(error: unknown, server: string): Promise<string> {
  if (!isAxiosError(error)) throw error;
  if (!error.response) return `No answer from ${server} (${error.code ?? error.message}).`;
  const { status, data } = error.response;
  if (status === 404) return explainNotFound(server);
  if (status === 401 || status === 403) return 'The server does not accept this EDITOR_TOKEN.';
  const message = errorReplySchema.safeParse(data).data?.message ?? error.response.statusText;
  return `The server refused (${status}): ${message}`;
}

export function connectEditorApi(server: string, token: string): EditorApi {
  const http = axios.create({
    baseURL: server,
    headers: { Authorization: `Bearer ${token}` },
    timeout: TIMEOUT_MS,
    // A redirect would turn the POST into a GET, which succeeds without publishing.
    maxRedirects: 0,
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    throw new Refusal(await explain(error, server));
  });
  return {
    async publishedDecks() {
      const { data } = deckFilesSchema.safeParse((await http.get(ROUTE)).data);
      if (!data) throw new Refusal(`${server} did not answer with decks. Is it the app's server?`);
      return data.decks;
    },
    async publish(decks, allowRemovals) {
      await http.post(ROUTE, { decks, allowRemovals });
    },
  };
}
