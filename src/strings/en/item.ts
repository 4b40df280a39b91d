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
  politeForm: 'Polite',
  particles: 'Used as',
  spellings: 'Also written',
  hint: 'As in',
  more: (examples: number, kind: 'vocab' | 'grammar', comparisons: number): string =>
    [
      examples > 0 && count(examples, kind === 'vocab' ? 'more sense' : 'more example'),
      comparisons > 0 && `${comparisons} to compare`,
    ]
      .filter(Boolean)
      .join(' · '),
  wordByWord: 'Word by word',
  met: 'Met',
  /** "Polite past of the passive of 言う", from the steps in the order that they are taken. */
  formOf: (steps: readonly string[], word: string): string =>
    `${[...steps]
      .reverse()
      .map((step) => step.replace(/^(Plain|Polite|Past|Negative|Adverbial)$/, '$1 form'))
      .map((step, index) => (index ? step.toLowerCase() : step))
      .join(' of the ')} of ${word}`,
  counting: 'Counting',
  howMany: 'How many',
  irregular: (reading: string): string => `${reading}, irregular`,
  irregularMark: '*',
  irregularKey: '* Irregular: not just the number and then the counter.',
  sameKanji: 'Words with the same kanji',
  moreWith: (words: number, kanji: string): string => `${words} more with ${kanji}`,
  elsewhere: 'Download this level to open the item',
  explainsTerm: 'Shows how this form is made',
  rule: (from: string, to: string): string =>
    !from ? (to ? `Add ${to}` : 'No change') : to ? `${from} → ${to}` : `Drop ${from}`,
  exception: 'Exception',
  addBookmark: 'Add bookmark',
  removeBookmark: 'Remove bookmark',
  missing: 'This item is no longer in the decks',
  missingDetail: 'Go back and choose another.',
  explains: 'Explains this label',
  partner: (isTransitive: boolean): string =>
    isTransitive ? 'Transitive partner' : 'Intransitive partner',
  partnerElsewhere: 'This level holds the verb’s transitive or intransitive partner',
  compare: { vocab: 'Don’t confuse with', grammar: 'Compare with' },
  forms: 'Forms',
  formNames: {
    plain: 'Plain',
    negative: 'Negative',
    past: 'Past',
    pastNegative: 'Past negative',
    te: 'て-form',
    polite: 'Polite',
    politeNegative: 'Polite negative',
    politePast: 'Polite past',
    tai: 'たい-form (want to)',
    potential: 'Potential',
    passive: 'Passive',
    causative: 'Causative',
    volitional: 'Volitional',
    ba: 'ば-form (if)',
    tara: 'たら-form (if, when)',
    politePastNegative: 'Polite past negative',
    politeVolitional: 'Polite volitional',
    potentialOrPassive: 'Potential or passive',
    causativePassive: 'Causative passive',
    imperative: 'Imperative',
    nasai: 'なさい command',
    stem: 'Stem',
    zu: 'Literary negative',
    naide: 'ないで-form',
    tari: 'たり-form (things like)',
    nagara: 'ながら-form (while)',
    sou: 'そう-form (looks like)',
    sugiru: 'すぎる-form (too much)',
    garu: 'がる-form (shows signs of)',
    teiru: 'Shortened ている',
    teshimau: 'Shortened てしまう',
    teoku: 'Shortened ておく',
    adverbial: 'Adverbial',
    beforeNoun: 'Noun-modifying form',
    sa: 'さ-form (as a noun)',
  },
};

/** What each term of a pattern's structure is. The rules under it come from the conjugations. */
export const structureTerms = {
  dictionary: 'The form that a verb is listed in.',
  plain: 'Any form without です or ます: present or past, affirmative or negative.',
  masuStem: 'The polite form without ます.',
  polite: 'The polite form, which ends in ます.',
  te: 'The form that links a word to what follows.',
  past: 'The plain past.',
  naiStem: 'The plain negative without ない.',
  negative: 'The plain negative.',
  ba: 'The form for “if”.',
  tara: 'The plain past with ら added, for “if” or “when”.',
  volitional: 'The plain form for “let’s” or “I will”.',
  potential: 'The form for “can”.',
  passive: 'The form for having something done to you.',
  causative: 'The form for making or letting someone do it.',
  imperative: 'The blunt command.',
  adjectiveStem: 'An adjective without its last い or な.',
};

export const memory = {
  title: 'Your memory',
  unseen: 'You have not studied this yet. It will come up as a new card when its turn arrives.',
  levelOff: (level: string): string =>
    `You have not studied this yet. Switch ${level} on for it to come up as a new card.`,
  noNewCards: 'You have not studied this yet, and new cards are set to 0 a day in Settings.',
  recall: 'Chance of recalling it now',
  nextReview: (date: string): string => `Next review, ${date}`,
  missed: 'Missed',
  lastAnswer: 'At your last answer',
  overdue: 'Due now',
  dueSince: (when: string): string => `Since ${when}`,
  reasons: {
    missed: 'A missed card is due again 10 minutes later.',
    firstGood: 'You knew it at first sight, so it gets one check the next day.',
    longest: 'You know it so well that it waits the longest gap, a year.',
  },
  fades: (days: number, recall: string, isDue: boolean): string =>
    `It ${isDue ? 'came' : 'is'} due ${count(days, 'day')} after your last answer, by when your chance of recalling it ${isDue ? 'had' : 'has'} fallen to ${recall}.`,
  curve: (answers: number, misses: number): string =>
    `Forgetting curve over ${count(answers, 'answer')}, ${misses} missed.`,
  today: 'Now',
  answers: 'Past answers',
  answerDetail: (seconds: number, flipped: boolean, synced: boolean): string =>
    [`${seconds.toFixed(1)} s`, flipped && 'flipped', !synced && 'not synced yet']
      .filter(Boolean)
      .join(' · '),
  showAll: (answers: number): string => `Show all ${answers}`,
  arriving: 'Earlier answers will show after the next sync.',
};
