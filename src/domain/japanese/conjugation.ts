import type { PartOfSpeech, VocabItem } from '@/domain/content/items';

import { GAP } from './script';

export const FORMS = ['plain', 'negative', 'past', 'pastNegative', 'te', 'polite'] as const;
export type Form = (typeof FORMS)[number];

export interface Inflection {
  form: Form;
  written: string;
  reading: string;
}

type Word = Pick<VocabItem, 'kanji' | 'kana' | 'partOfSpeech'>;

/** The kana that a word drops, and what each of its forms in use puts in their place. */
interface Paradigm {
  drops: string;
  endings: Partial<Record<Form, string>>;
}

function verb(drops: string, beforeNai: string, te: string, beforeMasu: string): Paradigm {
  const past = te.replace(/て$/, 'た').replace(/で$/, 'だ');
  const negatives = { negative: `${beforeNai}ない`, pastNegative: `${beforeNai}なかった` };
  return { drops, endings: { plain: drops, ...negatives, past, te, polite: `${beforeMasu}ます` } };
}

function adjective(drops: string, stem: string): Paradigm {
  const negatives = { negative: `${stem}くない`, pastNegative: `${stem}くなかった` };
  const others = { past: `${stem}かった`, te: `${stem}くて`, polite: `${drops}です` };
  return { drops, endings: { plain: drops, ...negatives, ...others } };
}

const only = ({ drops, endings }: Paradigm, ...forms: Form[]): Paradigm => ({
  drops,
  endings: Object.fromEntries(forms.map((form) => [form, endings[form]])),
});

const GODAN = [
  verb('う', 'わ', 'って', 'い'),
  verb('く', 'か', 'いて', 'き'),
  verb('ぐ', 'が', 'いで', 'ぎ'),
  verb('す', 'さ', 'して', 'し'),
  verb('つ', 'た', 'って', 'ち'),
  verb('ぬ', 'な', 'んで', 'に'),
  verb('ぶ', 'ば', 'んで', 'び'),
  verb('む', 'ま', 'んで', 'み'),
  verb('る', 'ら', 'って', 'り'),
];
const HONORIFIC = verb('る', 'ら', 'って', 'い');
const SURU = verb('する', 'し', 'して', 'し');
const COPULA: Paradigm = {
  drops: '',
  endings: {
    plain: 'だ',
    negative: 'じゃない',
    past: 'だった',
    pastNegative: 'じゃなかった',
    te: 'で',
    polite: 'です',
  },
};

/** One-kanji する verbs whose negative is that of a す verb: 愛さない, but 察しない. */
const SURU_LIKE_SU = /^[愛訳略属適託課害介辞熟博服臆即則化期解帰付浴画]する$/;
/** Adjectives that end in ない without being felt as negatives, so that くない can follow. */
const NOT_NEGATIVE =
  /(すくない|あぶない|きたない|おさない|せつない|はかない|つたない|もったいない|つまらない|くだらない|だらしない|なさけない|ぎこちない|そっけない)$/;

function godan(written: string, kana: string): Paradigm | undefined {
  if (kana.endsWith('いく')) return verb('く', 'か', 'って', 'き');
  // ゆく borrows its past and て forms from いく.
  if (/(行く|逝く|^ゆく|[てで]ゆく)$/.test(written)) {
    return only(verb('く', 'か', '', 'き'), 'plain', 'negative', 'pastNegative', 'polite');
  }
  if (/[問請乞]う$/.test(written)) return verb('う', 'わ', 'うて', 'い');
  if (kana.endsWith('である')) return verb('ある', 'は', 'あって', 'あり');
  if (kana.endsWith('ある')) return verb('ある', '', 'あって', 'あり');
  if (kana.endsWith('ござる')) return only(HONORIFIC, 'plain', 'polite');
  if (/(くださる|なさる|いらっしゃる|おっしゃる)$/.test(kana)) return HONORIFIC;
  return GODAN.find(({ drops }) => kana.endsWith(drops));
}

function ichidan(_written: string, kana: string): Paradigm | undefined {
  if (kana.endsWith('うる')) return verb('うる', 'え', 'えて', 'え');
  if (kana.endsWith('ずる')) return verb('ずる', 'じ', 'じて', 'じ');
  const hasIchidanStem = /[いきぎしじちにひびみりえけげせぜてでねへべめれ]る$/.test(kana);
  return hasIchidanStem ? verb('る', '', 'て', '') : undefined;
}

function irregular(written: string, kana: string): Paradigm | undefined {
  if (kana.endsWith('くる')) return verb('くる', 'こ', 'きて', 'き');
  if (/[うず]る$/.test(kana)) return ichidan(written, kana);
  if (/^[関対]する$/.test(written)) return only(SURU, 'plain', 'te');
  return SURU_LIKE_SU.test(written) ? verb('する', 'さ', 'して', 'し') : SURU;
}

function iAdjective(_written: string, kana: string): Paradigm {
  if (kana.endsWith('いい') && !kana.endsWith('かわいい')) return adjective('いい', 'よ');
  const regular = adjective('い', '');
  const isNegative = kana.endsWith('ない') && !NOT_NEGATIVE.test(kana);
  return isNegative ? only(regular, 'plain', 'past', 'te', 'polite') : regular;
}

const RULES: Partial<
  Record<PartOfSpeech, (written: string, kana: string) => Paradigm | undefined>
> = {
  'godan-verb': godan,
  'ichidan-verb': ichidan,
  'irregular-verb': irregular,
  'suru-verb': (written, kana) =>
    kana.endsWith('する') ? irregular(written, kana) : { ...SURU, drops: '' },
  'i-adjective': iAdjective,
  'na-adjective': () => COPULA,
};

export const isInflecting = (label: PartOfSpeech): boolean => label in RULES;

function respell(written: string, drops: string, ending: string): string {
  if (written.endsWith(drops)) return written.slice(0, written.length - drops.length) + ending;
  // The first dropped kana is a kanji's reading. 来る, 得る and 良い keep the kanji and change its
  // sound, but 有る has none in ない.
  if (drops === 'ある' && !ending.startsWith('あ')) return written.slice(0, -2) + ending;
  return written.slice(0, -1) + ending.slice(1);
}

/**
 * The forms in use, by the word's first inflecting label. Empty when it has none, or when its
 * ending does not fit that label.
 */
export function inflect({ kanji, kana, partOfSpeech }: Word): Inflection[] {
  const written = kanji ?? kana;
  const label = partOfSpeech.find(isInflecting);
  const paradigm = label && RULES[label]?.(written, kana);
  if (!paradigm || kana.endsWith(GAP)) return [];
  const { drops, endings } = paradigm;
  if (!kana.endsWith(drops) || !written.endsWith(drops.slice(-1))) return [];

  return FORMS.flatMap((form) => {
    const ending = endings[form];
    if (ending === undefined) return [];
    const reading = respell(kana, drops, ending);
    return { form, written: respell(written, drops, ending), reading };
  });
}

/** 食べる, 勉強する, 高い, 静かだ. */
export const plainFormOf = (word: Word): string | undefined => inflect(word)[0]?.written;
