import { groupBy } from '@/domain/collections';
import { type VocabItem, writtenForm } from '@/domain/content/items';

import type { Entry } from './entries';
import { type Fault, faultAt } from './faults';
import type { Row } from './sheet';

/** Gives each paired verb its partner. A verb in several rows takes its first. */
export function pairVerbs(entries: readonly Entry[], pairs: readonly Row[]): Fault[] {
  const words = groupBy(
    entries.flatMap(({ item }) => (item.kind === 'vocab' ? item : [])),
    (word) => `${writtenForm(word)} ${word.kana}`,
  );
  const faults: Fault[] = [];

  function find(row: Row, label: 'intransitive' | 'transitive'): VocabItem | undefined {
    const name = row.cell(label);
    const namesakes = words.get(name) ?? [];
    const verb = namesakes.find(({ partOfSpeech }) => partOfSpeech.includes(label));
    if (verb) return verb;
    const cause = namesakes.length
      ? `${name} is not labelled ${label}`
      : `the ${label} verb "${name}" is in no deck; give its word, a space and its reading`;
    faults.push(faultAt(row, name ? cause : `no ${label} verb`));
    return undefined;
  }

  for (const row of pairs) {
    const [intransitive, transitive] = [find(row, 'intransitive'), find(row, 'transitive')];
    if (!intransitive || !transitive) continue;
    if (intransitive === transitive) faults.push(faultAt(row, 'a verb is paired with itself'));
    intransitive.pairId ??= transitive.id;
    intransitive.pairLabel ??= 'transitive';
    transitive.pairId ??= intransitive.id;
    transitive.pairLabel ??= 'intransitive';
  }
  return faults;
}
