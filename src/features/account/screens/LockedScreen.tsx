import { useQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { Notice, Waiting } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { isRenewalExpected } from '@/domain/account/entitlement';
import { LockedHeading } from '@/features/account/components/LockedHeading';
import { useMembership } from '@/features/account/hooks/useMembership';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { PaywallScreen } from './PaywallScreen';

const { renewal, common } = strings;

function RenewalCheck() {
  const check = useQuery({ ...useMembership().entitlementQuery, enabled: false });
  return (
    <Screen>
      <LockedHeading title={renewal.title} />
      {!check.isFetched ? (
        <Waiting label={renewal.checking} />
      ) : (
        <Notice glyph="offline" title={renewal.unconfirmed} detail={renewal.unconfirmedDetail}>
          <Button
            look="tinted"
            label={common.retry}
            busy={check.isFetching}
            onPress={() => check.refetch()}
          />
        </Notice>
      )}
    </Screen>
  );
}

/** A subscriber who has been away past the offline grace is not asked to subscribe again. */
export function LockedScreen() {
  const isExpected = useLearner(({ profile }) => isRenewalExpected(profile.entitlement));
  return isExpected ? <RenewalCheck /> : <PaywallScreen />;
}
