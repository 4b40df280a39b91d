import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { outlooksOf, type Plan } from '@/domain/plan/plan';
import { finishWordsOf, verdictOf } from '@/features/plan/services/planWords';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

interface Props {
  plan: Plan;
  /** Offers the suggested pace also when it is below the learner's own. */
  offersSlower?: boolean;
}

/** The plan in a sentence or two, and the pace to take up. */
export function PlanVerdict({ plan, offersSlower }: Props) {
  const [, change] = useSettings();
  const verdict = verdictOf(plan);
  const pace = plan.exam?.isInReach ? outlooksOf(plan)[1]?.pace : undefined;
  const dailyNewLimit = pace && (offersSlower || pace > plan.current.pace) ? pace : undefined;
  return (
    <>
      <View aria-live="polite" className="gap-1">
        <Copy variant="strong">{finishWordsOf(plan)}</Copy>
        {verdict && (
          <Copy variant="secondary" tone="muted">
            {verdict}
          </Copy>
        )}
      </View>
      {dailyNewLimit && (
        <Button
          compact
          look="tinted"
          label={strings.plan.adopt(dailyNewLimit)}
          onPress={() => change({ dailyNewLimit })}
        />
      )}
    </>
  );
}
