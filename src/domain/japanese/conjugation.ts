import type { VocabItem } from '@/domain/content/items';

import { type Form, formsInUse } from './forms';
import {
  type InflectingLabel,
  isInflecting,
  paradigmOf,
  type Spelt,
  withEnding,
} from './paradigms';

export interface Inflection extends Spelt {
  form: Form;
}

export interface FormTable {
  label: InflectingLabel;
  /** The plain form comes first. */
  forms: Inflection[];
}

type Word = Pick<VocabItem, 'kanji' | 'kana' | 'partOfSpeech' | 'forms' | 'plainForm'>;

/**
 * The forms in use: a table for each label that inflects (心配する and 心配だ), that of the word's
 * plain form first.
 */
export function formTables(word: Word): FormTable[] {
  const { kanji, kana, partOfSpeech, plainForm } = word;
  const spelt = { written: kanji ?? kana, reading: kana };
  const inUse = formsInUse(word.forms ?? [], partOfSpeech.includes('transitive'));
  const tables = partOfSpeech.filter(isInflecting).flatMap((label): FormTable[] => {
    const { drops = '', endings = {} } = paradigmOf(spelt, label) ?? {};
    const forms = inUse.flatMap((form) => {
      const ending = endings[form];
      return ending === undefined ? [] : { form, ...withEnding(spelt, drops, ending) };
    });
    return forms.length ? [{ label, forms }] : [];
  });
  const isMain = ({ forms }: FormTable): number => Number(forms[0]?.written === plainForm);
  return tables.sort((a, b) => isMain(b) - isMain(a));
}

/** Every form in use, of all the word's tables. */
export const inflect = (word: Word): Inflection[] => formTables(word).flatMap(({ forms }) => forms);

/** What a card shows: 食べる and 食べます, 静かだ and 静かです. Neither where it is not in use. */
export function cardForms(word: Word): { plain?: Inflection; polite?: Inflection } {
  const forms = formTables(word)[0]?.forms ?? [];
  return { plain: forms[0], polite: forms.find(({ form }) => form === 'polite') };
}

/** The word after each of its particles: 〜に会う, 〜と結婚する, 〜が好きだ. */
export function particlePhrases(word: Word & Pick<VocabItem, 'particles'>): Spelt[] {
  const { written, reading } = cardForms(word).plain ?? {
    written: word.kanji ?? word.kana,
    reading: word.kana,
  };
  return (word.particles ?? []).map((before) => ({
    written: before + written,
    reading: before + reading,
  }));
}
