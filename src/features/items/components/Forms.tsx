import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Pressable, View } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import { Section } from '@/components/Section';
import type { VocabItem } from '@/domain/content/items';
import { formTables } from '@/domain/japanese/conjugation';
import { alignReading } from '@/domain/japanese/ruby';
import { spokenReading } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

const { formNames } = strings.item;

/** A table for each way that the word inflects. Each form can be heard. */
export function Forms({ item }: { item: VocabItem }) {
  const speak = useSpeak();
  const tables = formTables(item);
  if (!tables.length) return null;
  return (
    <Section title={strings.item.forms}>
      {tables.map(({ label, forms }) => (
        <Panel key={label}>
          {tables.length > 1 && <Copy variant="strong">{strings.partsOfSpeech[label].name}</Copy>}
          <View className="gap-1">
            {forms.map(({ form, written, reading }) => (
              <Pressable
                key={form}
                role="button"
                aria-label={`${formNames[form]}: ${written}`}
                onPress={() => speak(spokenReading({ ...item, kanji: written, kana: reading }))}
                className="min-h-11 flex-row flex-wrap items-end justify-end gap-x-3 active:opacity-60"
              >
                <Copy variant="secondary" tone="muted" className="grow pb-1">
                  {formNames[form]}
                </Copy>
                <Ruby words={[alignReading(written, reading)]} />
              </Pressable>
            ))}
          </View>
        </Panel>
      ))}
    </Section>
  );
}
