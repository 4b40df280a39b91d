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

/** A reinstall on iOS keeps the session and nothing else, so a new device asks before it offers. */
function PaywallOnceChecked() {
  const isNewDevice = useLearner(({ profile }) => !profile.lastSyncAt);
  const check = useQuery({
    ...useMembership().entitlementQuery,
    enabled: isNewDevice,
    refetchOnMount: false,
    retryOnMount: false,
  });
  if (!isNewDevice || check.isFetched) return <PaywallScreen />;
  return (
    <Screen>
      <Waiting label={renewal.checking} />
    </Screen>
  );
}

/** A subscriber who has been away past the offline grace is not asked to subscribe again. */
export function LockedScreen() {
  const isExpected = useLearner(({ profile }) => isRenewalExpected(profile.entitlement));
  return isExpected ? <RenewalCheck /> : <PaywallOnceChecked />;
}
