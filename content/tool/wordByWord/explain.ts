import { plainSentence } from '@/domain/japanese/ruby';

import { type Entry, examplesOf, type PlacedExample } from '../entries';
import type { Fault } from '../faults';
import type { Sources } from '../sources';
import { glossesOfCard, readGlossary } from './glosses';
import { createLexicon } from './lexicon';
import { readRulings } from './rulings';
import { type Finding, SentenceReader } from './sentence';

export interface ExplainedExample extends PlacedExample {
  findings: Finding[];
}

/** Every example word by word, from the decks' own words and the three sheets that settle the rest. */
export function explainExamples(
  entries: readonly Entry[],
  side: Sources['side'],
): { examples: ExplainedExample[]; faults: Fault[] } {
  const items = entries.map(({ item }) => item);
  const glossary = readGlossary(side.glossary, items);
  const glosses = [
    ...items.flatMap((item) => (item.kind === 'vocab' ? glossesOfCard(item) : [])),
    ...glossary.glosses,
  ];
  const lexicon = createLexicon(glosses);
  const rulings = readRulings(side['word-defaults'], side['word-choices'], glosses);
  const examples = examplesOf(entries).map((placed) => ({
    ...placed,
    findings: new SentenceReader(placed, lexicon, rulings).read(),
  }));
  const sentences = new Set(examples.map(({ example }) => plainSentence(example.ruby)));
  return { examples, faults: [...glossary.faults, ...rulings.faults(sentences)] };
}
