import { showToast } from '@/components/Toast';
import { causeOf } from '@/domain/ports/failures';
import { strings } from '@/strings';

export function explainFailure(error: unknown): string {
  const { unreachable, saveFailed, fault } = strings.common;
  const message = error instanceof Error ? error.message : String(error);
  const explanations = {
    connection: unreachable,
    server: message,
    storage: saveFailed,
    fault: fault(message),
  };
  return explanations[causeOf(error)];
}

/** For the `catch` of an action that the learner asked for. */
export function reportFailure(error: unknown): void {
  showToast(explainFailure(error));
}
