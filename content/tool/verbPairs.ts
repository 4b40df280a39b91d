import { groupBy } from '@/domain/collections';
import { isVocab, type Item, type VocabItem, writtenForm } from '@/domain/content/items';

import { type Fault, faultAt } from './faults';
import type { Row } from './sheet';

/** Each paired verb's partner, by id. A verb in several rows takes its first. */
export function pairVerbs(
  items: readonly Item[],
  pairs: readonly Row[],
): { partners: Map<string, string>; faults: Fault[] } {
  const words = groupBy(items.filter(isVocab), (word) => `${writtenForm(word)} ${word.kana}`);
  const partners = new Map<string, string>();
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
    if (!partners.has(intransitive.id)) partners.set(intransitive.id, transitive.id);
    if (!partners.has(transitive.id)) partners.set(transitive.id, intransitive.id);
  }
  return { partners, faults };
}
