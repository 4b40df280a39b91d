import { isSameDay } from 'date-fns/isSameDay';
import { useCallback, useState } from 'react';

import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { DrawnLater } from '@/components/DrawnLater';
import { type Figure, Figures } from '@/components/Figures';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { dueReason } from '@/domain/scheduling/explain';
import { retrievability } from '@/domain/scheduling/memoryModel';
import type { CardState } from '@/domain/scheduling/records';
import type { LearnerData } from '@/domain/study/learnerData';
import { cardOf } from '@/domain/study/schedule';
import { isTricky } from '@/domain/study/tricky';
import { SECOND } from '@/domain/time';
import { type PastAnswer, useAnswerHistory } from '@/features/items/hooks/useAnswerHistory';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

import { ForgettingCurve } from './ForgettingCurve';
import { NotYetStudied } from './NotYetStudied';
import { RatingPill } from './RatingPill';

const { memory, tricky, when } = strings;
const RECENT_ANSWERS = 5;

function PastAnswers({ answers, isWhole }: { answers: readonly PastAnswer[]; isWhole: boolean }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = answers.slice(showsAll ? 0 : -RECENT_ANSWERS).reverse();
  return (
    <Panel>
      <Copy variant="label" tone="muted">
        {memory.answers}
      </Copy>
      {shown.map(({ id, reviewedAt, responseMs, flipped, synced, rating }) => (
        <Row
          key={id}
          label={when.moment(reviewedAt)}
          detail={memory.answerDetail(responseMs / SECOND, flipped, synced)}
        >
          <RatingPill rating={rating} />
        </Row>
      ))}
      {shown.length < answers.length && (
        <Button
          compact
          look="plain"
          label={memory.showAll(answers.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      {!isWhole && (
        <Copy variant="secondary" tone="muted">
          {memory.arriving}
        </Copy>
      )}
    </Panel>
  );
}

/** The curve takes a missed card for relearnt, which nothing shows until it is known again. */
function recallFigure(card: CardState, now: number): Figure {
  if (card.state === 'relearning')
    return { glyph: 'missed', accent: 'red', label: memory.lastAnswer, value: memory.missed };
  const value = strings.common.percent(retrievability(card, now));
  return { glyph: 'accuracy', accent: 'teal', label: memory.recall, value };
}

function dueFigure({ due }: CardState, now: number): Figure {
  const look = { glyph: 'forecast', accent: 'primary' } as const;
  if (due > now)
    return { ...look, label: memory.nextReview(when.date(due)), value: when.due(due, now) };
  const since = isSameDay(due, now) ? when.clock(due) : when.date(due);
  return { ...look, label: memory.dueSince(since), value: memory.overdue };
}

/** This learner's memory of one item, and why it returns when it does. */
export function MemoryPanel({ itemId }: { itemId: string }) {
  const { card, weights, now } = useLiveView(
    useCallback(
      (data: LearnerData, now: number) => ({
        card: cardOf(data, itemId),
        weights: data.profile.tuning.weights,
        now,
      }),
      [itemId],
    ),
  );
  const answers = useAnswerHistory(itemId);

  if (card.state === 'new') {
    return (
      <Section title={memory.title}>
        <NotYetStudied itemId={itemId} />
      </Section>
    );
  }
  const reason = dueReason(card);
  // A partial history is never replayed, so the curve waits for all of it.
  const isWhole = answers?.length === card.reps;
  return (
    <Section title={memory.title}>
      <Figures figures={[recallFigure(card, now), dueFigure(card, now)]} />
      <Panel>
        {isTricky(card) && (
          <Row label={tricky.missed(card.lapses)}>
            <Pill accent="amber" label={tricky.mark} />
          </Row>
        )}
        <Copy>
          {reason.kind === 'fades'
            ? memory.fades(
                reason.days,
                strings.common.percent(retrievability(card, card.due)),
                card.due <= now,
              )
            : memory.reasons[reason.kind]}
        </Copy>
        {isWhole && <ForgettingCurve card={card} answers={answers} weights={weights} now={now} />}
      </Panel>
      {answers && (
        <DrawnLater>
          <PastAnswers answers={answers} isWhole={isWhole} />
        </DrawnLater>
      )}
    </Section>
  );
}
