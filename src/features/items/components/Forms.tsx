import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Pressable } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import { Section } from '@/components/Section';
import type { VocabItem } from '@/domain/content/items';
import { inflect } from '@/domain/japanese/conjugation';
import { alignReading } from '@/domain/japanese/ruby';
import { spokenReading } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

export function Forms({ item }: { item: VocabItem }) {
  const speak = useSpeak();
  const forms = inflect(item);
  if (!forms.length) return null;
  return (
    <Section title={strings.item.forms}>
      <Panel>
        {forms.map(({ form, written, reading }) => (
          <Pressable
            key={form + written}
            role="button"
            aria-label={`${strings.item.formNames[form]}: ${written}`}
            onPress={() => speak(spokenReading({ ...item, kanji: written, kana: reading }))}
            className="min-h-11 flex-row flex-wrap items-end justify-between gap-x-3 active:opacity-60"
          >
            <Copy tone="muted">{strings.item.formNames[form]}</Copy>
            <Ruby words={[alignReading(written, reading)]} />
          </Pressable>
        ))}
      </Panel>
    </Section>
  );
}
