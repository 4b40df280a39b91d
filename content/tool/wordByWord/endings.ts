import type { SentenceForm } from '@/domain/japanese/forms';
import type { Sequel } from '@/domain/japanese/sequels';
import { memoize } from '@/domain/memoize';

/** Every ending that a word can have in a sentence, with the steps that lead to it. */
export type Endings = ReadonlyMap<string, SentenceForm[]>;
type StepsAfter = Partial<Record<SentenceForm, readonly SentenceForm[]>>;

/** The steps that inflect in their turn, and which of them may follow each, besides ない and たい. */
const MAY_FOLLOW: StepsAfter = {
  causative: ['passive', 'teiru', 'teshimau'],
  passive: ['teiru', 'teshimau', 'sugiru'],
  potential: ['teiru', 'teshimau'],
  tai: ['garu'],
};
const WILLED: readonly SentenceForm[] = ['imperative', 'volitional', 'nasai', 'tai', 'teoku'];
/** Nothing is willed or ordered of a state, so 書けろ and 読んでよう are not looked for. */
const NEVER_AFTER: StepsAfter = {
  potential: WILLED,
  teiru: WILLED,
  sugiru: WILLED,
  negative: ['negative', 'pastNegative', 'politeNegative', 'politePastNegative', 'sa'],
  garu: ['tai'],
};

function fitsAfter(taken: readonly SentenceForm[], step: SentenceForm, inflects: boolean): boolean {
  const last = taken.at(-1);
  if (taken.some((earlier) => NEVER_AFTER[earlier]?.includes(step))) return false;
  return !last || !inflects || ['negative', 'tai', ...(MAY_FOLLOW[last] ?? [])].includes(step);
}

export const endingsOf = memoize((first: Sequel[]): Endings => {
  const endings = new Map<string, SentenceForm[]>();
  function collect(sequels: Sequel[], start: string, taken: SentenceForm[]): void {
    for (const { ending, steps, next } of sequels) {
      if (!steps?.every((step) => fitsAfter(taken, step, Boolean(next)))) continue;
      const [whole, path] = [start + ending, [...taken, ...steps]];
      const known = endings.get(whole);
      if (next) collect(next(), whole.slice(0, -1), path);
      else if (!known || path.length < known.length) endings.set(whole, path);
      else if (known[0] === 'potential' && path[0] === 'passive') known[0] = 'potentialOrPassive';
    }
  }
  collect(first, '', []);
  return endings;
});
