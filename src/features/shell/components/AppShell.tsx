import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIconFont } from '@/components/Icon';
import { ToastOutlet } from '@/components/Toast';
import type { AppPlatform } from '@/domain/ports/platform';
import { AppSession } from '@/features/account/services/appSession';
import { SessionContext } from '@/features/shell/hooks/useSession';
import { usePalette } from '@/theme/usePalette';

import { GuardedRoutes } from './GuardedRoutes';

// It stays until there is a screen to show in its place.
SplashScreen.preventAutoHideAsync();

// Most reads are local, so none may wait for a network.
const local = { networkMode: 'always', retry: false } as const;
// One element, so that the routes are not drawn again when the font arrives.
const routes = <GuardedRoutes />;

export function AppShell({ platform }: { platform: AppPlatform }) {
  const { background } = usePalette();
  const canDrawIcons = useIconFont();
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: local, mutations: local } }),
  );
  const [session] = useState(() => new AppSession(platform));

  useEffect(() => {
    session.resume();
    return () => void session.suspend();
  }, [session]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <QueryClientProvider client={queries}>
        <SessionContext value={session}>
          <StatusBar style="auto" />
          {canDrawIcons && routes}
          <ToastOutlet />
        </SessionContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
