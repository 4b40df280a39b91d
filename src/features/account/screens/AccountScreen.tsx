import { Heading } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { AccountPanel } from '@/features/account/components/AccountPanel';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

/** The part of Settings that needs no subscription. */
export function AccountScreen() {
  return (
    <Screen header={<Heading title={strings.account.title} onBack={goBack} />}>
      <AccountPanel />
    </Screen>
  );
}
