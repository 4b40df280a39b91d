import type { WordLabel } from '@/domain/content/labels';
import type { ExplainedWord } from '@/domain/content/wordByWord';
import { plainSentence } from '@/domain/japanese/ruby';

import type { PlacedExample } from '../entries';
import { hasLabel, isFree, labelInPlace, type Piece, pieceInPlace, pieceOf } from './candidates';
import { LABEL_OF_ROLE, type Part, type Role, splitCompound } from './compounds';
import type { Lexicon, Match } from './lexicon';
import type { Ruling, Rulings } from './rulings';
import { isSpacedEnding, patternTokens, patternWord, runsFrom, studiedWord } from './studied';
import { joined, type Span, type Token, tokensOf } from './tokens';

/** A piece of a sentence, and what became of it. */
export interface Finding {
  piece: Piece;
  /** Counts from 1 the pieces with this text in the sentence. */
  occurrence: number;
  /** The token that the piece is or starts in. */
  token: Token;
  match?: Match;
  ruling?: Ruling;
  /** Absent when the piece is unknown, unsettled, or ruled to have no gloss. */
  word?: ExplainedWord;
}

function toWord(
  { text, reading }: Span,
  match: Match,
  label: WordLabel,
  meaningHere?: string,
): ExplainedWord {
  const { gloss, forms, inflectedAs } = match;
  const suru = inflectedAs === 'suru-verb' && !gloss.word.endsWith('する') ? 'する' : '';
  return {
    text,
    reading,
    dictionaryForm: gloss.word + suru,
    dictionaryReading: gloss.reading + suru,
    label,
    meaning: meaningHere ?? gloss.meaning,
    forms,
    itemId: gloss.itemId,
  };
}

/** Reads one example from left to right. Nothing is glossed by guessing. */
export class SentenceReader {
  private readonly findings: Finding[] = [];
  private readonly tokens: Token[];
  private readonly sentence: string;
  /** What the card itself explains, so that no other word may take it in. */
  private readonly studied: ReadonlySet<Token>;
  private readonly counts = new Map<string, number>();

  constructor(
    private readonly placed: PlacedExample,
    private readonly lexicon: Lexicon,
    private readonly rulings: Rulings,
  ) {
    const { item, example } = placed;
    this.tokens = tokensOf(example.ruby);
    this.sentence = plainSentence(example.ruby);
    this.studied =
      item.kind === 'grammar'
        ? patternTokens(item, this.tokens, lexicon)
        : new Set(this.tokens.filter(({ isMarked }) => isMarked));
  }

  read(): Finding[] {
    const {
      tokens,
      placed: { item },
    } = this;
    let patternEnd = tokens.findIndex((token, at) => token.isMarked && !tokens[at + 1]?.isMarked);
    for (let at = 0; at < tokens.length;) {
      at += this.readStudied(at) || this.readRun(at) || this.readToken(at);
      if (item.kind === 'grammar' && patternEnd >= 0 && at > patternEnd) {
        this.addStudied(tokens[patternEnd]!, patternWord(item, tokens));
        patternEnd = -1;
      }
    }
    return this.findings;
  }

  /** Each `read…` returns how many tokens it took. */
  private readStudied(at: number): number {
    const {
      tokens,
      placed: { item, example },
    } = this;
    if (!this.studied.has(tokens[at]!)) return 0;
    if (item.kind === 'grammar') return 1;
    const { run, match } = studiedWord(item, example, tokens, at, this.lexicon);
    const label = labelInPlace(match, tokens[at + run.length]?.text);
    this.addStudied(tokens[at]!, toWord(joined(run), match, label));
    return run.length;
  }

  /** Several tokens that are one word. A phrase may be meant literally, so a sheet must confirm it. */
  private readRun(at: number): number {
    const { tokens, lexicon } = this;
    const goesOn = (run: Token[]): boolean => {
      const { text } = joined(run);
      return (
        (run.length < 2 && !run[0]!.isParticle) || lexicon.goesOn(text) || text.endsWith('ません')
      );
    };
    for (const run of runsFrom(tokens, at, goesOn).slice(0, -1)) {
      const span = joined(run);
      const all = lexicon.lookUp(span.text, span.reading);
      if (!all.length || run.every(({ isParticle }) => isParticle)) continue;
      const hasStudied = run.some((token) => this.studied.has(token));
      const inflected = all.filter(
        (match) =>
          isFree(match) &&
          isSpacedEnding(match, run) &&
          (!hasStudied || match.inflectedAs === 'suru-verb'),
      );
      const phrases = all.filter(
        (match) =>
          !hasStudied &&
          match.isExact &&
          isFree(match) &&
          // Within a sentence, だ から is the copula and a particle.
          (!at || tokens[at - 1]!.stop || match.gloss.labels[0] !== 'conjunction') &&
          match.spelt.length > joined(run.slice(0, -1)).text.length &&
          // Only grammar starts with a particle: は いる is not はいる.
          (!run[0]!.isParticle || hasLabel(match, 'particle', 'copula', 'pattern')),
      );
      if (hasStudied && this.placed.item.kind === 'vocab') continue;
      if (!inflected.length && !phrases.length) continue;
      const piece = inflected.length
        ? pieceOf(span, inflected)
        : {
            ...span,
            candidates: phrases,
            isDoubtful: !phrases.every((match) => hasLabel(match, 'copula')),
          };
      if (this.settle(piece, at, run.length)) return run.length;
    }
    return 0;
  }

  private readToken(at: number): number {
    const token = this.tokens[at]!;
    const whole = pieceInPlace(this.tokens, at, this.lexicon);
    const isCut = token.isAttached || this.tokens[at + 1]?.isAttached;
    const mayPart =
      isCut || !whole.candidates.length || /^[\d一二三四五六七八九十百千万何数]/.test(token.text);
    const parts = mayPart && !token.isParticle ? this.partsOf(at) : undefined;

    // 一杯 and 一番 may be a number and its counter, and what touches the mark may be an affix.
    const isCounted = parts?.[0]?.role === 'number' && parts.length > 1;
    const isRivalled = isCounted && !whole.candidates.every((match) => hasLabel(match, 'number'));
    const takesParts = parts && (!whole.candidates.length || (isCut && parts.length === 1));
    if (
      !takesParts &&
      this.settle({ ...whole, isDoubtful: whole.isDoubtful || Boolean(isRivalled || isCut) }, at)
    )
      return 1;
    const split = parts ?? this.partsOf(at);
    if (!split) this.findings.push({ piece: { ...whole, candidates: [] }, occurrence: 1, token });
    const { item } = this.placed;
    const pattern = token.isMarked && item.kind === 'grammar' ? item.pattern : '';
    for (const part of split ?? []) {
      const isPattern = part.candidates.some(({ spelt }) => pattern.includes(spelt));
      if (!isPattern) this.settle(part, at, 1, part.role);
    }
    return 1;
  }

  private partsOf(at: number): Part[] | undefined {
    const [token, next] = [this.tokens[at]!, this.tokens[at + 1]];
    const label = this.findings.at(-1)?.word?.label;
    const roles: Partial<Record<WordLabel, Role>> = {
      number: 'number',
      prefix: 'prefix',
      counter: 'counter',
    };
    const after = token.isAttached ? ((label && roles[label]) ?? 'noun') : 'start';
    return splitCompound(token, this.lexicon, after, next?.isAttached ? next.text : '');
  }

  /** Records what the piece is, or that it is unsettled. False when a sheet has it taken apart. */
  private settle(piece: Piece, at: number, length = 1, role?: Role): boolean {
    const token = this.tokens[at]!;
    const occurrence = (this.counts.get(piece.text) ?? 0) + 1;
    this.counts.set(piece.text, occurrence);
    const ruling = this.rulings.find(this.sentence, piece, occurrence);
    if (ruling?.outcome === 'split' && !role) return false;

    const match = ruling
      ? this.ruledMatch(piece, ruling)
      : piece.isDoubtful || piece.candidates[1]
        ? undefined
        : piece.candidates[0];
    const label =
      match &&
      labelInPlace(match, role ? '' : this.tokens[at + length]?.text, role && LABEL_OF_ROLE[role]);
    const word = match && label && toWord(piece, match, label, ruling?.meaningHere);
    const isBareParticle = token.isParticle && length === 1 && !word;
    if (!isBareParticle) this.findings.push({ piece, occurrence, token, match, ruling, word });
    return true;
  }

  /** A sheet may name a word that the spelling does not lead to, whose form is then not given. */
  private ruledMatch({ text, reading, candidates }: Piece, { outcome }: Ruling): Match | undefined {
    if (typeof outcome === 'string') return undefined;
    const known = [...candidates, ...this.lexicon.lookUp(text, reading)];
    return (
      known.find(({ gloss }) => gloss === outcome) ?? {
        gloss: outcome,
        spelt: outcome.word,
        isExact: false,
        forms: [],
      }
    );
  }

  private addStudied(token: Token, word: ExplainedWord): void {
    const piece = { text: word.text, reading: word.reading, candidates: [], isDoubtful: false };
    this.findings.push({ piece, occurrence: 1, token, word });
  }
}
