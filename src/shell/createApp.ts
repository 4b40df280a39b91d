import { QueryClient } from '@tanstack/react-query';

import type { AppPlatform } from '@/domain/ports/platform';
import { AppSession } from '@/features/account/services/appSession';

import { Account } from './account';

export interface App {
  session: AppSession<Account>;
  queries: QueryClient;
}

// Most reads are local, so none may wait for a network. The sync has a backoff of its own.
const atOnce = { networkMode: 'always', retry: false } as const;

export function createApp(platform: AppPlatform): App {
  const queries = new QueryClient({ defaultOptions: { queries: atOnce, mutations: atOnce } });
  const session = new AppSession(platform, (user, api) =>
    Account.open(platform, queries, user, api),
  );
  return { session, queries };
}
