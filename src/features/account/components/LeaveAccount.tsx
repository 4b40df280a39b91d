import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { failedAs } from '@/domain/ports/backend';
import { useSession } from '@/features/account/hooks/useSession';
import { explainFailure, reportFailure } from '@/hooks/reportFailure';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { Confirm } from './Confirm';

const text = strings.account;

/** Asks first only when signing out would cost something. */
export function SignOut() {
  const session = useSession();
  const waiting = useLearner(({ unsynced }) => unsynced.length);
  const attempt = useMutation({
    mutationFn: async () => {
      const warnings = [
        !(await session.canReachServer()) && text.signOutOffline,
        waiting && text.signOutWaiting(waiting),
      ].filter(Boolean);
      if (!warnings.length) await session.signOut();
      return warnings.join(' ');
    },
    onError: reportFailure,
  });
  return (
    <>
      <Button
        look="tinted"
        label={text.signOut}
        busy={attempt.isPending}
        onPress={() => attempt.mutate()}
      />
      {attempt.data ? (
        <Confirm
          title={text.signOut}
          warning={attempt.data}
          label={text.signOut}
          action={() => session.signOut()}
          explainFailure={explainFailure}
          onClose={attempt.reset}
        />
      ) : null}
    </>
  );
}

export function DeleteAccount() {
  const session = useSession();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button look="plain" accent="red" label={text.delete} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Confirm
          title={text.delete}
          warning={text.deleteWarning}
          label={text.deleteConfirm}
          action={() => session.deleteAccount()}
          explainFailure={(error) =>
            failedAs(error, 'unreachable') ? text.deleteUnconfirmed : explainFailure(error)
          }
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
