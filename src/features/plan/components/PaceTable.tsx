import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { finalRecall, type Outlook } from '@/domain/plan/outlook';
import { outlooksOf, type Plan, startOfPlanDay } from '@/domain/plan/plan';
import { strings } from '@/strings';

const { plan: text, common, when } = strings;

type Line = [label: string, valueOf: (outlook: Outlook) => string];

function linesOf(plan: Plan): Line[] {
  const lastCard = ({ finishDay }: Outlook): string =>
    finishDay === null ? text.none : when.date(startOfPlanDay(plan, finishDay));
  const lines: Line[] = [
    [text.lastCard, lastCard],
    [text.minutesNow, ({ minutes }) => text.minutes(minutes.now)],
    [text.minutesAtPeak, ({ minutes }) => text.minutes(minutes.peak)],
  ];
  if (plan.exam) lines.push([text.recall, (outlook) => common.percent(finalRecall(outlook))]);
  return lines;
}

/** What the learner's pace leads to, beside the suggested one. */
export function PaceTable({ plan }: { plan: Plan }) {
  const outlooks = outlooksOf(plan);
  const heads = [text.yours, plan.exam?.isInReach ? text.suggested : text.highest];
  return (
    <View>
      <View className="flex-row gap-2 pb-2">
        <View className="flex-1" />
        {outlooks.map(({ pace }, column) => (
          <View key={pace} className="flex-1 items-end">
            <Copy variant="caption" tone="muted">
              {heads[column]}
            </Copy>
            <Copy variant="label" tone={column ? 'teal' : 'primary'} className="text-right">
              {text.aDay(pace)}
            </Copy>
          </View>
        ))}
      </View>
      {linesOf(plan).map(([label, valueOf]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}. ${outlooks.map((one) => `${text.aDay(one.pace)}: ${valueOf(one)}`).join('. ')}`}
          className="flex-row items-center gap-2 border-t border-border py-2"
        >
          <Copy variant="secondary" tone="muted" className="flex-1">
            {label}
          </Copy>
          {outlooks.map((outlook) => (
            <Copy key={outlook.pace} variant="label" className="flex-1 text-right">
              {valueOf(outlook)}
            </Copy>
          ))}
        </View>
      ))}
    </View>
  );
}
