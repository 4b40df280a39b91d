import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { Waiting } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useSession } from '@/features/account/hooks/useSession';

/** The return link as a route: in the web build's pop-up, or when the app was closed meanwhile. */
export function SignInReturnScreen() {
  const session = useSession();
  const { code } = useLocalSearchParams<{ code?: string }>();

  useEffect(() => {
    if (session.handOverToOpener()) return;
    session.redeem(code ?? '').then(() => {
      if (session.store.getState().phase === 'signedOut') router.replace('/welcome');
    });
  }, [session, code]);

  return (
    <Screen>
      <Waiting />
    </Screen>
  );
}
