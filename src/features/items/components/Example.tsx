import { Copy } from '@/components/Copy';
import { Disclosure } from '@/components/Disclosure';
import { View, Pressable } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import type { Example as ExampleSentence } from '@/domain/content/items';
import { sentenceRomaji } from '@/domain/japanese/romaji';
import { parseSentence, plainSentence, type RubySegment } from '@/domain/japanese/ruby';
import { spokenSentence } from '@/domain/japanese/speech';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { SpeakButton } from './SpeakButton';
import { WordByWord } from './WordByWord';

const text = strings.item;

interface Props {
  example: ExampleSentence;
  /** Only a full one takes taps. A compact one keeps no room for hidden furigana, and a question has no translation. */
  look?: 'full' | 'compact' | 'question';
  showsFurigana?: boolean;
  showsRomaji?: boolean;
  /** The item that it is an example of. */
  ownerId?: string;
}

const withoutReadings = (words: RubySegment[][]): RubySegment[][] =>
  words.map((word) => word.map(({ text, marked }) => ({ text, marked })));

export function Example({
  example,
  look = 'full',
  showsFurigana = true,
  showsRomaji,
  ownerId,
}: Props) {
  const speak = useSpeak();
  const words = parseSentence(example.ruby);
  const romaji = showsRomaji && (
    <Copy variant="secondary" tone="muted" className="italic">
      {sentenceRomaji(example.ruby)}
    </Copy>
  );
  const translation = (
    <Copy variant={look === 'compact' ? 'secondary' : 'body'} tone="muted">
      {example.translation}
    </Copy>
  );
  if (look === 'compact') {
    return (
      <View>
        <Ruby small words={showsFurigana ? words : withoutReadings(words)} />
        {romaji}
        {translation}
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
  const listen = <SpeakButton text={spoken} label={text.listenToExample} />;
  return (
    <View className="gap-1">
      <Pressable
        role="button"
        aria-label={text.listenTo(plainSentence(example.ruby))}
        onPress={() => speak(spoken)}
        className="min-h-11 justify-center active:opacity-60"
      >
        {sentence}
      </Pressable>
      {romaji}
      {translation}
      {example.wordIndexes?.length ? (
        <Disclosure label={text.wordByWord} beside={listen}>
          <WordByWord example={example} ownerId={ownerId} />
        </Disclosure>
      ) : (
        <View className="items-end">{listen}</View>
      )}
    </View>
  );
}
