import { groupBy } from '@/domain/collections';
import { type Item, type VocabItem, writtenForm } from '@/domain/content/items';
import { WORD_LABELS, type WordLabel } from '@/domain/content/labels';
import { GAP } from '@/domain/japanese/script';

import { emptyCause, keywordsIn, withStandardGaps } from '../cells';
import { describePlace, type Fault, faultAt } from '../faults';
import { endingCauses, meaningCauses, readingCauses, unknownCauses } from '../rowRules';
import type { Row } from '../sheet';

/** One meaning of one word: a card, a sense of a card, or a row of the glossary. */
export interface Gloss {
  word: string;
  reading: string;
  labels: readonly WordLabel[];
  meaning: string;
  /** The card that the word links to. */
  itemId?: string;
  card?: VocabItem;
}

export const withoutGaps = (text: string): string => text.replaceAll(GAP, '');

export const glossesOfCard = (card: VocabItem): Gloss[] =>
  (card.senses ?? [card]).map(({ meaning, partOfSpeech }) => ({
    word: writtenForm(card),
    reading: card.kana,
    labels: partOfSpeech,
    meaning,
    itemId: card.id,
    card,
  }));

function* glossaryCauses(row: Row, { word, reading, labels, meaning }: Gloss): Generator<string> {
  const empty = emptyCause(row, ['word', 'reading', 'labels', 'meaning']);
  if (empty) return yield empty;
  yield* meaningCauses(meaning);
  yield* unknownCauses('label', labels, WORD_LABELS);
  const misread = [...readingCauses(word, reading)];
  yield* misread.length ? misread : endingCauses(word, reading, labels);
}

/** A row links to the one card of its word, or else to the one pattern: について, or いる to 〜ている. */
export function readGlossary(
  rows: readonly Row[],
  items: readonly Item[],
): { glosses: Gloss[]; faults: Fault[] } {
  const cards = groupBy(items, (item) =>
    item.kind === 'vocab' ? `${writtenForm(item)} ${item.kana}` : withoutGaps(writtenForm(item)),
  );
  const linkOf = ({ word, reading, labels }: Gloss): string | undefined => {
    const isGrammar = labels.some((label) => /^(particle|copula|pattern|suffix)$/.test(label));
    const [item, rival] = labels.includes('helper')
      ? (cards.get(`て${word}`) ?? [])
      : (cards.get(`${word} ${reading}`) ?? (isGrammar ? cards.get(withoutGaps(word)) : []) ?? []);
    return rival || item?.kind === 'kana' || labels.includes('name') ? undefined : item?.id;
  };

  const [glosses, faults]: [Gloss[], Fault[]] = [[], []];
  const seen = new Map<string, Row>();
  for (const row of rows) {
    const gloss: Gloss = {
      word: withStandardGaps(row.cell('word')),
      reading: withStandardGaps(row.cell('reading')),
      labels: keywordsIn(row.cell('labels')),
      meaning: row.cell('meaning'),
    };
    const key = [gloss.word, gloss.reading, gloss.meaning].join('\t');
    const earlier = seen.get(key);
    seen.set(key, earlier ?? row);
    const causes = earlier
      ? [`already listed at ${describePlace(earlier)}`]
      : [...glossaryCauses(row, gloss)];
    faults.push(...causes.map((cause) => faultAt(row, cause)));
    if (!causes.length) glosses.push({ ...gloss, itemId: linkOf(gloss) });
  }
  return { glosses, faults };
}
