import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { Section } from '@/components/Section';
import type { Item } from '@/domain/content/items';
import { needsSecondTry, type RoundResult } from '@/domain/round/result';
import type { RoundAnswer } from '@/domain/round/round';
import { ItemRow } from '@/features/items/components/ItemRow';
import { RATING_ACCENT } from '@/features/items/components/RatingPill';
import { strings } from '@/strings';
import { TINT_CLASS } from '@/theme/classes';
import type { Accent } from '@/theme/palettes';

const { summary, when, common } = strings;

interface Outcome {
  label: string;
  accent: Accent;
}

const JUST_MET: Outcome = { label: summary.justMet, accent: 'primary' };
const KNOWN_ALREADY: Outcome = { label: summary.knownAlready, accent: 'green' };
const rated = (rating: RoundAnswer['log']['rating']): Outcome => ({
  label: common.ratings[rating],
  accent: RATING_ACCENT[rating],
});

interface Shared {
  items: ReadonlyMap<string, Item>;
  now: number;
}

interface ListProps extends Shared {
  title: string;
  tallies: (Outcome & { count: number })[];
  answers: readonly RoundAnswer[];
  outcomeOf(answer: RoundAnswer): Outcome;
}

function AnswerList({ title, tallies, answers, outcomeOf, items, now }: ListProps) {
  if (!answers.length) return null;
  return (
    <Section title={title}>
      <View className="flex-row flex-wrap gap-2">
        {tallies.map(({ label, accent, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${count}`}
            className={`grow basis-[40%] flex-row justify-between gap-2 rounded-xl px-4 py-3 ${TINT_CLASS[accent]}`}
          >
            <Copy variant="strong" tone={accent} className="shrink">
              {label}
            </Copy>
            <Copy variant="strong" tone={accent}>
              {count}
            </Copy>
          </View>
        ))}
      </View>
      <View>
        {answers.map((answer) => (
          <View key={answer.log.id} className="border-t border-border">
            <ItemRow item={items.get(answer.log.itemId) as Item}>
              <View className="items-end">
                <Copy variant="label" tone={outcomeOf(answer).accent}>
                  {outcomeOf(answer).label}
                </Copy>
                <Copy variant="secondary" tone="muted">
                  {strings.round.due(when.due(answer.card.due, now))}
                </Copy>
              </View>
            </ItemRow>
          </View>
        ))}
      </View>
    </Section>
  );
}

/** Reviews are rated. A new card was either known already, or has now been met. */
export function AnswerLists({ result, ...shared }: Shared & { result: RoundResult }) {
  const { reviews, ratings, met, knownAlready } = result;
  const justMet = met.length - knownAlready;
  return (
    <>
      <AnswerList
        {...shared}
        title={summary.reviews}
        tallies={ratings.map(({ rating, count }) => ({ ...rated(rating), count }))}
        answers={reviews}
        outcomeOf={({ log }) => rated(log.rating)}
      />
      <AnswerList
        {...shared}
        title={summary.met}
        tallies={[
          { ...JUST_MET, count: justMet },
          { ...KNOWN_ALREADY, count: knownAlready },
        ]}
        answers={met}
        outcomeOf={(answer) => (needsSecondTry(answer) ? JUST_MET : KNOWN_ALREADY)}
      />
    </>
  );
}
