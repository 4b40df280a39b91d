import { count, number, percent } from './format';

export const progress = {
  title: 'Progress',
  streak: 'Day streak',
  recall: (days: number): string => `Recall, last ${days} days`,
  noRecall: '–',
  recallDetail: (recalled: number, tests: number, target: number): string =>
    tests
      ? `You recalled ${number(recalled)} of ${count(tests, 'due card')}. The schedule aims for ${percent(target)}.`
      : `Recall shows once cards come due again. The schedule aims for ${percent(target)}.`,
  forecast: 'Next 14 days',
  forecastTotal: (cards: number): string =>
    cards
      ? `${count(cards, 'review')} due. Overdue cards count on today.`
      : 'No reviews are due. Study a round, and they will show here.',
  forecastDay: (day: string, cards: number): string => `${day}: ${number(cards)}`,
  today: 'Today',
  mastery: 'Mastery',
  masteryOf: (level: string): string => `${level} mastery`,
  mastered: (mastered: number, total: number): string => `${number(mastered)} of ${number(total)}`,
  parts: {
    mastered: (cards: number): string => `${number(cards)} mastered`,
    learning: (cards: number): string => `${number(cards)} learning`,
    unseen: (cards: number): string => `${number(cards)} unseen`,
  },
  masteryDetail: 'A card is mastered when you are likely to still know it three weeks on.',
};
