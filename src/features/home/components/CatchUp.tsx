import { Copy } from '@/components/Copy';
import { Meter } from '@/components/Meter';
import { View } from '@/components/primitives';
import type { DailyTarget } from '@/domain/plan/catchUp';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { dayWordsOf } from '@/features/plan/services/planWords';
import { strings } from '@/strings';

import { SuggestionPanel } from './SuggestionPanel';

const text = strings.catchUp;

export function CatchUp({ target, done, holdsFresh }: DailyTarget & { holdsFresh: boolean }) {
  const plan = usePlan();
  const isMet = done >= target;
  const lastDay = plan?.catchUp?.lastDay;
  const detail = [
    plan?.catchUp && !isMet && text.timeLeft(plan.catchUp.minutesToday),
    plan && lastDay && text.caughtUp(dayWordsOf(plan, lastDay)),
    holdsFresh && text.freshWait,
  ];
  return (
    <SuggestionPanel
      title={isMet ? text.met : text.title(target)}
      detail={detail.filter(Boolean).join(' ')}
    >
      <View className="gap-1">
        <Meter label={text.progress(done, target)} share={Math.min(1, done / target)} />
        <Copy variant="caption" tone="muted">
          {text.progress(done, target)}
        </Copy>
      </View>
    </SuggestionPanel>
  );
}
