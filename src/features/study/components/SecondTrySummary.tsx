import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { useWhatIsNext } from '@/features/study/hooks/useWhatIsNext';
import { strings } from '@/strings';

import { SummaryActions } from './SummaryActions';

const { secondTry, when } = strings;

interface Props {
  cards: number;
  strip: ReactNode;
  onNextRound(): void;
}

export function SecondTrySummary({ cards, strip, onNextRound }: Props) {
  const { now, nextReview, hasRound } = useWhatIsNext();
  return (
    <Screen footer={<SummaryActions onNextRound={hasRound ? onNextRound : undefined} />}>
      <Hero glyph="done" title={secondTry.known(cards)} detail={secondTry.complete} />
      {strip}
      <Copy tone="muted">{secondTry.outcome(when.due(nextReview, now))}</Copy>
    </Screen>
  );
}
