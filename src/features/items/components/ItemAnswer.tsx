import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { type Item, meaningOf, writtenForm } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { spokenWord } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { Example } from './Example';
import { Headword } from './Headword';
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

/** All that a card teaches: its back in a round, and the top of its own screen. */
export function ItemAnswer({ item, showsRomaji }: { item: Item; showsRomaji: boolean }) {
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
      {showsRomaji && item.kind !== 'kana' && (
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
      {item.kind === 'vocab' && <Labels labels={item.partOfSpeech} />}
      {item.kind === 'vocab' && item.plainForm && (
        <Fact name={strings.item.plainForm} value={item.plainForm} />
      )}
      {item.kind === 'grammar' && <Fact name={strings.item.structure} value={item.structure} />}
      {item.kind !== 'kana' && item.hint && <Fact name={strings.item.hint} value={item.hint} />}
      {item.kind !== 'kana' && <Example example={item.examples[0]} showsRomaji={showsRomaji} />}
    </View>
  );
}
