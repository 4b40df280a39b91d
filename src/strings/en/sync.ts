import { count } from './format';

const records = {
  answers: (amount: number): string => count(amount, 'answer'),
  bookmarks: (amount: number): string => count(amount, 'bookmark'),
  settings: (): string => 'your settings',
};

export const sync = {
  lastSync: (moment: string | null): string =>
    moment ? `Last synced ${moment}` : 'Not synced yet',
  waiting: (answers: number): string =>
    answers ? `${count(answers, 'answer')} waiting` : 'No answers waiting',
  syncNow: 'Sync now',
  recovering: 'Checking that the server has all of your answers.',
  noConnection: 'The last try did not get through. It will try again by itself.',
  steps: {
    recovery: 'earlier answers',
    answers: 'answers',
    settings: 'settings',
    bookmarks: 'bookmarks',
    changes: 'schedule',
    history: 'history',
    clock: 'time',
    entitlement: 'subscription',
    decks: 'decks',
  },
  failed: (steps: string[], cause: string): string => `Not synced: ${steps.join(', ')}. ${cause}`,
  refused: (kind: keyof typeof records, amount: number, reason: string): string =>
    `The server would not take ${records[kind](amount)}, kept on this device. ${reason}`,
};
