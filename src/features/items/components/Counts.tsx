import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Pressable, View } from '@/components/primitives';
import { Section } from '@/components/Section';
import type { VocabItem } from '@/domain/content/items';
import { countsOf } from '@/domain/japanese/counts';
import { inKatakana } from '@/domain/japanese/script';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

const text = strings.item;

/** A counter's readings, each of which can be heard. */
export function Counts({ item }: { item: VocabItem }) {
  const speak = useSpeak();
  const counts = countsOf(item);
  if (!counts.length) return null;
  const hasIrregular = counts.some(({ readings }) => readings.some((each) => each.isIrregular));
  return (
    <Section title={text.counting}>
      <Panel>
        <View>
          {counts.map(({ count, readings }) => {
            const name = count === 'howMany' ? text.howMany : count;
            return (
              <View key={count} className="flex-row items-center gap-3">
                <Copy tone="muted" className="w-[30%]">
                  {name}
                </Copy>
                <View className="flex-1 flex-row flex-wrap gap-x-4">
                  {readings.map(({ kana, isIrregular }) => (
                    <Pressable
                      key={kana}
                      role="button"
                      aria-label={`${name}: ${isIrregular ? text.irregular(kana) : kana}`}
                      // A voice may take the は of はっぽん for the particle.
                      onPress={() => speak(inKatakana(kana))}
                      className="min-h-11 min-w-11 justify-center active:opacity-60"
                    >
                      <Copy
                        japanese
                        variant={isIrregular ? 'strong' : 'body'}
                        tone={isIrregular ? 'amber' : 'text'}
                      >
                        {isIrregular ? kana + text.irregularMark : kana}
                      </Copy>
                    </Pressable>
                  ))}
                </View>
              </View>
            );
          })}
        </View>
        {hasIrregular && (
          <Copy variant="secondary" tone="muted">
            {text.irregularKey}
          </Copy>
        )}
      </Panel>
    </Section>
  );
}
