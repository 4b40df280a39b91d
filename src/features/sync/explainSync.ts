import { groupBy } from '@/domain/collections';
import { causeOf } from '@/domain/ports/failures';
import type { StepFailure } from '@/features/sync/services/syncPass';
import { explainFailure } from '@/hooks/reportFailure';
import { strings } from '@/strings';

const { sync: text } = strings;

/** One message for each cause, with the steps that it stopped. */
export function explainFailed(failed: StepFailure[]): string[] {
  return [...groupBy(failed, ({ error }) => explainFailure(error))].map(([cause, stopped]) =>
    causeOf(stopped[0]!.error) === 'connection'
      ? text.noConnection
      : text.failed([...new Set(stopped.map(({ step }) => text.steps[step]))], cause),
  );
}
