import type { AccessibilityActionEvent } from 'react-native';

import { Chip } from '@/components/Choice';
import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';
import { Ruby } from '@/components/Ruby';
import { exampleInTurn, type Item, type TaughtItem, writtenForm } from '@/domain/content/items';
import { itemRomaji } from '@/domain/japanese/itemRomaji';
import { itemRuby, parseSentence, plainSentence } from '@/domain/japanese/ruby';
import { spokenWord } from '@/domain/japanese/speech';
import type { Moment } from '@/domain/round/turns';
import { Example } from '@/features/items/components/Example';
import { Headword } from '@/features/items/components/Headword';
import { SpeakButton } from '@/features/items/components/SpeakButton';
import { useIsShortScreen } from '@/features/study/hooks/useIsShortScreen';
import type { ReadingAids } from '@/features/study/hooks/useReadingAids';
import { strings } from '@/strings';

const { round } = strings;

interface Props {
  item: Item;
  moment: Exclude<Moment, 'held'>;
  exampleTurn: number;
  aids: ReadingAids;
  onFlip(): void;
  onAnswer(known: boolean): void;
}

function AidToggles({
  item,
  context,
  aids,
}: {
  item: TaughtItem;
  context: string;
  aids: ReadingAids;
}) {
  const hasReadings = context.includes('[') || itemRuby(item).some(({ reading }) => reading);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-2">
      {hasReadings && (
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
    </View>
  );
}

/** A kana card has no romaji and no audio, since they are its answer. */
export function CardFront({ item, moment, exampleTurn, aids, onFlip, onAnswer }: Props) {
  const isShort = useIsShortScreen();
  const { showsFurigana, showsRomaji } = aids;
  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
    actionName === 'activate' ? onFlip() : onAnswer(actionName === 'known');
  const actions = [
    { name: 'activate', label: moment === 'meeting' ? round.learn : round.flip },
    { name: 'known', label: round.answers[moment].known },
    { name: 'missed', label: round.answers[moment].missed },
  ];
  // A pattern's sentence tells it from its namesakes, as a word's hint does.
  const sentence = item.kind === 'grammar' ? exampleInTurn(item, exampleTurn) : undefined;
  const hint = item.kind === 'vocab' ? (item.hintRuby ?? item.hint) : undefined;
  const context = sentence?.ruby ?? hint ?? '';
  const question = (
    <Copy variant="strong" className="text-center">
      {round.knowIt}
    </Copy>
  );

  return (
    <View className="grow gap-2">
      {moment === 'meeting' && !isShort && (
        <View className="pt-4">
          {question}
          <Copy variant="secondary" tone="muted" className="text-center">
            {round.knowItDetail}
          </Copy>
        </View>
      )}
      <View
        accessible
        role="group"
        aria-label={[writtenForm(item), plainSentence(context)].filter(Boolean).join('、')}
        accessibilityLanguage="ja"
        accessibilityActions={actions}
        onAccessibilityAction={act}
        className={`grow justify-center ${isShort ? 'gap-1' : 'gap-2'}`}
      >
        <Headword
          item={item}
          largest={(isShort ? 48 : 64) * (sentence ? 0.7 : 1)}
          hidesReading={!showsFurigana}
        />
        {showsRomaji && item.kind !== 'kana' && (
          <Copy variant={isShort ? 'body' : 'large'} tone="muted" className="text-center">
            {itemRomaji(item)}
          </Copy>
        )}
        {hint && (
          <View className="items-center">
            <Ruby words={parseSentence(`（${hint}）`)} hidesReadings={!showsFurigana} />
          </View>
        )}
        {sentence && (
          <Example
            example={sentence}
            look="question"
            showsFurigana={showsFurigana}
            showsRomaji={showsRomaji}
          />
        )}
      </View>
      {item.kind === 'kana' ? (
        <View className={isShort ? '' : 'h-11'} />
      ) : (
        <AidToggles item={item} context={context} aids={aids} />
      )}
      {/* Where room is short, the word comes first. */}
      {moment === 'meeting' && isShort && question}
    </View>
  );
}
