import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { strings } from '@/strings';

export function FailureScreen({
  title,
  detail,
  retryLabel = strings.common.retry,
  onRetry,
}: {
  title: string;
  detail: string;
  retryLabel?: string;
  onRetry(): void;
}) {
  return (
    <Screen>
      <Notice glyph="warning" title={title} detail={detail}>
        <Button label={retryLabel} onPress={onRetry} />
      </Notice>
    </Screen>
  );
}

export function CrashNotice({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title={strings.welcome.crashed}
      detail={strings.welcome.crashedDetail}
      onRetry={retry}
    />
  );
}
