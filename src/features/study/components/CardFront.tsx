import type { AccessibilityActionEvent } from 'react-native';

import { Chip } from '@/components/Choice';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { type Item, kanaBeside, writtenForm } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { spokenWord } from '@/domain/japanese/speech';
import { captionOf } from '@/features/items/caption';
import { Headword } from '@/features/items/components/Headword';
import { SpeakButton } from '@/features/items/components/SpeakButton';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { strings } from '@/strings';

const { round } = strings;
const ACTIONS = [
  { name: 'activate', label: round.flip },
  { name: 'known', label: round.known },
  { name: 'notYet', label: round.notYet },
];

interface Props {
  item: Item;
  aids: ReadingAids;
  onFlip(): void;
  onAnswer(known: boolean): void;
}

/** A kana card has no romaji and no audio, since they are its answer. */
export function CardFront({ item, aids, onFlip, onAnswer }: Props) {
  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
    actionName === 'activate' ? onFlip() : onAnswer(actionName === 'known');
  const hint = item.kind === 'kana' ? undefined : item.hint;
  return (
    <View className="grow gap-2">
      <Copy variant="label" tone="muted" className="text-center">
        {captionOf(item)}
      </Copy>
      <View
        accessible
        role="group"
        aria-label={[writtenForm(item), hint].filter(Boolean).join('、')}
        accessibilityLanguage="ja"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        className="grow justify-center gap-2"
      >
        <Headword item={item} largest={64} hidesReading={!aids.showsFurigana} />
        {aids.showsRomaji && item.kind !== 'kana' && (
          <Copy variant="large" tone="muted" className="text-center">
            {itemRomaji(item)}
          </Copy>
        )}
        {hint && <Copy japanese tone="muted" className="text-center">{`（${hint}）`}</Copy>}
      </View>
      <View className="min-h-11 flex-row flex-wrap items-center justify-center gap-2">
        {item.kind !== 'kana' && (
          <>
            {kanaBeside(item) !== '' && (
              <Chip
                quiet
                role="checkbox"
                label={round.furigana}
                checked={aids.showsFurigana}
                onPress={aids.toggleFurigana}
              />
            )}
            <Chip
              quiet
              role="checkbox"
              label={round.romaji}
              checked={aids.showsRomaji}
              onPress={aids.toggleRomaji}
            />
            <SpeakButton text={spokenWord(item)} />
          </>
        )}
      </View>
    </View>
  );
}
