import { groupBy } from '@/domain/collections';

import { describePlace, type Place } from '../faults';
import type { ExplainedExample } from './explain';
import { withoutGaps } from './glosses';
import { defaultKeyOf } from './rulings';
import type { Finding } from './sentence';

export type PlacedFinding = Finding & { placed: ExplainedExample };

export const findingsOf = (examples: readonly ExplainedExample[]): PlacedFinding[] =>
  examples.flatMap((placed) => placed.findings.map((finding) => ({ ...finding, placed })));

/** A word that a pattern's mark covers has the pattern's gloss, if none of its own. */
export const isUnsettled = ({ word, ruling, token, piece }: Finding): boolean =>
  !word && !ruling && !(token.isMarked && !piece.candidates.length);

/** The sentence spells a card's word in another way than the card does. */
export const isWavering = ({ match }: Finding): boolean =>
  Boolean(match?.gloss.card && withoutGaps(match.spelt) !== withoutGaps(match.gloss.word));

/** The share of words with a gloss, of those that are not particles. */
export function coverageOf(examples: readonly ExplainedExample[]): {
  glossed: number;
  words: number;
} {
  const counted = examples
    .flatMap(({ findings }) => findings)
    .filter(({ word, token }) => (word ? word.label !== 'particle' : !token.isMarked));
  return { glossed: counted.filter(({ word }) => word).length, words: counted.length };
}

export function describeCoverage(examples: readonly ExplainedExample[]): string {
  const { glossed, words } = coverageOf(examples);
  const percent = (Math.floor((1000 * glossed) / (words || 1)) / 10).toFixed(1);
  const wavering = examples.flatMap(({ findings }) => findings).filter(isWavering).length;
  return `Word by word: ${glossed} of ${words} words glossed (${percent}%), ${wavering} spelt unlike their cards`;
}

const MAX_PLACES = 3;

function listed(findings: PlacedFinding[], describe: (finding: PlacedFinding) => string): string[] {
  const placesOf = (group: PlacedFinding[]): Place[] =>
    group.slice(0, MAX_PLACES).map(({ placed }) => placed.row);
  return [...groupBy(findings, describe)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(
      ([text, group]) =>
        `${text} (${group.length}× at ${placesOf(group).map(describePlace).join(', ')})`,
    );
}

/** What is left for an editor, the most frequent first. */
export function describeOpenWords(examples: readonly ExplainedExample[]): string[] {
  const findings = findingsOf(examples);
  return [
    ...listed(findings.filter(isUnsettled), ({ piece }) => {
      const options = piece.candidates.map(({ gloss }) => `${gloss.word} "${gloss.meaning}"`);
      return options.length
        ? `unsettled ${defaultKeyOf(piece)}: ${options.join(' or ')}`
        : `unknown ${piece.text} ${piece.reading}`;
    }),
    ...listed(
      findings.filter(isWavering),
      ({ match }) => `wavering ${match?.spelt}: its card has ${match?.gloss.word}`,
    ),
  ];
}
