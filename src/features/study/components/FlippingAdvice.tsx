import { useEffect, useState } from 'react';

import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { flipsWhatIsKnown } from '@/domain/round/flipping';
import type { RoundAnswer } from '@/domain/round/round';
import { useSettingsEditor } from '@/features/settings/hooks/useSettings';
import { useLearnerReader } from '@/hooks/useLearner';
import { strings } from '@/strings';

/** Says once what flipping a known card costs. Tuned weights have already allowed for it. */
export function FlippingAdvice({ answers }: { answers: readonly RoundAnswer[] }) {
  const { seenHints, tuning } = useLearnerReader().data.profile;
  const settings = useSettingsEditor();
  const [isShown] = useState(
    () => !seenHints.includes('flipping') && !tuning.weights && flipsWhatIsKnown(answers),
  );
  useEffect(() => {
    // If this is not stored, the advice merely shows once more.
    if (isShown) settings.markSeen('flipping').catch(() => undefined);
  }, [settings, isShown]);

  const { title, detail } = strings.flipping;
  return (
    isShown && (
      <Panel>
        <Row label={title} detail={detail} />
      </Panel>
    )
  );
}
