import { useIsFocused } from 'expo-router';
import { memo, useDeferredValue } from 'react';

import { Heading } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { ExamOutlook } from '@/features/plan/components/ExamOutlook';
import { Mastery } from '@/features/progress/components/Mastery';
import { Report, reportAt } from '@/features/progress/components/Report';
import { TrickyCards } from '@/features/study/components/TrickyCards';
import { AwaitingSchedule } from '@/features/sync/components/AwaitingSchedule';
import { useHasBeenInFront } from '@/hooks/useHasBeenInFront';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

const Details = memo(function Details() {
  return (
    <>
      <Mastery />
      <ExamOutlook />
      <TrickyCards />
    </>
  );
});

function Sections() {
  const report = useLiveView(reportAt);
  const hasBeenInFront = useHasBeenInFront();
  if (!report) return <AwaitingSchedule />;
  return (
    <>
      <Report {...report} />
      {hasBeenInFront && <Details />}
    </>
  );
}

/** When it is only drawn ahead, it gives way to taps. */
function Body() {
  return useDeferredValue(true, useIsFocused()) ? <Sections /> : null;
}

export function ProgressScreen() {
  return (
    <Screen inTabs>
      <Heading title={strings.progress.title} />
      <Body />
    </Screen>
  );
}
