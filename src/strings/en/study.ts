import { count, number } from './format';

export const home = {
  title: 'Study',
  start: 'Start',
  waiting: (due: number, fresh: number): string =>
    [due && `${number(due)} due`, fresh && `${number(fresh)} new`].filter(Boolean).join(' · '),
  arriving: 'Preparing…',
  waitingFor: (levels: string): string => `Waiting for ${levels}`,
  studyMeanwhile: 'Study what is here',
  nothingDue: (countdown: string): string => `Nothing due — next review ${countdown}`,
  nothingScheduled: 'Nothing to study',
  nothingScheduledDetail:
    'Choose a level below, or raise the daily limit of new cards in Settings.',
  seeForecast: 'See the forecast',
  laterToday: (cards: number, time: string): string =>
    cards === 1 ? `1 more at ${time}` : `${number(cards)} more today, the first at ${time}`,
  freshTomorrow: (cards: number, countdown: string): string =>
    `${count(cards, 'new card')} ${countdown}, at midnight`,
  fetching: 'Fetching your schedule…',
  fetchFailed: 'Your schedule has not arrived yet',
  fetchFailedDetail: 'Connect to the internet once, and you can study offline from then on.',
  noDecks: 'The server has no decks yet',
  noDecksDetail: 'There will be something to study once its editor has published them.',
  dueElsewhere: (cards: number): string => `${count(cards, 'review')} due in this level`,
  due: 'Due now',
  fresh: 'New available',
  freshHeld: 'New on hold',
  done: 'Done today',
  streak: 'Day streak',
  levels: 'Your levels',
  activeLevels: 'Active levels',
  started: (started: number, total: number): string =>
    `${number(started)} of ${number(total)} started`,
  source: (level: string): string => `New cards come from ${level}.`,
  sourceWithKana: (level: string): string => `New cards come from Kana and ${level} in turns.`,
  begins: (level: string, day: string): string => `${level} begins ${day}.`,
  skipTo: (level: string): string => `Skip to ${level}`,
  skipDetail: 'Skipping switches the earlier levels off. Their reviews go on.',
  dismiss: 'Dismiss',
  startingPoint: 'Where are you starting?',
  startingPointDetail: 'Choose the level that you are studying for.',
  noKanaYet: 'I can’t read kana yet',
  beginAt: (level: string): string => `Begin at ${level}`,
  tuneOffer: 'Tune the schedule to your memory?',
  tuneOfferDetail:
    'You have done enough reviews for it to learn how fast you forget. Review days and mastery will move, and Settings can undo it.',
  tuning: 'Tuning your schedule…',
  tuningDetail: 'The result shows here shortly, once you are online.',
  tuned: 'Your schedule is tuned',
};
