import { number } from './format';

export const check = {
  begin: 'Check what you know',
  beginLevel: (level: string): string => `Check what you know of ${level}`,
  offer: (level: string): string => `Know more of ${level} already?`,
  offerDetail: (known: number, met: number): string =>
    `You knew ${known} of today’s ${met} at once. Checked cards skip the daily limit, and return once within a few days.`,
  guide: {
    right: 'Swipe right if you know it. It returns once within a few days.',
    left: 'Swipe left, or flip it, and it stays new.',
  },
  staysNew: 'Stays new',
  known: (known: number, asked: number): string => `${number(known)} of ${number(asked)} known`,
  underWay: (level: string): string => `Checking ${level}`,
  finished: (level: string): string => `That was the last of ${level}`,
  outcome: (known: number, others: number): string =>
    [
      known &&
        'What you knew uses none of your daily limit, and returns once within a few days to be sure.',
      others && 'What you didn’t know stays new, and will be taught in its turn.',
    ]
      .filter(Boolean)
      .join(' '),
};

export const flipping = {
  title: 'You flipped most cards that you knew',
  detail:
    'A flipped card counts as Hard, so it takes over 20 reviews to master in place of about 4. When you know a card, swipe right without flipping. The answer still shows, with “I was wrong” beside it.',
};
