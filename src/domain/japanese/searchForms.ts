import { type Item, type VocabItem, writtenForm } from '@/domain/content/items';
import { once } from '@/domain/memoize';

import { isInflecting, paradigmOf, respell } from './paradigms';
import { GAP, inHiragana } from './script';
import { Match, type Matcher, NO_MATCH } from './searchPatterns';
import { type Sequel, sequelsOf } from './sequels';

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

interface Stem {
  stem: string;
  index: number;
  word: VocabItem;
  /** The reading or spelling that the stem is of. */
  text: string;
}

function stemsOf(items: readonly Item[]): Stem[] {
  const stems: Stem[] = [];
  items.forEach((word, index) => {
    if (word.kind !== 'vocab' || !word.partOfSpeech.some(isInflecting)) return;
    for (const text of [word.kana, word.kanji, ...(word.spellings ?? [])]) {
      if (text) stems.push({ stem: stemOf(text), index, word, text });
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
    /** Follows further steps only where they may lead to what was typed. */
    function bestRank(text: string, drops: string, sequels: Sequel[], steps = 1): number {
      return sequels.reduce((best, { ending, next, isUnlikely = false }) => {
        const form = respell(text, drops, ending);
        if (next && steps < MAX_STEPS && typed.startsWith(stemOf(form))) {
          return Math.min(
            best,
            bestRank(form, form.slice(-1), next(), steps + 1) + Number(isUnlikely),
          );
        }
        // One step down, so that 北 comes before 来た.
        return form.search(finder) ? best : Math.min(best, rank(form) + 1, Match.inside);
      }, NO_MATCH);
    }
    for (const { stem, index, word, text } of stems()) {
      if (!typed.startsWith(stem) || ranks[index]! <= Match.close) continue;
      const spelt = { written: text === word.kana ? writtenForm(word) : text, reading: word.kana };
      for (const label of word.partOfSpeech.filter(isInflecting)) {
        const paradigm = paradigmOf(spelt, label);
        if (!paradigm) continue;
        const found = bestRank(text.replace(GAP, ''), paradigm.drops, sequelsOf(paradigm, label));
        ranks[index] = Math.min(ranks[index]!, found);
      }
    }
  };
}
