import { count, number } from './format';

type Kind = 'vocab' | 'grammar' | 'kana';

export const round = {
  leave: 'End round',
  position: (position: number, total: number): string => `${position} / ${total}`,
  progress: 'Round progress',
  /** What the left and the right swipe are called at each moment. */
  answers: {
    meeting: { missed: 'Again', known: 'I know it' },
    lesson: { missed: 'Again', known: 'Got it' },
    recall: { missed: 'Again', known: 'Known' },
    check: { missed: 'Stays new', known: 'Known' },
  },
  flip: 'Flip',
  learn: 'Learn it',
  goOn: 'Continue',
  fresh: 'New',
  knowIt: 'Know it already?',
  knowItDetail: 'If so, swipe right. If not, tap to learn it.',
  more: 'More',
  furigana: 'Furigana',
  romaji: 'Romaji',
  undo: 'Undo',
  wasWrong: 'I was wrong',
  lastAnswer: 'Last answer',
  showAnswer: 'Opens the whole card',
  due: (when: string): string => `Due ${when}`,
  dueBehind: (when: string, cards: number): string => `Due ${when}, behind ${count(cards, 'card')}`,
  hints: {
    meeting:
      'A new card is not a test: flipping it is the lesson. You can try it again after the round.',
    recall: 'Swipe from memory. The answer shows here, so there is no need to flip.',
  },
  saveFailed: 'Your answer could not be saved. Free some space on this device and try again.',
  guide: {
    title: 'How rounds work',
    meeting: {
      title: 'A new card',
      right: 'Swipe right if you know it already.',
      flip: 'If not, tap it to learn it. You can try it again after the round.',
      after: 'Once flipped, “Got it” counts as Hard and “Again” brings it back sooner.',
    },
    recall: {
      title: 'A review',
      right: 'Swipe right if you remember. The answer shows here.',
      left: 'Swipe left if you don’t, and read it in your own time.',
      flip: 'No need to flip: a flipped card counts as Hard at best.',
      rated: 'Swipe right if you remember: Easy in under 3 seconds, otherwise Good.',
    },
    keys: 'Keys: → known, ← again, Space flips, Z undoes, W for “I was wrong”. After a miss, ←, → or Space goes on.',
  },
};

function newCards(kinds: readonly Kind[]): string {
  const areAll = (kind: Kind): boolean => kinds.every((other) => other === kind);
  if (areAll('kana')) return `${kinds.length} new kana`;
  if (areAll('vocab')) return count(kinds.length, 'new word');
  return count(kinds.length, areAll('grammar') ? 'new pattern' : 'new card');
}

export const summary = {
  newMet: (kinds: readonly Kind[]): string => `${newCards(kinds)} met`,
  recalled: (recalled: number, reviews: number): string => `${recalled} of ${reviews} recalled`,
  reviewsRecalled: (recalled: number, reviews: number): string =>
    `${recalled} of ${count(reviews, 'review')} recalled`,
  answered: (cards: number): string => `${count(cards, 'card')} answered`,
  accuracy: 'Accuracy',
  countsNew: 'Accuracy counts new cards too, which nobody is expected to know at first sight.',
  reviewsAlone: (share: string): string => `For your reviews alone, it is ${share}.`,
  nextDue: 'Next review',
  reviews: 'Reviews',
  met: 'New cards',
  justMet: 'Just met',
  knownAlready: 'Knew it',
  nextRound: 'Next round',
  done: 'Done',
};

export const secondTry = {
  begin: 'Try them again',
  offer: (cards: number): string => `${count(cards, 'card')} to practise. It changes no schedule.`,
  title: 'Second try',
  leave: 'End second try',
  toGo: (cards: number): string => `${cards} to go`,
  hint: 'Swipe from memory. A card that you miss comes round again, until you have known each once.',
  practice: 'Practice',
  complete: 'Second try complete',
  known: (cards: number): string => (cards === 1 ? '1 card known' : `All ${cards} known`),
  outcome: (when: string): string =>
    `That was practice, so your schedule is as the round left it. Your next review is ${when}.`,
};

export const tricky = {
  mark: 'Tricky',
  missed: (times: number): string => `Missed ${count(times, 'time')}`,
  misses: (times: number): string => `${number(times)} misses`,
  title: 'Tricky cards',
  detail: (misses: number): string =>
    `Missed ${misses} times or more, and not yet mastered. A round teaches each again when you miss it.`,
  showMore: (cards: number): string => `Show ${number(cards)} more`,
  elsewhere: (cards: number): string => `${number(cards)} in levels that are not on this device`,
};
