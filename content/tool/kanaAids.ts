import type { KanaItem } from '@/domain/content/items';
import { wordRomaji } from '@/domain/japanese/romaji';

import { listIn, unlessEmpty } from './cells';
import type { Entry } from './entries';
import { type Fault, faultAt } from './faults';
import { proseCauses } from './rowRules';
import type { Row } from './sheet';

const IN_KANA = /^[ぁ-ゔァ-ヴー ]+$/;

function* addWord(item: KanaItem, { cell }: Row): Generator<string> {
  const [kana, meaning] = [cell('word'), cell('meaning')];
  if (!kana && !meaning) return;
  if (!kana || !meaning) return yield 'a word and its meaning go together';
  if (!IN_KANA.test(kana)) return yield `the word ${kana} is not in full-width kana`;
  if (!kana.includes(item.char)) return yield `the word ${kana} has no ${item.char}`;
  yield* proseCauses('meaning', meaning);
  item.word = { kana, romaji: wordRomaji(kana), meaning };
}

function* addLookalikes(item: KanaItem, { cell }: Row, all: KanaItem[]): Generator<string> {
  const lookalikes: NonNullable<KanaItem['lookalikes']> = [];
  for (const char of new Set(listIn(cell('lookalikes')))) {
    const other = all.find((kana) => kana !== item && kana.char === char);
    if (other) lookalikes.push({ char, romaji: other.romaji });
    else yield `the lookalike ${char} is not another kana of this deck`;
  }
  item.lookalikes = unlessEmpty(lookalikes);
  item.tip = cell('tip') || undefined;
  if (item.tip) yield* proseCauses('tip', item.tip);
}

/** Gives each kana a word that uses it, and the kana that it is mistaken for. */
export function addKanaAids(entries: readonly Entry[]): Fault[] {
  const rows = entries.flatMap(({ item, row }) => (item.kind === 'kana' ? { item, row } : []));
  const all = rows.map(({ item }) => item);
  return rows.flatMap(({ item, row }) =>
    [...addWord(item, row), ...addLookalikes(item, row, all)].map((cause) => faultAt(row, cause)),
  );
}
