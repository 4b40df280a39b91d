import { useCallback } from 'react';

import { Copy } from '@/components/Copy';
import { useClock } from '@/hooks/useClock';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

export function ClockNotice() {
  const clock = useClock();
  const isWrong = useLiveView(useCallback(() => clock.isDeviceWrong(), [clock]));
  return isWrong ? (
    <Copy role="status" variant="secondary" tone="amber">
      {strings.common.wrongClock}
    </Copy>
  ) : null;
}
