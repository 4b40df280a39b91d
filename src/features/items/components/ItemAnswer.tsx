import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { exampleInTurn, type Item, meaningOf, writtenForm } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { spokenWord } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { Comparisons } from './Comparisons';
import { Example } from './Example';
import { Headword } from './Headword';
import { KanaAids } from './KanaAids';
import { Labels } from './Labels';
import { SpeakButton } from './SpeakButton';

function Fact({ name, value }: { name: string; value: string }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
      <Copy variant="secondary" tone="muted">
        {name}
      </Copy>
      <Copy japanese variant="strong" className="shrink text-center">
        {value}
      </Copy>
    </View>
  );
}

interface Props {
  item: Item;
  showsRomaji: boolean;
  /** Of the examples. The word's own reading is part of the answer. */
  showsFurigana?: boolean;
  /** Counts up as the item is answered, so that a pattern's examples take turns. */
  exampleTurn?: number;
  /** Every example and comparison, for a first meeting. */
  whole?: boolean;
}

/** All that a card teaches: its back in a round, and the top of its own screen. */
export function ItemAnswer({ item, exampleTurn = 0, whole, ...aids }: Props) {
  const speak = useSpeak();
  const spoken = spokenWord(item);
  return (
    <View className="gap-2">
      <Pressable
        role="button"
        aria-label={strings.item.listenTo(writtenForm(item))}
        onPress={() => speak(spoken)}
        className="self-center active:opacity-60"
      >
        <Headword item={item} largest={44} />
      </Pressable>
      {aids.showsRomaji && item.kind !== 'kana' && (
        <Copy tone="muted" className="text-center italic">
          {itemRomaji(item)}
        </Copy>
      )}
      <View className="flex-row items-center justify-center gap-3">
        <Copy variant={item.kind === 'kana' ? 'page' : 'section'} className="shrink text-center">
          {meaningOf(item)}
        </Copy>
        <SpeakButton text={spoken} />
      </View>
      {item.kind === 'kana' && <KanaAids item={item} />}
      {item.kind === 'vocab' && <Labels labels={item.partOfSpeech} />}
      {item.kind === 'vocab' && item.plainForm && (
        <Fact name={strings.item.plainForm} value={item.plainForm} />
      )}
      {item.kind === 'grammar' && <Fact name={strings.item.structure} value={item.structure} />}
      {item.kind !== 'kana' && item.hint && <Fact name={strings.item.hint} value={item.hint} />}
      {item.kind !== 'kana' &&
        (whole ? item.examples : [exampleInTurn(item, exampleTurn)]).map((example) => (
          <Example key={example.ruby} example={example} {...aids} />
        ))}
      {whole && <Comparisons item={item} />}
    </View>
  );
}
