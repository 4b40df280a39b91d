import { Button } from '@/components/Button';
import { useStartRound } from '@/features/home/hooks/useStartRound';
import { suggestionFor } from '@/features/home/services/suggestion';
import { SittingChoice } from '@/features/plan/components/SittingChoice';
import { useSettingsEditor } from '@/features/settings/hooks/useSettings';
import { reportFailure } from '@/hooks/reportFailure';
import { useLiveView } from '@/hooks/useLiveView';
import { strings } from '@/strings';

import { CatchUp } from './CatchUp';
import { StartingPoint } from './StartingPoint';
import { SuggestionPanel } from './SuggestionPanel';

const { home, check, plan, common, when } = strings;

export function HomeSuggestion({ holdsFresh }: { holdsFresh: boolean }) {
  const suggestion = useLiveView(suggestionFor);
  const settings = useSettingsEditor();
  const start = useStartRound();

  switch (suggestion?.kind) {
    case 'startingPoint':
      return <StartingPoint />;
    case 'catchUp':
      return <CatchUp {...suggestion} holdsFresh={holdsFresh} />;
    case 'examPassed':
      return (
        <SuggestionPanel
          title={plan.passed(when.isoDate(suggestion.examDate))}
          detail={plan.passedDetail}
        >
          <SittingChoice />
        </SuggestionPanel>
      );
    case 'check':
      return (
        <SuggestionPanel
          title={check.offer(common.level(suggestion.level))}
          detail={check.offerDetail(suggestion.known, suggestion.met)}
          onDismiss={() => settings.markSeen(`check ${suggestion.level}`)}
        >
          <Button
            compact
            look="tinted"
            label={check.begin}
            onPress={() => start(suggestion.level)}
          />
        </SuggestionPanel>
      );
    case 'offerTuning':
      return (
        <SuggestionPanel
          title={home.tuneOffer}
          detail={home.tuneOfferDetail}
          onDismiss={() => settings.markSeen('tuning')}
        >
          <Button
            compact
            look="tinted"
            label={strings.settings.tune}
            onPress={() =>
              settings
                .change(() => ({ tuneToMemory: true }))
                .then(() => settings.markSeen('tuning'))
                .catch(reportFailure)
            }
          />
        </SuggestionPanel>
      );
    case 'tuning':
      return <SuggestionPanel title={home.tuning} detail={home.tuningDetail} />;
    case 'tuned':
      return (
        <SuggestionPanel
          title={home.tuned}
          detail={strings.settings.tuningChange(suggestion.change)}
          onDismiss={() => settings.remember({ seenFitAt: suggestion.fittedAt })}
        />
      );
  }
}
