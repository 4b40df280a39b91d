import { parseWords, type RubySegment } from '@/domain/japanese/ruby';

export interface Span {
  text: string;
  reading: string;
}

/** A word as the annotation spaces it, without punctuation, and cut where the mark starts or ends. */
export interface Token extends Span {
  segments: RubySegment[];
  isMarked: boolean;
  isParticle: boolean;
  /** The punctuation after it. */
  stop: string;
  /** No space parts it from the token before. */
  isAttached: boolean;
}

const PUNCTUATION = /([、。！？!?「」『』（）…・〜：―]+)/;
const PARTICLES = new Set(
  `は が を に へ で と も の や か ね ねえ よ な なあ わ ぞ ぜ さ し ば ん から まで より など だけ しか ほど
  こそ さえ すら ずつ ので のに けど けれど って とか かな かなあ かしら かい よね には では とは にも でも
  なら なので なのに なんて なんか くらい ぐらい ばかり のみ かも とも っけ やら ながら つつ`.split(
    /\s+/,
  ),
);

const OPENS = /[。！？!?「]$/;

const emptyToken = (isMarked: boolean, isAttached: boolean): Token => ({
  text: '',
  reading: '',
  segments: [],
  isMarked,
  isAttached,
  isParticle: false,
  stop: '',
});

export function tokensOf(ruby: string): Token[] {
  const tokens: Token[] = [];
  for (const word of parseWords(ruby)) {
    let open: Token | undefined;
    for (const { text: whole, reading, marked } of word) {
      for (const [at, text] of (reading ? [whole] : whole.split(PUNCTUATION)).entries()) {
        const last = tokens.at(-1);
        if (at % 2) {
          if (last) last.stop += text;
          open = undefined;
        } else if (text) {
          if (open?.isMarked !== marked) tokens.push((open = emptyToken(marked, Boolean(open))));
          open.segments.push({ text, reading, marked });
          open.text += text;
          open.reading += reading ?? text;
        }
      }
    }
  }
  for (const [at, token] of tokens.entries()) {
    // At the start of a sentence, でも and ねえ are words.
    token.isParticle = at > 0 && PARTICLES.has(token.text) && !OPENS.test(tokens[at - 1]!.stop);
  }
  return tokens;
}

export const joined = (spans: readonly Span[], gap = ''): Span => ({
  text: spans.map(({ text }) => text).join(gap),
  reading: spans.map(({ reading }) => reading).join(gap),
});

export const unvoiced = (reading: string): string =>
  reading.charAt(0).normalize('NFD').charAt(0) + reading.slice(1);
