import { showToast } from '@/components/Toast';
import { BackendError, failedAs } from '@/domain/ports/backend';
import { strings } from '@/strings';

export function explainFailure(error: unknown): string {
  if (failedAs(error, 'unreachable')) return strings.common.unreachable;
  return error instanceof BackendError ? error.message : strings.common.saveFailed;
}

/** For the `catch` of an action that the learner asked for. */
export function reportFailure(error: unknown): void {
  showToast(explainFailure(error));
}
