import { Copy } from '@/components/Copy';
import { View, Pressable } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import type { Example as ExampleSentence } from '@/domain/content/items';
import { sentenceRomaji } from '@/domain/japanese/romaji';
import { parseSentence, plainSentence } from '@/domain/japanese/ruby';
import { spokenSentence } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { SpeakButton } from './SpeakButton';

export function Example({
  example,
  showsRomaji,
}: {
  example: ExampleSentence;
  showsRomaji: boolean;
}) {
  const speak = useSpeak();
  const spoken = spokenSentence(example);
  return (
    <View className="gap-1 border-t border-border pt-3">
      <Pressable
        role="button"
        aria-label={strings.item.listenTo(plainSentence(example.ruby))}
        onPress={() => speak(spoken)}
        className="min-h-11 justify-center active:opacity-60"
      >
        <Ruby words={parseSentence(example.ruby)} />
      </Pressable>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          {showsRomaji && (
            <Copy variant="secondary" tone="muted" className="italic">
              {sentenceRomaji(example.ruby)}
            </Copy>
          )}
          <Copy tone="muted">{example.translation}</Copy>
        </View>
        <SpeakButton text={spoken} label={strings.item.listenToExample} />
      </View>
    </View>
  );
}
