import { showToast } from '@/components/Toast';
import { BackendError } from '@/domain/ports/backend';
import { strings } from '@/strings';

/** For the `catch` of an action that the learner asked for. */
export function reportFailure(error: unknown): void {
  showToast(error instanceof BackendError ? strings.common.unreachable : strings.common.saveFailed);
}
