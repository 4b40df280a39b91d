import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { strings } from '@/strings';

import { OpenPlanButton } from './OpenPlanButton';
import { RecallChart } from './RecallChart';

const text = strings.plan;

export function ExamOutlook() {
  const plan = usePlan();
  return (
    <Section title={text.examDay}>
      <Panel>
        {plan?.exam && plan.activeLevels.length ? (
          <RecallChart plan={plan} />
        ) : (
          <Copy variant="secondary" tone="muted">
            {plan ? (plan.exam ? text.noLevels : text.recallNeedsDate) : text.working}
          </Copy>
        )}
        <OpenPlanButton />
      </Panel>
    </Section>
  );
}
