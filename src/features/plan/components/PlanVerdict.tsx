import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import type { Plan } from '@/domain/plan/plan';
import { finishWordsOf, neededPaceOf, verdictOf } from '@/features/plan/services/planWords';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

/** The plan in a sentence or two, with the pace to take up if the learner's own is too slow. */
export function PlanVerdict({ plan }: { plan: Plan }) {
  const [, change] = useSettings();
  const verdict = verdictOf(plan);
  const dailyNewLimit = neededPaceOf(plan);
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
