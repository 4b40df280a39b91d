import type { PartOfSpeech } from '@/domain/content/labels';

import type { Form } from './forms';
import { GAP } from './script';

export interface Spelt {
  written: string;
  reading: string;
}

/** A table's forms, and those that grammar builds on but no table lists. */
export type Ending = Form | 'stem' | 'imperative' | 'beforeZu';

/** The kana that a word drops, and what each of its forms puts in their place. */
export interface Paradigm {
  drops: string;
  endings: Partial<Record<Ending, string>>;
}

type VerbEnding = 'te' | 'stem' | 'potential' | 'passive' | 'causative' | 'volitional' | 'ba';
type VerbStems = Record<VerbEnding | 'imperative' | 'beforeNai', string> & { beforeZu?: string };

function verb(drops: string, { beforeNai, ...given }: VerbStems): Paradigm {
  const { te, stem } = given;
  const past = te.replace(/て$/, 'た').replace(/で$/, 'だ');
  return {
    drops,
    endings: {
      beforeZu: beforeNai,
      ...given,
      plain: drops,
      negative: `${beforeNai}ない`,
      past,
      pastNegative: `${beforeNai}なかった`,
      polite: `${stem}ます`,
      politeNegative: `${stem}ません`,
      politePast: `${stem}ました`,
      tai: `${stem}たい`,
      tara: `${past}ら`,
    },
  };
}

/** `row` is the last kana's row of the kana table, from its a to its o. */
function godanVerb(row: string, te: string, changes: Partial<VerbStems> = {}): Paradigm {
  const [a = '', i = '', u = '', e = '', o = ''] = row;
  return verb(u, {
    beforeNai: a,
    te,
    stem: i,
    potential: `${e}る`,
    passive: `${a}れる`,
    causative: `${a}せる`,
    volitional: `${o}う`,
    ba: `${e}ば`,
    imperative: e,
    ...changes,
  });
}

const ichidanVerb = (drops: string, stem: string, changes: Partial<VerbStems> = {}): Paradigm =>
  verb(drops, {
    beforeNai: stem,
    te: `${stem}て`,
    stem,
    potential: `${stem}られる`,
    passive: `${stem}られる`,
    causative: `${stem}させる`,
    volitional: `${stem}よう`,
    ba: `${drops.slice(0, -1)}れば`,
    imperative: `${stem}ろ`,
    ...changes,
  });

const adjective = (drops: string, stem: string): Paradigm => ({
  drops,
  endings: {
    plain: drops,
    negative: `${stem}くない`,
    past: `${stem}かった`,
    pastNegative: `${stem}くなかった`,
    te: `${stem}くて`,
    polite: `${drops}です`,
    ba: `${stem}ければ`,
    tara: `${stem}かったら`,
    stem,
  },
});

const keeping = ({ drops, endings }: Paradigm, keeps: (form: Ending) => boolean): Paradigm => ({
  drops,
  endings: Object.fromEntries(Object.entries(endings).filter(([form]) => keeps(form as Ending))),
});
const only = (paradigm: Paradigm, ...forms: Ending[]): Paradigm =>
  keeping(paradigm, (form) => forms.includes(form));
const without = (paradigm: Paradigm, ...forms: Ending[]): Paradigm =>
  keeping(paradigm, (form) => !forms.includes(form));

const [WA, KA, RA] = ['わいうえお', 'かきくけこ', 'らりるれろ'];
const GODAN = [
  godanVerb(WA, 'って'),
  godanVerb(KA, 'いて'),
  godanVerb('がぎぐげご', 'いで'),
  godanVerb('さしすせそ', 'して'),
  godanVerb('たちつてと', 'って'),
  godanVerb('なにぬねの', 'んで'),
  godanVerb('ばびぶべぼ', 'んで'),
  godanVerb('まみむめも', 'んで'),
  godanVerb(RA, 'って'),
];
const WILLED = ['tai', 'potential', 'passive', 'causative', 'volitional'] as const;
const HONORIFIC = without(godanVerb(RA, 'って', { stem: 'い', imperative: 'い' }), ...WILLED);
const ARU_STEMS = { te: 'あって', imperative: 'あれ', beforeZu: 'あら' };
const aru = (beforeNai: string): Paradigm =>
  without(ichidanVerb('ある', 'あり', { ...ARU_STEMS, beforeNai }), ...WILLED);
const SURU_STEMS = { potential: 'できる', passive: 'される', causative: 'させる' };
const SURU = ichidanVerb('する', 'し', { ...SURU_STEMS, beforeZu: 'せ' });
const KURU = ichidanVerb('くる', 'こ', { te: 'きて', stem: 'き', imperative: 'こい' });
const COPULA: Paradigm = {
  drops: '',
  endings: {
    plain: 'だ',
    negative: 'じゃない',
    past: 'だった',
    pastNegative: 'じゃなかった',
    te: 'で',
    polite: 'です',
    politeNegative: 'じゃありません',
    politePast: 'でした',
    ba: 'なら',
    tara: 'だったら',
    stem: '',
  },
};

/** One-kanji する verbs that inflect like a す verb: 愛さない and 愛せる, but 察しない. */
const SURU_LIKE_SU = /^[愛訳略属適託課害介辞熟博服臆即則化期解帰付浴画]する$/;
/** Adjectives that end in ない without being felt as negatives, so that くない can follow. */
const NOT_NEGATIVE =
  /(すくない|あぶない|きたない|おさない|せつない|はかない|つたない|もったいない|つまらない|くだらない|だらしない|なさけない|ぎこちない|そっけない)$/;

function godan({ written, reading }: Spelt): Paradigm | undefined {
  if (reading.endsWith('いく')) return godanVerb(KA, 'って');
  // ゆく borrows its past and て forms from いく.
  if (/(行く|逝く|^ゆく|[てで]ゆく)$/.test(written)) {
    return without(godanVerb(KA, 'って'), 'past', 'te', 'tara');
  }
  if (/[問請乞]う$/.test(written)) return godanVerb(WA, 'うて');
  if (reading.endsWith('である')) return aru('は');
  if (reading.endsWith('ある')) return aru('');
  if (reading.endsWith('ござる')) {
    return only(HONORIFIC, 'plain', 'polite', 'politeNegative', 'politePast');
  }
  if (/(くださる|なさる|いらっしゃる|おっしゃる)$/.test(reading)) return HONORIFIC;
  return GODAN.find(({ drops }) => reading.endsWith(drops));
}

function ichidan({ reading }: Spelt): Paradigm | undefined {
  if (reading.endsWith('うる')) return without(ichidanVerb('うる', 'え'), ...WILLED);
  if (reading.endsWith('ずる')) return ichidanVerb('ずる', 'じ');
  if (reading === 'くれる') return ichidanVerb('る', '', { imperative: '' });
  const hasIchidanStem = /[いきぎしじちにひびみりえけげせぜてでねへべめれ]る$/.test(reading);
  return hasIchidanStem ? ichidanVerb('る', '') : undefined;
}

function irregular(word: Spelt): Paradigm | undefined {
  const { written, reading } = word;
  if (reading.endsWith('くる')) return KURU;
  if (/[うず]る$/.test(reading)) return ichidan(word);
  if (/^[関対]する$/.test(written)) return only(SURU, 'plain', 'te', 'stem');
  if (SURU_LIKE_SU.test(written)) {
    const likeSu = { beforeNai: 'さ', potential: 'せる', volitional: 'そう', imperative: 'せ' };
    return ichidanVerb('する', 'し', { ...SURU_STEMS, ...likeSu });
  }
  // 察できる is no word: one kanji and する are too closely bound.
  return /^\p{Script=Han}する$/u.test(written) ? without(SURU, 'potential') : SURU;
}

function iAdjective({ reading }: Spelt): Paradigm {
  if (reading.endsWith('いい') && !reading.endsWith('かわいい')) return adjective('いい', 'よ');
  const regular = adjective('い', '');
  const isNegative = reading.endsWith('ない') && !NOT_NEGATIVE.test(reading);
  return isNegative ? without(regular, 'negative', 'pastNegative') : regular;
}

const RULES = {
  'godan-verb': godan,
  'ichidan-verb': ichidan,
  'irregular-verb': irregular,
  'suru-verb': (word) => (word.reading.endsWith('する') ? irregular(word) : { ...SURU, drops: '' }),
  'i-adjective': iAdjective,
  'na-adjective': () => COPULA,
} satisfies Partial<Record<PartOfSpeech, (word: Spelt) => Paradigm | undefined>>;

export type InflectingLabel = keyof typeof RULES;
export const isInflecting = (label: string): label is InflectingLabel => label in RULES;

/** How a word of this class inflects; undefined when its ending does not fit the class. */
export function paradigmOf(word: Spelt, label: InflectingLabel): Paradigm | undefined {
  const paradigm = RULES[label](word);
  if (!paradigm || word.reading.endsWith(GAP)) return undefined;
  const { drops } = paradigm;
  const fits = word.reading.endsWith(drops) && word.written.endsWith(drops.slice(-1));
  return fits ? paradigm : undefined;
}

export function respell(text: string, drops: string, ending: string): string {
  if (text.endsWith(drops)) return text.slice(0, text.length - drops.length) + ending;
  // The first dropped kana is a kanji's reading. 来る, 得る and 良い keep the kanji and change its
  // sound, but 有る has none in ない.
  if (drops === 'ある' && !ending.startsWith('あ')) return text.slice(0, -2) + ending;
  return text.slice(0, -1) + ending.slice(1);
}

export const withEnding = ({ written, reading }: Spelt, drops: string, ending: string): Spelt => ({
  written: respell(written, drops, ending),
  reading: respell(reading, drops, ending),
});
