import { strings } from '@/strings';

it.each([
  [['vocab'], '1 new word met'],
  [['vocab', 'vocab'], '2 new words met'],
  [['grammar', 'grammar'], '2 new patterns met'],
  [['kana', 'kana'], '2 new kana met'],
  [['vocab', 'grammar'], '2 new cards met'],
  [['kana', 'vocab'], '2 new cards met'],
  [['grammar', 'kana'], '2 new cards met'],
] as const)('the Summary names %j truly', (kinds, title) => {
  expect(strings.summary.newMet(kinds)).toBe(title);
});
