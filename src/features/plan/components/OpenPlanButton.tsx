import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

export function OpenPlanButton() {
  const hasDate = useLearner(({ profile }) => profile.settings.examDate !== null);
  return (
    <Button
      compact
      look="plain"
      glyph="plan"
      className="-my-2"
      label={hasDate ? strings.plan.open : strings.plan.setDate}
      onPress={() => router.navigate('/plan')}
    />
  );
}
