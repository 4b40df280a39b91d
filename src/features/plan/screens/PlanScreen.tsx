import { Copy } from '@/components/Copy';
import { Heading } from '@/components/Heading';
import { Waiting } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ANSWERS_FOR_HABITS, type Habits } from '@/domain/plan/habits';
import type { Plan } from '@/domain/plan/plan';
import { SECOND } from '@/domain/time';
import { ExamDatePanel } from '@/features/plan/components/ExamDatePanel';
import { PaceTable } from '@/features/plan/components/PaceTable';
import { PlanVerdict } from '@/features/plan/components/PlanVerdict';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { levelNamesOf } from '@/features/plan/services/planWords';
import { DailyLimitRow } from '@/features/settings/components/DailyLimitRow';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

const text = strings.plan;

function habitWordsOf({ areOwn, firstRatings, knownMs, missedMs }: Habits): string {
  const [missed = 0] = firstRatings;
  const habits = text.habits(1 - missed, knownMs / SECOND, missedMs / SECOND);
  return areOwn ? text.ownHabits(habits) : text.assumedHabits(ANSWERS_FOR_HABITS, habits);
}

function Details({ plan }: { plan: Plan }) {
  return (
    <>
      <Panel>
        <PlanVerdict plan={plan} offersSlower />
        <PaceTable plan={plan} />
        <DailyLimitRow />
      </Panel>
      <Section title={text.basis}>
        {[
          text.method,
          habitWordsOf(plan.habits),
          ...(plan.exam ? [text.recallMeaning(levelNamesOf(plan))] : []),
        ].map((paragraph) => (
          <Copy key={paragraph} variant="secondary" tone="muted">
            {paragraph}
          </Copy>
        ))}
      </Section>
    </>
  );
}

export function PlanScreen() {
  const plan = usePlan();
  return (
    <Screen header={<Heading title={text.title} onBack={goBack} />}>
      <ExamDatePanel />
      {plan ? <Details plan={plan} /> : <Waiting label={text.working} />}
    </Screen>
  );
}
