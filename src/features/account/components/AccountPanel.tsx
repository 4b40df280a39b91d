import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Problem } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { standingAt, unlockedUntil } from '@/domain/account/entitlement';
import type { LearnerData } from '@/domain/study/learnerData';
import { useMembership } from '@/features/account/hooks/useMembership';
import { useStoreActions } from '@/features/account/hooks/useStoreActions';
import { reportFailure } from '@/hooks/reportFailure';
import { useLearner } from '@/hooks/useLearner';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

import { DeleteAccount, SignOut } from './LeaveAccount';

const text = strings.account;

function statusOf({ profile: { entitlement } }: LearnerData, now: number): string {
  const { date } = strings.when;
  const standing = text.standings[standingAt(entitlement, now)];
  return standing(date(entitlement?.expiresAt ?? now), date(unlockedUntil(entitlement)));
}

export function AccountPanel() {
  const membership = useMembership();
  const entitlement = useLearner(({ profile }) => profile.entitlement);
  const status = useLiveView(statusOf);
  const { restore, running, problem, hasUnlocked } = useStoreActions();
  const manage = useMutation({
    mutationFn: async () => openURL(await membership.manageLink()),
    onError: reportFailure,
  });

  return (
    <Panel>
      <Row label={text.signedInAs} detail={membership.user.email} />
      <Row label={text.subscription} detail={status}>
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
      <SignOut />
      <DeleteAccount />
    </Panel>
  );
}
