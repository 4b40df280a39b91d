import { Copy } from '@/components/Copy';
import { Pressable, View } from '@/components/primitives';
import { type Item, meaningOf, writtenForm } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { spokenWord } from '@/domain/japanese/speech';
import { useHasVoice, useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

import { Headword } from './Headword';
import { Meaning } from './Meaning';
import { SpeakButton } from './SpeakButton';

/** The button for the voice, and the gap before it. */
const SPEAKER_WIDTH = 52;
/** A meaning past this many letters is set smaller, to leave the example in view. */
const SHORT_MEANING = 24;

/** The word, its sound and its meaning. */
export function AnswerHead({ item, showsRomaji }: { item: Item; showsRomaji: boolean }) {
  const speak = useSpeak();
  const hasVoice = useHasVoice();
  const spoken = spokenWord(item);
  const meaning = meaningOf(item);
  return (
    <View className="gap-1">
      <View className="flex-row items-end justify-center">
        {/* Balances the button, so that the word is centred for as long as there is room. */}
        {hasVoice && <View className="max-w-[52px] grow" />}
        <Pressable
          role="button"
          aria-label={strings.item.listenTo(writtenForm(item))}
          onPress={() => speak(spoken)}
          className="min-h-11 shrink justify-center active:opacity-60"
        >
          <Headword item={item} largest={44} reserved={hasVoice ? SPEAKER_WIDTH : 0} />
        </Pressable>
        {hasVoice && (
          <View className="pl-2">
            <SpeakButton text={spoken} />
          </View>
        )}
      </View>
      {showsRomaji && item.kind !== 'kana' && (
        <Copy variant="secondary" tone="muted" className="text-center italic">
          {itemRomaji(item)}
        </Copy>
      )}
      <Meaning
        centred
        text={meaning}
        variant={
          item.kind === 'kana' ? 'page' : meaning.length > SHORT_MEANING ? 'strong' : 'section'
        }
      />
    </View>
  );
}
