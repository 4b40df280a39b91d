import { Copy } from '@/components/Copy';
import { Pill } from '@/components/Pill';
import { View } from '@/components/primitives';
import type { Example } from '@/domain/content/items';
import { type ExplainedWord, wordByWord } from '@/domain/content/wordByWord';
import { cardOf } from '@/domain/study/schedule';
import { useLearner } from '@/hooks/useLearner';
import { strings } from '@/strings';

import { ItemLink } from './ItemLink';
import { Spelling } from './ItemRow';
import { Prose } from './Prose';

const text = strings.item;
const LABELS = { ...strings.partsOfSpeech, ...strings.wordLabels };

/** "Polite past of 食べる（たべる）", or the dictionary form alone where only the spelling differs. */
function originOf(word: ExplainedWord): string | undefined {
  const { dictionaryForm, dictionaryReading, forms } = word;
  const entry =
    dictionaryReading === dictionaryForm
      ? dictionaryForm
      : `${dictionaryForm}（${dictionaryReading}）`;
  if (!forms.length) return dictionaryForm === word.text ? undefined : entry;
  return text.formOf(
    forms.map((form) => text.formNames[form]),
    entry,
  );
}

function WordRow({ word, ownerId }: { word: ExplainedWord; ownerId?: string }) {
  const { itemId, reading } = word;
  const isMet = useLearner((data) => itemId !== undefined && cardOf(data, itemId).state !== 'new');
  const origin = originOf(word);
  return (
    <ItemLink id={itemId === ownerId ? undefined : itemId}>
      <View className="flex-1">
        <Spelling
          written={word.text}
          reading={reading === word.text ? '' : reading}
          aside={LABELS[word.label].name}
        />
        <Copy variant="secondary">{word.meaning}</Copy>
        {origin && <Prose tone="muted" text={origin} />}
      </View>
      {isMet && <Pill small accent="green" label={text.met} />}
    </ItemLink>
  );
}

/** Each word of the sentence explained. `ownerId` is the item on show, which needs no link. */
export function WordByWord({ example, ownerId }: { example: Example; ownerId?: string }) {
  return (
    <View role="list" className="mt-1 rounded-xl border border-border bg-background px-3">
      {wordByWord(example).map((word, index) => (
        <View key={index} role="listitem" className={index ? 'border-t border-border' : ''}>
          <WordRow word={word} ownerId={ownerId} />
        </View>
      ))}
    </View>
  );
}
