import { count, number } from './format';

export const home = {
  title: 'Study',
  start: 'Start',
  waiting: (due: number, fresh: number): string =>
    [due && `${number(due)} due`, fresh && `${number(fresh)} new`].filter(Boolean).join(' · '),
  nothingDue: (countdown: string): string => `Nothing due — next review ${countdown}`,
  nothingScheduled: 'Nothing to study',
  nothingScheduledDetail:
    'Choose a level below, or raise the daily limit of new cards in Settings.',
  seeForecast: 'See the forecast',
  laterToday: (cards: number, time: string): string => `${number(cards)} more at ${time}`,
  fetching: 'Fetching your schedule…',
  fetchFailed: 'Your schedule has not arrived yet',
  fetchFailedDetail: 'Connect to the internet once, and you can study offline from then on.',
  noDecks: 'The server has no decks yet',
  noDecksDetail: 'There will be something to study once its editor has published them.',
  dueElsewhere: (cards: number): string => `${count(cards, 'review')} due in this level`,
  due: 'Due now',
  fresh: 'New available',
  done: 'Done today',
  streak: 'Day streak',
  levels: 'Your levels',
  activeLevels: 'Active levels',
  started: (started: number, total: number): string =>
    `${number(started)} of ${number(total)} started`,
};

export const round = {
  leave: 'End round',
  position: (position: number, total: number): string => `${position} / ${total}`,
  progress: 'Round progress',
  known: 'Known',
  notYet: 'Not yet',
  flip: 'Flip',
  furigana: 'Furigana',
  romaji: 'Romaji',
  undo: 'Undo',
  wasWrong: 'I was wrong',
  lastAnswer: 'Last answer',
  showAnswer: 'Opens the whole card',
  returns: (when: string): string => `Back ${when}`,
  stripHint: 'Swipe from memory. The answer shows here, so there is no need to flip.',
  saveFailed: 'Your answer could not be saved. Free some space on this device and try again.',
  guide: {
    title: 'How rounds work',
    right: 'Swipe right if you know it: Easy in under 3 seconds, otherwise Good.',
    left: 'Swipe left if you don’t: Again. Either way, the answer then shows here.',
    flip: 'Tap to flip only when stuck: a flipped card counts as Hard at best.',
    keys: 'Keys: → known, ← not yet, Space flips, Z undoes, W for “I was wrong”.',
  },
};

export const summary = {
  title: 'Round complete',
  answered: (cards: number): string => `${count(cards, 'card')} answered`,
  accuracy: 'Accuracy',
  nextDue: 'Next review',
  cards: 'This round',
  nextRound: 'Next round',
  done: 'Done',
};
