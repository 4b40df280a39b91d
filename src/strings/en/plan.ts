import { count, number, percent } from './format';

const aDay = (pace: number): string => `${count(pace, 'new card')} a day`;
/** "5 days", "7 weeks", "9 months", rounded down. */
function span(days: number): string {
  if (days < 14) return count(days, 'day');
  return days < 183
    ? count(Math.floor(days / 7), 'week')
    : count(Math.floor(days / 30.44), 'month');
}
const minutes = (value: number): string =>
  value < 0.5 ? 'under 1 min' : `${number(Math.round(value))} min`;

export const plan = {
  title: 'Your plan',
  working: 'Working out your plan…',
  open: 'See the plan',
  setDate: 'Set an exam date',
  levels: (names: string[]): string =>
    names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join(''),

  finish: (pace: number, levels: string, day: string): string =>
    `At ${aDay(pace)}, you meet the last card of ${levels} ${day}.`,
  noLevels: 'No level is on, so no new cards come.',
  allMet: (levels: string): string => `You have met every card of ${levels}.`,
  paused: (unseen: number): string =>
    `New cards are set to 0 a day, with ${number(unseen)} still to meet.`,

  examToday: 'Your exam is today. Good luck!',
  onlyReviews: (date: string): string => `Only reviews are left until your exam on ${date}.`,
  inTime: (days: number, date: string): string =>
    `That leaves ${span(days)} to review before your exam on ${date}.`,
  tight: (days: number, date: string): string =>
    `That leaves ${days ? `only ${span(days)}` : 'no time'} to review before your exam on ${date}.`,
  late: (days: number, date: string): string => `That is ${span(days)} after your exam on ${date}.`,
  examOn: (date: string): string => `Your exam is on ${date}.`,
  needs: (pace: number): string => `To leave three weeks for review, learn ${pace} a day.`,
  outOfReach: (pace: number): string =>
    `Even ${pace} a day is not enough to leave three weeks for review.`,
  lastWeeks: 'With under three weeks to go, reviews matter more than new cards.',
  shortcuts: (hasSeveralLevels: boolean): string =>
    `It may help to check what you know${hasSeveralLevels ? ', or to switch off a level' : ''}.`,
  adopt: (pace: number): string => `Learn ${pace} a day`,

  exam: 'Exam date',
  examDetail: 'The JLPT is held on the first Sundays of July and December.',
  otherDate: 'Another date',
  noExam: 'No exam',
  passed: (date: string): string => `Your exam date, ${date}, has passed`,
  passedDetail: 'When is your next one?',

  yours: 'Your pace',
  suggested: 'Suggested',
  highest: 'The most',
  lastCard: 'Last new card',
  minutesNow: 'Daily time now',
  minutesAtPeak: 'At its peak',
  recall: 'Recall on exam day',
  aDay: (pace: number): string => `${pace} a day`,
  none: '–',
  minutes,

  examDay: 'On exam day',
  recallAt: (share: number, pace: number): string => `${percent(share)} at ${pace} a day`,
  recallChart: (levels: string, lines: string[]): string =>
    `Recall of ${levels} on exam day: ${lines.join(', ')}`,
  recallMeaning: (levels: string): string =>
    `Recall is the share of this app’s ${levels} cards that you should recall. It is not your chance of passing, and cards that you have not met count as unknown.`,
  recallNeedsDate: 'With an exam date, this shows how much you should recall on the day.',
  today: 'Today',

  basis: 'How this is worked out',
  method:
    'Your cards are run forward through the schedule, with every day’s reviews done. A missed day moves the plan.',
  habits: (firstKnown: number, knownSeconds: number, missedSeconds: number): string =>
    `you know ${percent(firstKnown)} of new cards already, and spend ${Math.round(knownSeconds)} s on a card that you know and ${Math.round(missedSeconds)} s on a miss.`,
  ownHabits: (habits: string): string =>
    `It goes by your latest answers and how often you forget: ${habits}`,
  assumedHabits: (answers: number, habits: string): string =>
    `Until it has ${number(answers)} answers to go by, it assumes that you forget at the usual rate, that ${habits}`,
};

export const catchUp = {
  title: (target: number): string => `Catch up with ${number(target)} today`,
  met: 'Today’s target is met',
  progress: (done: number, target: number): string =>
    `${number(done)} of ${number(target)} reviews`,
  timeLeft: (value: number): string =>
    value < 1 ? 'Under a minute to go.' : `About ${minutes(value)} to go.`,
  caughtUp: (day: string): string => `Meet each day’s target and you are caught up ${day}.`,
  freshWait: 'New cards wait until you have caught up.',
};
