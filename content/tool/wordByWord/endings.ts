import { FORMS, type SentenceForm } from '@/domain/japanese/forms';
import { type InflectingLabel, type Paradigm, paradigmOf } from '@/domain/japanese/paradigms';

/** Every ending that a word can have in a sentence, with the steps that lead to it. */
export type Endings = ReadonlyMap<string, SentenceForm[]>;
type Derived = [ending: string, ...steps: SentenceForm[]];

/** Nothing is willed or ordered of these, so 書けろ and 読んでよう are not looked for. */
const STATES: readonly SentenceForm[] = ['potential', 'teiru', 'sugiru'];
const WILLED: readonly SentenceForm[] = ['imperative', 'volitional', 'nasai', 'tai', 'teoku'];
/** The steps whose result is a verb again, and which of them may follow each. */
const MAY_FOLLOW: Partial<Record<SentenceForm, readonly SentenceForm[]>> = {
  causative: ['passive', 'teiru', 'teshimau'],
  passive: ['teiru', 'teshimau', 'sugiru'],
  potential: ['teiru', 'teshimau'],
};

/** What ず follows, by a verb's negative and stem, where it is not what ない follows. */
const LITERARY_BASES: Record<string, string> = { 'しない し': 'せ', 'ない あり': 'あら' };

/** An ending that inflects in its turn, as られる and たい do, in all of its own forms. */
function* further(ending: string, step: SentenceForm, label: InflectingLabel): Generator<Derived> {
  const sample = label === 'ichidan-verb' ? 'べる' : ending.slice(-1);
  const paradigm = paradigmOf({ written: sample, reading: sample }, label);
  if (!paradigm) return;
  const rest =
    label === 'i-adjective'
      ? ofAdjective(paradigm, step)
      : ofVerb(paradigm, MAY_FOLLOW[step] ?? []);
  for (const [last, ...steps] of rest) {
    if (STATES.includes(step) && steps.some((each) => WILLED.includes(each))) continue;
    yield [ending.slice(0, -1) + last, step, ...steps];
  }
}

function* ofTable({ endings }: Paradigm, except: readonly SentenceForm[] = []): Generator<Derived> {
  for (const form of FORMS.filter((each) => !except.includes(each))) {
    const ending = endings[form];
    if (ending !== undefined) yield form === 'plain' ? [ending] : [ending, form];
  }
  if (endings.past) yield [`${endings.past}り`, 'tari'];
}

function* ofAdjective(paradigm: Paradigm, after?: SentenceForm): Generator<Derived> {
  const { stem = '', negative } = paradigm.endings;
  const isNegative = after === 'negative';
  yield* ofTable(paradigm, isNegative ? ['negative', 'pastNegative'] : []);
  yield [`${stem}く`, 'adverbial'];
  yield [`${stem}さそう`, 'sou'];
  if (isNegative)
    return yield* [
      ['きゃ', 'ba'],
      ['くちゃ', 'te'],
    ] satisfies Derived[];
  yield [`${stem}そう`, 'sou'];
  yield [`${stem}さ`, 'sa'];
  yield [`${stem}くありません`, 'politeNegative'];
  yield [`${stem}くありませんでした`, 'politePastNegative'];
  if (negative) yield* further(negative, 'negative', 'i-adjective');
  yield* further(`${stem}がる`, 'garu', 'godan-verb');
  if (!after) yield* further(`${stem}すぎる`, 'sugiru', 'ichidan-verb');
}

function* ofNaAdjective(paradigm: Paradigm): Generator<Derived> {
  yield* [
    [''],
    ['な', 'beforeNoun'],
    ['に', 'adverbial'],
    ['さ', 'sa'],
    ['そう', 'sou'],
  ] satisfies Derived[];
  yield* ofTable(paradigm);
  yield* further('すぎる', 'sugiru', 'ichidan-verb');
}

/** `verbSteps` limits the steps that make another verb; without it, all are taken. */
function* ofVerb(paradigm: Paradigm, verbSteps?: readonly SentenceForm[]): Generator<Derived> {
  const { stem, te, negative, imperative, potential, passive, causative } = paradigm.endings;
  yield* ofTable(paradigm, ['potential', 'passive', 'causative']);
  if (imperative !== undefined) yield [imperative, 'imperative'];
  if (stem !== undefined) {
    yield [stem, 'stem'];
    yield [`${stem}ませんでした`, 'politePastNegative'];
    yield [`${stem}ましょう`, 'politeVolitional'];
    yield [`${stem}まして`, 'polite', 'te'];
    yield [`${stem}ましたら`, 'polite', 'tara'];
    yield [`${stem}なさい`, 'nasai'];
    yield [`${stem}ながら`, 'nagara'];
    yield [`${stem}そう`, 'sou'];
    if (!verbSteps || verbSteps.length) yield* further(`${stem}たい`, 'tai', 'i-adjective');
  }
  if (negative) {
    yield* further(negative, 'negative', 'i-adjective');
    yield [`${negative}で`, 'naide'];
    const base = LITERARY_BASES[`${negative} ${stem}`] ?? negative.slice(0, -2);
    for (const literary of ['ず', 'ずに', 'ぬ', 'ざる']) yield [base + literary, 'zu'];
  }

  // The する of すべき.
  if (passive === 'される' && stem === 'し' && paradigm.drops !== 'す') yield ['す'];

  const shortened = (plain: string, voiced: string): string | undefined =>
    te?.replace(/て$/, plain).replace(/で$/, voiced);
  const isGodan = paradigm.drops.length === 1 && stem !== '';
  const verbs: [SentenceForm, string | false | undefined, InflectingLabel?][] = [
    ['potential', potential],
    ['potential', potential?.endsWith('られる') && potential.replace(/られる$/, 'れる')],
    ['passive', passive],
    ['causative', causative],
    [
      'causativePassive',
      isGodan && causative?.replace(/(?<!さ)せる$/, 'される').match(/.される$/)?.[0],
    ],
    ['sugiru', stem !== undefined && `${stem}すぎる`],
    ['teiru', te && `${te}る`],
    ['teshimau', shortened('ちゃう', 'じゃう'), 'godan-verb'],
    ['teoku', shortened('とく', 'どく'), 'godan-verb'],
  ];
  for (const [step, ending, label = 'ichidan-verb'] of verbs) {
    if (ending && (verbSteps?.includes(step) ?? true)) yield* further(ending, step, label);
  }
}

function collect(derived: Iterable<Derived>): Endings {
  const endings = new Map<string, SentenceForm[]>();
  for (const [ending, ...steps] of derived) {
    const known = endings.get(ending);
    if (!known || steps.length < known.length) endings.set(ending, steps);
    else if (known[0] === 'potential' && steps[0] === 'passive') known[0] = 'potentialOrPassive';
  }
  return endings;
}

const derivedBefore = new Map<string, Endings>();

export function endingsOf(paradigm: Paradigm, label: InflectingLabel): Endings {
  const key = `${paradigm.drops} ${Object.values(paradigm.endings).join()}`;
  const derive =
    label === 'i-adjective' ? ofAdjective : label === 'na-adjective' ? ofNaAdjective : ofVerb;
  const endings = derivedBefore.get(key) ?? collect(derive(paradigm));
  derivedBefore.set(key, endings);
  return endings;
}
