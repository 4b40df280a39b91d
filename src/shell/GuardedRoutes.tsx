import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { OnceShown } from '@/components/OnceShown';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

import { AccountServices } from './AccountServices';
import { FailureScreen } from './CrashNotice';
import type { App } from './createApp';
import { useIsUnlocked } from './useIsUnlocked';

/** A guarded screen does not exist while its guard is false, so no link can reach it. */
export function GuardedRoutes({ session }: Pick<App, 'session'>) {
  const { background } = usePalette();
  const state = useStore(session.store);
  const account = state.phase === 'signedIn' ? state.account : null;
  const isUnlocked = useIsUnlocked(account);
  // Screens on their way out after a sign-out still render with the account that they had.
  const [shownAccount, setShownAccount] = useState(account);
  if (account && account !== shownAccount) setShownAccount(account);

  const isStarting = state.phase === 'starting';
  useEffect(() => {
    if (!isStarting) SplashScreen.hideAsync();
  }, [isStarting]);

  if (isStarting) return null;
  if (state.phase === 'elsewhere') {
    const { elsewhere, elsewhereDetail, useHere } = strings.welcome;
    return (
      <FailureScreen
        title={elsewhere}
        detail={elsewhereDetail}
        retryLabel={useHere}
        onRetry={() => session.resume()}
      />
    );
  }
  if (state.phase === 'unreadable') {
    const { unreadable, newerFormat, unreadableDetail } = strings.welcome;
    return (
      <FailureScreen
        title={unreadable}
        detail={state.isNewerFormat ? newerFormat : unreadableDetail}
        onRetry={() => session.resume()}
      />
    );
  }
  return (
    <AccountServices account={shownAccount ?? undefined}>
      <Stack
        screenOptions={{
          headerShown: false,
          title: strings.common.appName,
          contentStyle: { backgroundColor: background },
        }}
      >
        <Stack.Protected guard={isUnlocked}>
          <Stack.Screen name="(tabs)" />
          {/* The swipe back would fight the card's swipe to the right. */}
          <Stack.Screen name="round" options={{ gestureEnabled: false, animation: 'fade' }} />
          <Stack.Screen name="item/[id]" />
          <Stack.Screen name="bookmarks" />
          <Stack.Screen name="plan" />
        </Stack.Protected>
        <Stack.Protected guard={account !== null && !isUnlocked}>
          <Stack.Screen name="paywall" />
          <Stack.Screen name="account" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="signed-in" />
        </Stack.Protected>
      </Stack>
      <OnceShown run={session.wake} />
    </AccountServices>
  );
}
