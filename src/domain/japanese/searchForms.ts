import type { Item, VocabItem } from '@/domain/content/items';
import { once } from '@/domain/memoize';

import {
  type Ending,
  type InflectingLabel,
  isInflecting,
  paradigmOf,
  type Spelt,
  withEnding,
} from './paradigms';
import { GAP, inHiragana } from './script';
import { Match, type Matcher } from './searchPatterns';

/** What is typed after a form. With a label, the two together inflect again. */
type Sequels = Partial<Record<Ending, [tail: string, label?: InflectingLabel][]>>;

const VERB_SEQUELS: Sequels = {
  stem: [
    ['ませんでした'],
    ['ましょう'],
    ['なさい'],
    ['ながら'],
    ['そう'],
    ['すぎる', 'ichidan-verb'],
  ],
  te: [['ください'], ['いる', 'ichidan-verb'], ['る', 'ichidan-verb'], ['しまう', 'godan-verb']],
  past: [['り']],
  negative: [['', 'i-adjective'], ['で'], ['でください']],
  tai: [['', 'i-adjective']],
  potential: [['', 'ichidan-verb']],
  passive: [['', 'ichidan-verb']],
  causative: [['', 'ichidan-verb']],
};
const ADJECTIVE_SEQUELS: Partial<Record<InflectingLabel, Sequels>> = {
  'i-adjective': {
    stem: [['く'], ['さ'], ['そう'], ['くありません'], ['くありませんでした'], ['すぎる']],
    negative: [['', 'i-adjective']],
    past: [['です']],
  },
  'na-adjective': {
    stem: [['な'], ['に'], ['さ'], ['そう'], ['ではない'], ['ではありません'], ['すぎる']],
    negative: [['', 'i-adjective']],
    politeNegative: [['でした']],
  },
};
/** Enough for 食べさせられたくない. */
const MAX_STEPS = 4;

/** Drops the sounds that learners spell in several ways, so that all spellings start alike. */
const outline = (text: string): string =>
  inHiragana(text)
    .replace(/づ/g, 'ず')
    .replace(/ぢ/g, 'じ')
    .replace(/[〜 ]|(?!^)[ぁ-おーはへわを]/g, '');

/** The start that all forms of a word share, whatever its class. */
const stemOf = (text: string): string =>
  outline(text.replace(/(?:[すくあうず]る|いい|[うくぐすつぬぶむるい])$/, ''));

/** The word's forms, following further steps only where they may lead to what was typed. */
function formsTowards(typed: string, word: Spelt, label: InflectingLabel, steps = 1): Spelt[] {
  const { drops = '', endings = {} } = paradigmOf(word, label) ?? {};
  const sequels = ADJECTIVE_SEQUELS[label] ?? VERB_SEQUELS;
  return Object.entries(endings).flatMap(([name, ending]) => {
    const form = withEnding(word, drops, ending);
    const next = sequels[name as Ending];
    const leadsOn = (text: string): boolean => typed.startsWith(stemOf(text));
    if (!next || steps === MAX_STEPS || !(leadsOn(form.reading) || leadsOn(form.written)))
      return form;
    return next
      .flatMap(([tail, inflectsAs]) => {
        const longer = withEnding(form, '', tail);
        return inflectsAs ? formsTowards(typed, longer, inflectsAs, steps + 1) : longer;
      })
      .concat(form);
  });
}

interface Stem {
  stem: string;
  index: number;
  word: VocabItem;
  written: string;
}

function stemsOf(items: readonly Item[]): Stem[] {
  const stems: Stem[] = [];
  items.forEach((word, index) => {
    if (word.kind !== 'vocab' || !word.partOfSpeech.some(isInflecting)) return;
    const { kana, kanji, spellings = [] } = word;
    stems.push({ stem: stemOf(kana), index, word, written: kanji ?? kana });
    for (const written of kanji ? [kanji, ...spellings] : spellings) {
      stems.push({ stem: stemOf(written), index, word, written });
    }
  });
  return stems;
}

/**
 * Improves the rank of each word that the query is a form of, or the start of one. Only the few
 * words whose stem starts the query are inflected.
 */
export function searchForms(
  items: () => readonly Item[],
): (japanese: string, matcher: Matcher, ranks: Uint8Array) => void {
  const stems = once(() => stemsOf(items()));
  return (japanese, { finder, rank }, ranks) => {
    const typed = outline(japanese);
    for (const { stem, index, word, written } of stems()) {
      if (!typed.startsWith(stem) || ranks[index]! <= Match.close) continue;
      const found = word.partOfSpeech
        .filter(isInflecting)
        .flatMap((label) => formsTowards(typed, { written, reading: word.kana }, label))
        .flatMap((form) => [form.written, form.reading])
        .filter((text) => text.replace(GAP, '').search(finder) === 0);
      // One step down, so that 北 comes before 来た.
      const steps = found.map((text) => Math.min(rank(text) + 1, Match.inside));
      ranks[index] = Math.min(ranks[index]!, ...steps);
    }
  };
}
