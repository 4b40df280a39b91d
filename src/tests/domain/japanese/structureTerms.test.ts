import fc from 'fast-check';

import {
  formationOf,
  splitStructure,
  STRUCTURE_TERMS,
  type StructureTerm,
} from '@/domain/japanese/structureTerms';

import { SEEDED } from './fixtures';

const marked = (structure: string) =>
  splitStructure(structure)
    .map(({ text, term }) => (term ? `<${term}>` : text))
    .join('');

it.each([
  ['Verb て-form + から', 'Verb <te> + から'],
  ['Plain form / Verb volitional form + と', '<plain> / Verb <volitional> + と'],
  ['Verb ない-form without ない + ず', 'Verb <naiStem> + ず'],
  ['Verb causative-passive', 'Verb causative-passive'],
  ['Noun + の', 'Noun + の'],
])('finds the terms in %s', (structure, expected) => expect(marked(structure)).toBe(expected));

it('loses none of a structure', () => {
  const unit = fc.constantFrom('Verb ', 'て-form', 'ます-stem', ' + ', 'passive', ' form', 'ない');
  fc.assert(
    fc.property(fc.string({ unit }), (structure) => {
      expect(splitStructure(structure).reduce((all, { text }) => all + text, '')).toBe(structure);
    }),
    SEEDED,
  );
});

const rows = (term: StructureTerm) =>
  formationOf(term).map(({ rule, results }) =>
    [rule && `${rule.from}→${rule.to}`, ...results.map(({ written }) => written)].join(' ').trim(),
  );

it('makes the て-form by grouped rules, with only the exceptions that break them', () => {
  expect(rows('te')).toEqual([
    'う・つ・る→って 買って',
    'む・ぶ・ぬ→んで 飲んで',
    'く→いて 書いて',
    'ぐ→いで 泳いで',
    'す→して 話して',
    '行って',
    'る→て 食べて',
    'して',
    '来て',
    'い→くて 高くて',
    'よくて',
    '→で 静かで',
  ]);
});

it('turns う into わ before ない', () => {
  expect(rows('negative')).toEqual(expect.arrayContaining(['う→わない 買わない', 'ない']));
  expect(rows('naiStem')[0]).toBe('う→わ 買わ');
});

it.each(STRUCTURE_TERMS)('can show how to make %s', (term) => {
  expect(formationOf(term).length).toBeGreaterThan(2);
});
