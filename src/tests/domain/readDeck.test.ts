import { readDeck, UnknownDeckFormat } from '@/domain/content/readDeck';
import { wordByWord } from '@/domain/content/wordByWord';
import { TEST_DECKS, wordDeck } from '@/tests/support/testDecks';

const read = (file: object) => readDeck(JSON.stringify(file), 'downloaded');

it('reads a file without the optional fields into items that state their kind', () => {
  const firsts = TEST_DECKS.map((deck) => read(deck).items[0]!);
  expect(firsts.map(({ kind, examples }) => [kind, examples.length])).toEqual([
    ['kana', 0],
    ['vocab', 1],
    ['grammar', 1],
    ['vocab', 1],
  ]);
  expect(firsts[1]!.examples[0]).toMatchObject({ translation: 'I drink water.' });
  expect(wordByWord(firsts[1]!.examples[0]!)).toEqual([]);
});

it.each(['downloaded', 'stored'] as const)('tells a later format from damage when %s', (source) => {
  expect(() => readDeck('{"format":2,"cards":[]}', source)).toThrow(UnknownDeckFormat);
  for (const text of ['{"format":1,"ki', 'null', '{"format":1}', '{"format":1,"kind":"vocab"}']) {
    expect(() => readDeck(text, source)).toThrow(
      expect.not.objectContaining({ constructor: UnknownDeckFormat }),
    );
  }
});

it('checks every field of a file that has just arrived', () => {
  const deck = wordDeck('N5', 1);
  expect(() => read({ ...deck, items: [{ ...deck.items[0], register: ['rude'] }] })).toThrow();
});
