import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { strings } from '@/strings';

/** Leads to the account, the one part of Settings that needs no subscription. */
export function LockedHeading({ title }: { title: string }) {
  return (
    <Heading title={title}>
      <Button
        compact
        look="tinted"
        label={strings.account.title}
        onPress={() => router.push('/account')}
      />
    </Heading>
  );
}
