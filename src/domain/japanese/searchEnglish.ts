import { escapeRegExp } from './script';
import { Match, type Matcher, NO_MATCH } from './searchPatterns';

const ASIDE = '(?: ?\\([^)\\n]*\\) ?)?';
const WORD_BREAK = `\\)?${ASIDE} \\(?`;
const OPENER = '(?:to (?:be )?|an? |the )';
/** Whoever types "look" or "listen" means "to look at" and "to listen to". */
const PREPOSITION = '(?: (?:at|to|for|of|with))?';

const acrossBrackets = (word: string): string => [...word].map(escapeRegExp).join('[()]?');

function glossMatcher(source: string, unfinished: number): Matcher {
  const gloss = new RegExp(
    `(?:^|[;,] )${ASIDE}${OPENER}?${source}${PREPOSITION}[.!?]?${ASIDE}(?:$|[;,])`,
    'i',
  );
  // Most texts that a short query finds fail this, and need no further test.
  const standsAlone = new RegExp(`(?:^|\\W)${source}(?:$|\\W)`, 'i');
  const rank = (meaning: string): number => {
    if (!standsAlone.test(meaning)) return unfinished;
    return gloss.test(meaning) ? Match.exact : Match.start;
  };
  // There is no word boundary before the sign in "-ness".
  const boundary = /^[\w(]/.test(source) ? '\\b' : '';
  return { finder: new RegExp(boundary + source, 'gi'), rank };
}

/**
 * Matches English from the start of a word, with or without what is in brackets: "wake up" is all
 * of "to wake (someone) up", and "train station" finds "(train) station".
 */
export const meaningMatcher = (query: string): Matcher =>
  glossMatcher(query.split(' ').map(acrossBrackets).join(WORD_BREAK), Match.wordStart);

/** Each base, then the forms that no rule leads back to it. */
const IRREGULAR = new Map(
  `be was were been|become became|begin began begun|bite bitten|blow blew blown|break broke broken
  |bring brought|build built|buy bought|catch caught|choose chose chosen|come came|do did done
  |draw drew drawn|drink drank drunk|drive drove driven|eat ate eaten|fall fell fallen|feel felt
  |fight fought|find found|fly flew flown|forget forgot forgotten|get got|give gave given
  |go went gone|grow grew grown|hang hung|have has had|hear heard|hide hid hidden|hold held
  |keep kept|know knew known|leave left|lend lent|lose lost|make made|mean meant|meet met|pay paid
  |ride rode ridden|run ran|say said|see saw seen|sell sold|send sent|sing sang sung|sit sat
  |sleep slept|speak spoke spoken|spend spent|stand stood|steal stole stolen|swim swam swum
  |take took taken|teach taught|tell told|think thought|throw threw thrown|understand understood
  |wake woke woken|wear wore worn|win won|write wrote written|child children|foot feet|man men
  |mouse mice|person people|tooth teeth|woman women`
    .split('|')
    .flatMap((line) => {
      const [base = '', ...forms] = line.trim().split(' ');
      return forms.map((form) => [form, base] as const);
    }),
);

/** A rule may make a word that does not exist, which then finds nothing. */
const ENDINGS: [RegExp, string][] = [
  [/^(\w{2,}[^s])s$/, '$1'],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/(\w\w)ie[sd]$/, '$1y'],
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/([aeiouy]\w*)ing$|([aeiouy]\w*[^e])ed$/, '$1$2'],
  [/([aeiouy]\w*)(?:ing|ed)$/, '$1e'],
  [/(\w\w)(\w)\2(?:ing|ed)$/, '$1$2'],
  [/^(\w)ying$/, '$1ie'],
];

/** Meanings are in American English. */
const inAmerican = (word: string): string =>
  word
    .replace(/(\w\w)our/, '$1or')
    .replace(/tre(?=s?$)/, 'ter')
    .replace(/(\w{3})is(?=e|ing|ation)/, '$1iz')
    .replace(/^grey$/, 'gray');

const basesOf = (word: string): string[] => [
  ...ENDINGS.flatMap(([ending, base]) => (ending.test(word) ? word.replace(ending, base) : [])),
  ...[IRREGULAR.get(word) ?? []].flat(),
];

/** Matches "dogs", "a dog" and "eating" as a meaning has them. Undefined when that adds nothing. */
export function baseFormMatcher(query: string): Matcher | undefined {
  const bare = query.replace(new RegExp(`^${OPENER}`), '');
  const words = bare
    .split(' ')
    .map((word) =>
      [...new Set([word, inAmerican(word)])].flatMap((each) => [each, ...basesOf(each)]),
    );
  const isInflected = words.some((forms) => forms.length > 1);
  if (!isInflected && bare === query) return undefined;
  const source = words
    .map((forms) => `(?:${forms.map(acrossBrackets).join('|')})`)
    .join(WORD_BREAK);
  // "Cars" is not the start of "carrot".
  return glossMatcher(source, isInflected ? NO_MATCH : Match.wordStart);
}
