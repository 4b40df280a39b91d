import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Entitlement } from '@/domain/account/entitlement';
import { useMembership } from '@/features/account/hooks/useMembership';
import { useSession } from '@/features/account/hooks/useSession';
import { useStoreActions } from '@/features/account/hooks/useStoreActions';
import { reportFailure } from '@/hooks/reportFailure';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

const text = strings.account;

function statusOf(entitlement: Entitlement | null): string {
  if (!entitlement?.active) return text.inactive;
  return (entitlement.renews ? text.renews : text.ends)(strings.when.date(entitlement.expiresAt));
}

interface ConfirmProps {
  title: string;
  warning: string;
  label: string;
  action(): Promise<void>;
  onClose(): void;
}

function Confirm({ title, warning, label, action, onClose }: ConfirmProps) {
  const { mutate, isPending } = useMutation({ mutationFn: action, onError: reportFailure });
  return (
    <Sheet title={title} onClose={onClose}>
      <Copy>{warning}</Copy>
      <Button look="tinted" accent="red" label={label} busy={isPending} onPress={() => mutate()} />
      <Button look="plain" label={strings.common.cancel} onPress={onClose} />
    </Sheet>
  );
}

export function AccountPanel() {
  const session = useSession();
  const membership = useMembership();
  const entitlement = useLearner(({ profile }) => profile.entitlement);
  const waiting = useLearner(({ unsynced }) => unsynced.length);
  const { restore, running, problem, hasUnlocked } = useStoreActions();
  const manage = useMutation({
    mutationFn: async () => openURL(await membership.manageLink()),
    onError: reportFailure,
  });
  const [confirming, setConfirming] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setConfirming(null);

  return (
    <Panel>
      <Row label={text.signedInAs} detail={membership.user.email} />
      <Row label={text.subscription} detail={statusOf(entitlement)}>
        {entitlement?.active && (
          <Button
            compact
            look="tinted"
            label={text.manage}
            spokenLabel={text.manageSpoken}
            busy={manage.isPending}
            onPress={() => manage.mutate()}
          />
        )}
      </Row>
      <Button look="tinted" label={text.restore} busy={running !== null} onPress={restore} />
      {problem && <Problem message={problem} />}
      {hasUnlocked && (
        <Copy role="status" variant="label" tone="green">
          {strings.paywall.restored}
        </Copy>
      )}
      <Button
        look="tinted"
        label={text.signOut}
        onPress={() =>
          waiting ? setConfirming('signOut') : session.signOut().catch(reportFailure)
        }
      />
      <Button
        look="plain"
        accent="red"
        label={text.delete}
        onPress={() => setConfirming('delete')}
      />
      {confirming === 'signOut' && (
        <Confirm
          title={text.signOut}
          warning={text.signOutWaiting(waiting)}
          label={text.signOut}
          action={() => session.signOut()}
          onClose={close}
        />
      )}
      {confirming === 'delete' && (
        <Confirm
          title={text.delete}
          warning={text.deleteWarning}
          label={text.deleteConfirm}
          action={() => session.deleteAccount()}
          onClose={close}
        />
      )}
    </Panel>
  );
}
