import { Copy } from '@/components/Copy';
import { Pressable, View } from '@/components/primitives';
import type { KanaItem } from '@/domain/content/items';
import { useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

const text = strings.kana;
const PART = 'gap-1 border-t border-border pt-2';

function WordWith({ char, word }: Required<Pick<KanaItem, 'char' | 'word'>>) {
  const speak = useSpeak();
  const at = word.kana.indexOf(char);
  return (
    <Pressable
      role="button"
      accessibilityHint={strings.item.listen}
      onPress={() => speak(word.kana)}
      className="min-h-11 flex-row flex-wrap content-center items-baseline justify-center gap-x-3 active:opacity-60"
    >
      <Copy japanese variant="large">
        {word.kana.slice(0, at)}
        <Copy variant="section" tone="primary">
          {char}
        </Copy>
        {word.kana.slice(at + char.length)}
      </Copy>
      <Copy tone="muted" className="italic">
        {word.romaji}
      </Copy>
      <Copy>{word.meaning}</Copy>
    </Pressable>
  );
}

/** A word that uses the kana, and the kana side by side with those that it is mistaken for. */
export function KanaAids({ item }: { item: KanaItem }) {
  const { char, word, lookalikes, tip } = item;
  return (
    <>
      {word && (
        <View className={PART}>
          <WordWith char={char} word={word} />
        </View>
      )}
      {(lookalikes || tip) && (
        <View className={PART}>
          {lookalikes && (
            <View
              role="group"
              aria-label={text.lookalikes}
              className="flex-row flex-wrap items-center justify-center gap-x-4"
            >
              {[item, ...lookalikes].map((kana, index) => (
                <View key={kana.char} className="flex-row items-center gap-x-4">
                  {index === 1 && (
                    <Copy variant="secondary" tone="muted">
                      {text.not}
                    </Copy>
                  )}
                  <View className="items-center">
                    <Copy japanese variant="page" tone={index ? 'text' : 'primary'}>
                      {kana.char}
                    </Copy>
                    <Copy variant="secondary" tone="muted">
                      {kana.romaji}
                    </Copy>
                  </View>
                </View>
              ))}
            </View>
          )}
          {tip && (
            <Copy variant="secondary" className="text-center">
              {tip}
            </Copy>
          )}
        </View>
      )}
    </>
  );
}
