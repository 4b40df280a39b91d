import { number, percent } from './format';

export const common = {
  appName: 'JLPT Flashcard',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  retry: 'Retry',
  loading: 'Loading…',
  saveFailed: 'That could not be saved. Free some space on this device and try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  wrongClock:
    'This device’s clock is off, so your schedule goes by the server’s time, as last heard.',
  fault: (detail: string): string => `The app ran into an error: ${detail}`,
  less: (what: string): string => `${what}: less`,
  more: (what: string): string => `${what}: more`,
  wholeNumber: (max: number): string => `Enter a whole number from 0 to ${max}.`,
  dateBetween: (first: string, last: string): string => `Choose a date from ${first} to ${last}.`,
  level: (level: string): string => (level === 'KANA' ? 'Kana' : level),
  ratings: { 1: 'Again', 2: 'Hard', 3: 'Good', 4: 'Easy' },
  number,
  percent,
};
