import { count } from './format';

export const item = {
  title: 'Item',
  captions: {
    word: (level: string): string => `${level} word`,
    grammar: (level: string): string => `${level} grammar`,
    hiragana: 'Hiragana',
    katakana: 'Katakana',
  },
  listen: 'Listen',
  listenTo: (text: string): string => `Listen: ${text}`,
  listenToExample: 'Listen to the example',
  noVoice: 'Install a Japanese voice in system settings',
  plainForm: 'Plain form',
  structure: 'Structure',
  hint: 'As in',
  addBookmark: 'Add bookmark',
  removeBookmark: 'Remove bookmark',
  missing: 'This item is no longer in the decks',
  missingDetail: 'Go back and choose another.',
  explains: 'Explains this label',
  partner: (isTransitive: boolean): string =>
    isTransitive ? 'Transitive partner' : 'Intransitive partner',
  partnerElsewhere: 'This level holds the verb’s transitive or intransitive partner',
  forms: 'Forms',
  formNames: {
    plain: 'Plain',
    negative: 'Negative',
    past: 'Past',
    pastNegative: 'Past negative',
    te: 'て-form',
    polite: 'Polite',
  },
};

export const memory = {
  title: 'Your memory',
  unseen: 'You have not studied this yet. It will come up as a new card when its turn arrives.',
  recall: 'Chance of recalling it now',
  nextReview: (date: string): string => `Next review, ${date}`,
  reasons: {
    missed: 'You missed it last time, so it returns after 10 minutes.',
    firstGood: 'You knew it at first sight, so it gets one check the next day.',
    longest: 'You know it so well that it waits the longest gap, a year.',
  },
  fades: (days: number, recall: string): string =>
    `It returns ${count(days, 'day')} after your last answer, by when your chance of recalling it has fallen to ${recall}.`,
  curve: (answers: number, recall: string): string =>
    `Forgetting curve over ${count(answers, 'answer')}. The chance of recall is now ${recall}.`,
  today: 'Now',
  answers: 'Past answers',
  answerDetail: (seconds: number, flipped: boolean, synced: boolean): string =>
    [`${seconds.toFixed(1)} s`, flipped && 'flipped', !synced && 'not synced yet']
      .filter(Boolean)
      .join(' · '),
  showAll: (answers: number): string => `Show all ${answers}`,
  arriving: 'Earlier answers will show after the next sync.',
};
