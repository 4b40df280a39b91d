import { once } from '@/domain/memoize';

import { FORMS, type SentenceForm } from './forms';
import { type Ending, type InflectingLabel, type Paradigm, paradigmOf } from './paradigms';

/** In place of the steps of what is typed as one form, but is several words in a sentence. */
const PHRASE = null;
/** Marks a form that is more often another word: あきれた is seldom 飽きる, nor かわいがる かわいい. */
const UNLIKELY = true;

/** An ending that a word can take. */
export interface Sequel {
  ending: string;
  steps: SentenceForm[] | typeof PHRASE;
  /** Of an ending that inflects in its turn, as られる does: what may replace its last kana. */
  next?: () => Sequel[];
  isUnlikely?: boolean;
}

/** The change is a tail to add, or a replacement that holds only where its pattern matches. */
type Rule = [
  Ending,
  change: string | [RegExp, string],
  Sequel['steps'],
  as?: InflectingLabel,
  isUnlikely?: boolean,
];

const INFLECTS_AS: Partial<Record<Ending, InflectingLabel>> = {
  negative: 'i-adjective',
  potential: 'ichidan-verb',
  passive: 'ichidan-verb',
  causative: 'ichidan-verb',
};
const OF_ANY: Rule[] = [
  ['plain', '', []],
  ...FORMS.filter((form) => form !== 'plain' && form !== 'tai').map((form): Rule => [
    form,
    '',
    [form],
    INFLECTS_AS[form],
  ]),
  ['past', 'り', ['tari']],
  ['stem', 'そう', ['sou']],
  ['stem', 'すぎる', ['sugiru'], 'ichidan-verb'],
];
const OF_VERB: Rule[] = [
  ['imperative', '', ['imperative']],
  ['stem', '', ['stem']],
  // Also of a verb whose table has none: こうありたい.
  ['stem', 'たい', ['tai'], 'i-adjective'],
  ['stem', 'ませんでした', ['politePastNegative']],
  ['stem', 'ましょう', ['politeVolitional']],
  ['stem', 'まして', ['polite', 'te']],
  ['stem', 'ましたら', ['polite', 'tara']],
  ['stem', 'なさい', ['nasai']],
  ['stem', 'ながら', ['nagara']],
  ['negative', 'で', ['naide']],
  ['negative', 'でください', PHRASE],
  ...['ず', 'ずに', 'ぬ', 'ざる'].map((tail): Rule => ['beforeZu', tail, ['zu']]),
  // As in すべき.
  ['plain', [/^する$/, 'す'], []],
  ['potential', [/られる$/, 'れる'], ['potential'], 'ichidan-verb', UNLIKELY],
  ['causative', [/^([^さ])せる$/, '$1される'], ['causativePassive'], 'ichidan-verb'],
  ['te', 'る', ['teiru'], 'ichidan-verb'],
  ['te', [/て$/, 'ちゃう'], ['teshimau'], 'godan-verb'],
  ['te', [/で$/, 'じゃう'], ['teshimau'], 'godan-verb'],
  ['te', [/て$/, 'とく'], ['teoku'], 'godan-verb'],
  ['te', [/で$/, 'どく'], ['teoku'], 'godan-verb'],
  ...['いる', 'みる', 'あげる', 'くれる'].map((verb): Rule => ['te', verb, PHRASE, 'ichidan-verb']),
  ...['しまう', 'おく', 'もらう'].map((verb): Rule => ['te', verb, PHRASE, 'godan-verb']),
  ...['やすい', 'にくい'].map((tail): Rule => ['stem', tail, PHRASE, 'i-adjective', UNLIKELY]),
  ['te', 'ください', PHRASE],
];
const OF_ADJECTIVE: Partial<Record<InflectingLabel, Rule[]>> = {
  'i-adjective': [
    ['stem', 'く', ['adverbial']],
    ['stem', 'さ', ['sa']],
    ['stem', 'さそう', ['sou']],
    ['stem', 'きゃ', ['ba']],
    ['stem', 'くちゃ', ['te']],
    ['stem', 'くありません', ['politeNegative']],
    ['stem', 'くありませんでした', ['politePastNegative']],
    ['stem', 'がる', ['garu'], 'godan-verb', UNLIKELY],
    ['past', 'です', PHRASE],
  ],
  'na-adjective': [
    ['stem', '', []],
    ['stem', 'な', ['beforeNoun']],
    ['stem', 'に', ['adverbial']],
    ['stem', 'さ', ['sa']],
    ['stem', 'ではない', PHRASE, 'i-adjective'],
    ['stem', 'ではありませんでした', PHRASE],
    ['stem', 'ではありません', PHRASE],
    ['politeNegative', 'でした', PHRASE],
  ],
};

function changed(form: string | undefined, change: Rule[1]): string | undefined {
  if (form === undefined) return undefined;
  if (typeof change === 'string') return form + change;
  return change[0].test(form) ? form.replace(...change) : undefined;
}

/** Those of a regular word with the same last kana. */
function sequelsAfter(ending: string, label: InflectingLabel): Sequel[] {
  const sample = label === 'ichidan-verb' ? 'べる' : ending.slice(-1);
  return sequelsOf(paradigmOf({ written: sample, reading: sample }, label)!, label);
}

const derivedBefore = new Map<string, Sequel[]>();

/** What may replace the kana that the paradigm drops. Equal paradigms get the same array. */
export function sequelsOf({ drops, endings }: Paradigm, label: InflectingLabel): Sequel[] {
  const key = `${drops} ${Object.values(endings).join()}`;
  const derive = ([after, change, steps, as, isUnlikely]: Rule): Sequel | [] => {
    const ending = changed(endings[after], change);
    if (ending === undefined) return [];
    return { ending, steps, isUnlikely, next: as && once(() => sequelsAfter(ending, as)) };
  };
  const sequels =
    derivedBefore.get(key) ?? [...OF_ANY, ...(OF_ADJECTIVE[label] ?? OF_VERB)].flatMap(derive);
  derivedBefore.set(key, sequels);
  return sequels;
}
