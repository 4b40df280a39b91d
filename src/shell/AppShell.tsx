import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastOutlet } from '@/components/Toast';
import type { AppPlatform } from '@/domain/ports/platform';
import { SessionContext } from '@/features/account/hooks/useSession';
import { SpeakerContext } from '@/features/items/hooks/useSpeech';
import { usePalette } from '@/theme/usePalette';

import { createApp } from './createApp';
import { GuardedRoutes } from './GuardedRoutes';

// It stays until there is a screen to show in its place.
SplashScreen.preventAutoHideAsync();

export function AppShell({ platform }: { platform: AppPlatform }) {
  const { background } = usePalette();
  const [{ session, queries }] = useState(() => createApp(platform));

  useEffect(() => {
    session.resume();
    return () => void session.suspend();
  }, [session]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <QueryClientProvider client={queries}>
        <SessionContext value={session}>
          <SpeakerContext value={platform.speaker}>
            <StatusBar style="auto" />
            <GuardedRoutes session={session} />
            <ToastOutlet />
          </SpeakerContext>
        </SessionContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
