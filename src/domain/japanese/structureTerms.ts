import { groupBy } from '@/domain/collections';

import { type Ending, type InflectingLabel, paradigmOf, type Spelt, withEnding } from './paradigms';

interface Definition {
  /** How structures write it. */
  pattern: RegExp;
  /** Each form that the term covers, and the kana then cut from its end. */
  forms: Ending[];
  cuts?: RegExp;
  classes: InflectingLabel[];
}

const VERBS: InflectingLabel[] = ['godan-verb', 'ichidan-verb', 'irregular-verb'];
const ADJECTIVES: InflectingLabel[] = ['i-adjective', 'na-adjective'];
const ALL = [...VERBS, ...ADJECTIVES];
const ofVerbs = (pattern: RegExp, form: Ending): Definition => ({
  pattern,
  forms: [form],
  classes: VERBS,
});

/** Where two could match at one place, the earlier wins. */
const DEFINITIONS = {
  dictionary: ofVerbs(/dictionary form/, 'plain'),
  plain: {
    pattern: /plain forms?/,
    forms: ['plain', 'negative', 'past', 'pastNegative'],
    classes: ALL,
  },
  masuStem: ofVerbs(/ます-stem|verb stem/, 'stem'),
  polite: ofVerbs(/ます-form|polite form/, 'polite'),
  te: { pattern: /て-form/, forms: ['te'], classes: ALL },
  past: { pattern: /た-form|past form/, forms: ['past'], classes: ALL },
  naiStem: { ...ofVerbs(/ない-stem|ない-form without ない/, 'negative'), cuts: /ない$/ },
  negative: { pattern: /ない-form|negative form/, forms: ['negative'], classes: ALL },
  ba: { pattern: /ば-form/, forms: ['ba'], classes: ALL },
  tara: { pattern: /たら-form/, forms: ['tara'], classes: ALL },
  volitional: ofVerbs(/volitional(?: form)?/, 'volitional'),
  potential: ofVerbs(/potential(?: form)?/, 'potential'),
  passive: ofVerbs(/(?<!causative[- ])passive(?: form)?/, 'passive'),
  causative: ofVerbs(/causative(?![- ]passive)(?: form)?/, 'causative'),
  imperative: ofVerbs(/(?:imperative|command)(?: form)?/, 'imperative'),
  adjectiveStem: { pattern: /(?:[いな]-)?adjective stem/, forms: ['stem'], classes: ADJECTIVES },
} satisfies Record<string, Definition>;

export type StructureTerm = keyof typeof DEFINITIONS;
export const STRUCTURE_TERMS = Object.keys(DEFINITIONS) as StructureTerm[];

const ANY_TERM = new RegExp(
  STRUCTURE_TERMS.map((term) => `(${DEFINITIONS[term].pattern.source})`).join('|'),
  'gi',
);

export interface StructurePart {
  text: string;
  term?: StructureTerm;
}

/** "Verb て-form + から" is "Verb ", the term "て-form", and " + から". */
export function splitStructure(structure: string): StructurePart[] {
  const parts: StructurePart[] = [];
  let end = 0;
  for (const match of structure.matchAll(ANY_TERM)) {
    const term = STRUCTURE_TERMS[match.slice(1).findIndex(Boolean)];
    parts.push({ text: structure.slice(end, match.index) }, { text: match[0], term });
    end = match.index + match[0].length;
  }
  return [...parts, { text: structure.slice(end) }].filter(({ text }) => text);
}

/** A word for each ending of a class. Those after the bar are shown only where they break its rule. */
const SAMPLES: Record<InflectingLabel, string> = {
  'godan-verb':
    '買う/かう 待つ/まつ 取る/とる 飲む/のむ 遊ぶ/あそぶ 死ぬ/しぬ 書く/かく 泳ぐ/およぐ 話す/はなす|行く/いく ある/ある',
  'ichidan-verb': '食べる/たべる|',
  'irregular-verb': '|する/する 来る/くる',
  'suru-verb': '|',
  'i-adjective': '高い/たかい|いい/いい',
  'na-adjective': '静か/しずか|',
};

export interface FormationRow {
  label: InflectingLabel;
  /** The rule, such as う・つ・る to って. Either side may be empty. An exception has none. */
  rule?: { from: string; to: string };
  word: Spelt;
  /** The word in the term's form; for the plain form, in all four. */
  results: Spelt[];
}

function rowsOfClass(label: InflectingLabel, { forms, cuts }: Definition): FormationRow[] {
  const [regular = [], exceptions = []] = SAMPLES[label].split('|').map((samples) =>
    (samples.match(/\S+/g) ?? []).flatMap((sample) => {
      const [written = '', reading = ''] = sample.split('/');
      const word = { written, reading };
      const { drops = '', endings = {} } = paradigmOf(word, label) ?? {};
      const own = forms.flatMap((form) => endings[form]?.replace(cuts ?? /^$/, '') ?? []);
      const results = own.map((ending) => withEnding(word, drops, ending));
      return results[0]?.written ? { word, drops, ending: own.join('・'), results } : [];
    }),
  );
  const followsRule = ({ word, results }: (typeof regular)[number]): boolean =>
    regular.some(
      ({ drops, ending }) =>
        word.reading.endsWith(drops) &&
        ending
          .split('・')
          .every((each, at) => withEnding(word, drops, each).reading === results[at]?.reading),
    );
  // Several forms, or one that changes nothing, are shown by a single word and not by rules.
  const hasRules = forms[0] !== 'plain';
  return [
    ...[...groupBy(regular, ({ ending }) => (hasRules ? ending : '')).values()].map((group) => {
      const { word, results, ending } = group[0]!;
      const rule = { from: group.map(({ drops }) => drops).join('・'), to: ending };
      return { label, word, results, rule: hasRules ? rule : undefined };
    }),
    ...exceptions
      .filter((sample) => !followsRule(sample))
      .map(({ word, results }) => ({ label, word, results })),
  ];
}

/** How the term's form is made, class by class, by the rules that make each word's own forms. */
export function formationOf(term: StructureTerm): FormationRow[] {
  const definition: Definition = DEFINITIONS[term];
  return definition.classes.flatMap((label) => rowsOfClass(label, definition));
}
