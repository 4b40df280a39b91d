import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import type { Level } from '@/domain/content/levels';
import type { RoundAnswer } from '@/domain/round/round';
import { isLogged, pickCheck } from '@/domain/study/check';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { SummaryActions } from './SummaryActions';

const { check, common } = strings;

interface Props {
  level: Level;
  answers: readonly RoundAnswer[];
  strip: ReactNode;
  onNextRound(): void;
}

export function CheckSummary({ level, answers, strip, onNextRound }: Props) {
  const known = answers.filter(({ log }) => isLogged(log)).length;
  const lastAsked = answers.at(-1)?.log.itemId;
  const hasMore = useLearner((data) => pickCheck(data, level, lastAsked).length > 0);
  const name = common.level(level);
  return (
    <Screen dense footer={<SummaryActions onNextRound={hasMore ? onNextRound : undefined} />}>
      <Hero
        glyph="done"
        title={check.known(known, answers.length)}
        detail={hasMore ? check.underWay(name) : check.finished(name)}
      />
      <Copy variant="secondary" tone="muted">
        {check.outcome(known, answers.length - known)}
      </Copy>
      {strip}
    </Screen>
  );
}
