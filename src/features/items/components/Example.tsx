import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import type { GrammarItem, VocabItem } from '@/domain/content/items';
import { sentenceRomaji } from '@/domain/japanese/romaji';
import { parseSentence } from '@/domain/japanese/ruby';
import { spokenSentence } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { SpeakButton } from './SpeakButton';

export function Example({
  item,
  showsRomaji,
}: {
  item: VocabItem | GrammarItem;
  showsRomaji: boolean;
}) {
  const speak = useSpeak();
  const spoken = spokenSentence(item);
  return (
    <View className="gap-1 border-t border-border pt-3">
      <Pressable
        role="button"
        aria-label={strings.item.listenTo(item.exampleJa)}
        onPress={() => speak(spoken)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Ruby words={parseSentence(item.exampleRuby)} />
      </Pressable>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          {showsRomaji && (
            <Copy variant="secondary" tone="muted" className="italic">
              {sentenceRomaji(item.exampleRuby)}
            </Copy>
          )}
          <Copy tone="muted">{item.exampleEn}</Copy>
        </View>
        <SpeakButton text={spoken} label={strings.item.listenToExample} />
      </View>
    </View>
  );
}
