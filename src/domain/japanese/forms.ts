/** The rows of a table of forms, in order. */
export const FORMS = [
  'plain',
  'negative',
  'past',
  'pastNegative',
  'te',
  'polite',
  'politeNegative',
  'politePast',
  'tai',
  'potential',
  'passive',
  'causative',
  'volitional',
  'ba',
  'tara',
] as const;
export type Form = (typeof FORMS)[number];

/** Every form that a word of a sentence may be in, or have passed through. */
export const SENTENCE_FORMS = [
  ...FORMS,
  'politePastNegative',
  'politeVolitional',
  'potentialOrPassive',
  'causativePassive',
  'imperative',
  'nasai',
  'stem',
  'zu',
  'naide',
  'tari',
  'nagara',
  'sou',
  'sugiru',
  'garu',
  'teiru',
  'teshimau',
  'teoku',
  'adverbial',
  'beforeNoun',
  'sa',
] as const;
export type SentenceForm = (typeof SENTENCE_FORMS)[number];

/** The forms that an editor can switch on or off for a word, by the name that sheets use. */
const GROUPS = {
  negative: ['negative', 'pastNegative', 'politeNegative'],
  past: ['past', 'pastNegative', 'politePast'],
  te: ['te'],
  polite: ['polite', 'politeNegative', 'politePast'],
  tai: ['tai'],
  potential: ['potential'],
  passive: ['passive'],
  causative: ['causative'],
  volitional: ['volitional'],
  conditional: ['ba', 'tara'],
} satisfies Record<string, Form[]>;
type Group = keyof typeof GROUPS;
const GROUP_NAMES = Object.keys(GROUPS) as Group[];
const NEED_A_WILL: readonly Group[] = ['tai', 'potential', 'passive', 'causative', 'volitional'];

export const FORM_RULES = [
  'none',
  'involuntary',
  ...GROUP_NAMES.flatMap((group) => [`no-${group}`, `with-${group}`] as const),
] as const;
export type FormRule = (typeof FORM_RULES)[number];

/** The forms that people use of a word, of those that its class has. */
export function formsInUse(rules: readonly FormRule[], isTransitive: boolean): Form[] {
  if (rules.includes('none')) return [];
  const isUnused = (group: Group): boolean =>
    rules.includes(`no-${group}`) ||
    (!rules.includes(`with-${group}`) &&
      ((group === 'passive' && !isTransitive) ||
        (rules.includes('involuntary') && NEED_A_WILL.includes(group))));
  const unused: Form[] = GROUP_NAMES.filter(isUnused).flatMap((group) => GROUPS[group]);
  return FORMS.filter((form) => !unused.includes(form));
}
