import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { strings } from '@/strings';

import { OpenPlanButton } from './OpenPlanButton';
import { PlanVerdict } from './PlanVerdict';

export function PlanPanel() {
  const plan = usePlan();
  return (
    <Panel>
      {plan ? (
        <PlanVerdict plan={plan} />
      ) : (
        <Copy tone="muted" className="min-h-12">
          {strings.plan.working}
        </Copy>
      )}
      <OpenPlanButton />
    </Panel>
  );
}
