import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Notice, Problem, Waiting } from '@/components/Notice';
import { type Point, PointList } from '@/components/PointList';
import { View, Pressable } from '@/components/primitives';
import { Screen } from '@/components/Screen';
import type { Plan } from '@/domain/account/entitlement';
import { LockedHeading } from '@/features/account/components/LockedHeading';
import { useMembership } from '@/features/account/hooks/useMembership';
import { useStoreActions } from '@/features/account/hooks/useStoreActions';
import { strings } from '@/strings';

const { paywall } = strings;
const POINTS: Point[] = [
  { glyph: 'browse', accent: 'primary', text: paywall.levels },
  { glyph: 'download', accent: 'teal', text: paywall.offline },
  { glyph: 'study', accent: 'amber', text: paywall.widgets },
];

function PlanOption({
  plan,
  isChosen,
  onPress,
}: {
  plan: Plan;
  isChosen: boolean;
  onPress(): void;
}) {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl border-2 p-4 active:opacity-70 ${isChosen ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      <View className="flex-1">
        <Copy variant="section">{paywall.plan[plan.period]}</Copy>
        <Copy tone="muted">{paywall.price(plan.price, plan.period)}</Copy>
      </View>
      {isChosen && <Icon glyph="done" tone="primary" size={24} />}
    </Pressable>
  );
}

export function PaywallScreen() {
  const membership = useMembership();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => membership.plans() });
  const check = useQuery({ ...membership.entitlementQuery, enabled: false });
  const [picked, setPicked] = useState<string>();
  const chosen = picked ?? plans.data?.[0]?.productId;
  const { purchase, restore, running, problem } = useStoreActions();

  return (
    <Screen
      footer={
        <>
          {problem && <Problem message={problem} />}
          <Button
            label={paywall.subscribe}
            disabled={!chosen}
            busy={running === 'purchase'}
            onPress={() => chosen && purchase(chosen)}
          />
          <Button
            look="plain"
            label={paywall.restore}
            busy={running === 'restore'}
            onPress={restore}
          />
        </>
      }
    >
      <LockedHeading title={paywall.title} />
      {check.isError && (
        <Notice glyph="offline" title={paywall.unchecked} detail={paywall.uncheckedDetail}>
          <Button look="tinted" label={strings.common.retry} onPress={() => check.refetch()} />
        </Notice>
      )}
      <PointList points={POINTS} />
      {plans.isPending && <Waiting />}
      {plans.isError && (
        <Notice glyph="offline" title={paywall.storeError}>
          <Button look="tinted" label={strings.common.retry} onPress={() => plans.refetch()} />
        </Notice>
      )}
      {plans.data && (
        <View role="radiogroup" aria-label={paywall.plans} className="gap-3">
          {plans.data.map((plan) => (
            <PlanOption
              key={plan.productId}
              plan={plan}
              isChosen={plan.productId === chosen}
              onPress={() => setPicked(plan.productId)}
            />
          ))}
        </View>
      )}
      <Copy variant="secondary" tone="muted">
        {paywall.localStore}
      </Copy>
    </Screen>
  );
}
