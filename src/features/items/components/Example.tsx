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

interface Props {
  example: ExampleSentence;
  /** Only a full one takes taps. A compact one has no furigana, and a question no translation. */
  look?: 'full' | 'compact' | 'question';
  showsFurigana?: boolean;
  showsRomaji?: boolean;
}

export function Example({ example, look = 'full', showsFurigana = true, showsRomaji }: Props) {
  const speak = useSpeak();
  const words = parseSentence(example.ruby);
  const romaji = showsRomaji && (
    <Copy variant="secondary" tone="muted" className="italic">
      {sentenceRomaji(example.ruby)}
    </Copy>
  );
  if (look === 'compact') {
    return (
      <View>
        <View className="flex-row flex-wrap">
          {words.map((word, wordIndex) => (
            <Copy key={wordIndex} japanese>
              {word.map((part, index) =>
                part.marked ? (
                  <Copy key={index} variant="strong" tone="primary">
                    {part.text}
                  </Copy>
                ) : (
                  part.text
                ),
              )}
            </Copy>
          ))}
        </View>
        <Copy variant="secondary" tone="muted">
          {example.translation}
        </Copy>
      </View>
    );
  }
  const sentence = <Ruby words={words} hidesReadings={!showsFurigana} />;
  if (look === 'question') {
    return (
      <View className="items-center gap-1">
        {sentence}
        {romaji}
      </View>
    );
  }
  const spoken = spokenSentence(example);
  return (
    <View className="gap-1 border-t border-border pt-3">
      <Pressable
        role="button"
        aria-label={strings.item.listenTo(plainSentence(example.ruby))}
        onPress={() => speak(spoken)}
        className="min-h-11 justify-center active:opacity-60"
      >
        {sentence}
      </Pressable>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-1">
          {romaji}
          <Copy tone="muted">{example.translation}</Copy>
        </View>
        <SpeakButton text={spoken} label={strings.item.listenToExample} />
      </View>
    </View>
  );
}
