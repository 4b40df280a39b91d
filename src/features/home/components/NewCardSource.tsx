import { Button } from '@/components/Button';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { type Level, LEVELS } from '@/domain/content/levels';
import { usePlan } from '@/features/plan/hooks/usePlan';
import { dayWordsOf } from '@/features/plan/services/planWords';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

const { home, common } = strings;

/** With several levels on: which one new cards come from, and the way to a later one. */
export function NewCardSource() {
  const plan = usePlan();
  const [, change] = useSettings();
  const [first, ...later] = plan?.levels ?? [];
  if (!plan?.current.pace || !first || plan.activeLevels.length < 2) return null;

  const besideKana =
    first.level === 'KANA' && later[0] && later[0].ahead <= 1 ? later[0] : undefined;
  const next = later.find((one) => one !== besideKana);
  const sentences = [
    besideKana ? home.sourceWithKana(besideKana.level) : home.source(common.level(first.level)),
    next && home.begins(next.level, dayWordsOf(plan, next.firstDay!)),
    later.length && home.skipDetail,
  ];
  const skipTo = (level: Level): void =>
    change(({ activeLevels }) => ({
      activeLevels: LEVELS.slice(LEVELS.indexOf(level)).filter((one) => activeLevels.includes(one)),
    }));
  return (
    <>
      <Copy variant="secondary" tone="muted">
        {sentences.filter(Boolean).join(' ')}
      </Copy>
      {later.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {later.map(({ level }) => (
            <Button
              key={level}
              compact
              look="tinted"
              className="grow"
              label={home.skipTo(level)}
              onPress={() => skipTo(level)}
            />
          ))}
        </View>
      )}
    </>
  );
}
