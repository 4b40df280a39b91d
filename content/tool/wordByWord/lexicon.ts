import { groupBy } from '@/domain/collections';
import type { SentenceForm } from '@/domain/japanese/forms';
import {
  type InflectingLabel,
  isInflecting,
  paradigmOf,
  withEnding,
} from '@/domain/japanese/paradigms';
import { inHiragana } from '@/domain/japanese/script';
import { sequelsOf } from '@/domain/japanese/sequels';

import { type Endings, endingsOf } from './endings';
import { type Gloss, withoutGaps } from './glosses';

/** A word that a piece of a sentence can be, going by its spelling and reading alone. */
export interface Match {
  gloss: Gloss;
  /** The dictionary form as the sentence spells it. */
  spelt: string;
  /** Spelt as the word is listed, and not just read the same: わかる is only loosely 分かる. */
  isExact: boolean;
  /** The class by which it took an ending. */
  inflectedAs?: InflectingLabel;
  forms: SentenceForm[];
}

export interface Lexicon {
  lookUp: (text: string, reading: string) => readonly Match[];
  /** Whether a listed word starts so and goes on. */
  goesOn: (text: string) => boolean;
}

interface Stem {
  gloss: Gloss;
  sound: string;
  drops: string;
  label?: InflectingLabel;
  endings: Endings;
}

const NO_ENDING: Endings = new Map([['', []]]);
const KANJI = /[^ぁ-ヿ]/gu;

/** A last ー comes and goes, as in ソファ and ソファー. */
const soundOf = (reading: string): string => inHiragana(reading).replace(/(?<=...)ー$/, '');

function stemsOf(gloss: Gloss): Stem[] {
  const word = { written: withoutGaps(gloss.word), reading: withoutGaps(gloss.reading) };
  const inflected = gloss.labels.filter(isInflecting).flatMap((label): Stem[] => {
    const paradigm = paradigmOf(word, label);
    if (!paradigm) return [];
    const { drops } = paradigm;
    const sound = inHiragana(word.reading.slice(0, word.reading.length - drops.length));
    return [{ gloss, sound, drops, label, endings: endingsOf(sequelsOf(paradigm, label)) }];
  });
  if (inflected.some(({ drops }) => drops)) return inflected;
  return [{ gloss, sound: soundOf(word.reading), drops: '', endings: NO_ENDING }, ...inflected];
}

const spellingsOf = ({ word, card }: Gloss): string[] =>
  [word, ...(card?.spellings ?? [])].map(withoutGaps);

function matchOf(
  stem: Stem,
  text: string,
  ending: string,
  forms: SentenceForm[],
): Match | undefined {
  const { gloss, drops, label } = stem;
  if (label && !drops && !ending) return undefined;
  // ない, ではない and できる are listed themselves, and a verb may have no potential.
  if (/^で?ある$/.test(gloss.word) && !ending.startsWith('あ')) return undefined;
  const hasNoPotential = gloss.word === 'する' || gloss.card?.forms?.includes('involuntary');
  if (forms[0] === 'potential' && hasNoPotential) return undefined;

  const reading = withoutGaps(gloss.reading);
  const inflects = (written: string): boolean =>
    written.endsWith(drops.slice(-1)) &&
    withEnding({ written, reading }, drops, ending).written === text;
  const match = { gloss, forms, inflectedAs: label };
  const spelt = spellingsOf(gloss).find(inflects);
  // Another spelling in kana tells no more than the sound does: タイ may not be 鯛.
  if (spelt)
    return {
      ...match,
      spelt,
      isExact: spelt === withoutGaps(gloss.word) || /[^ぁ-ヿ]/.test(spelt),
    };

  const hasOnlyItsKanji = (text.match(KANJI) ?? []).every((kanji) => gloss.word.includes(kanji));
  if (!text.endsWith(ending) || !(hasOnlyItsKanji || gloss.word === gloss.reading))
    return undefined;
  return { ...match, spelt: text.slice(0, text.length - ending.length) + drops, isExact: false };
}

export function createLexicon(glosses: readonly Gloss[]): Lexicon {
  const bySound = groupBy(glosses.flatMap(stemsOf), ({ sound }) => sound);
  const beginnings = new Set(
    glosses
      .flatMap(spellingsOf)
      .flatMap((written) => Array.from(written, (_, length) => written.slice(0, length))),
  );
  const found = new Map<string, Match[]>();

  function search(text: string, reading: string): Match[] {
    const sound = inHiragana(reading);
    const matches: Match[] = [];
    for (let length = 0; length <= sound.length; length++) {
      const rest = sound.slice(length);
      for (const stem of bySound.get(sound.slice(0, length)) ?? []) {
        const ending = !stem.label && rest === 'ー' && length > 2 ? '' : rest;
        const forms = stem.endings.get(ending);
        const match = forms && matchOf(stem, text, ending, forms);
        if (match) matches.push(match);
      }
    }
    return matches;
  }

  return {
    lookUp(text, reading) {
      const key = `${text} ${reading}`;
      const matches = found.get(key) ?? search(text, reading);
      found.set(key, matches);
      return matches;
    },
    goesOn: (text) => beginnings.has(text),
  };
}
