import type { VocabItem } from '@/domain/content/items';
import { formTables } from '@/domain/japanese/conjugation';
import { wordRomaji } from '@/domain/japanese/romaji';
import { parseWords, plainSentence } from '@/domain/japanese/ruby';

type Word = Pick<VocabItem, 'kanji' | 'kana' | 'partOfSpeech'>;

const SURU_FOLLOWS = /^(す[るれべ]|し[てたなまよつ、]|さ[せれ]|せず|でき)/;
const COPULA_FOLLOWS = /^(な|だ|で[すし]|じゃ)/;

/** 食べる, 勉強する, 高い, 静かだ. A word that takes both する and だ follows its example. */
export function plainFormOf(word: Word, exampleRuby: string): string | undefined {
  const tables = formTables(word);
  const written = word.kanji ?? word.kana;
  const fromMark = plainSentence(exampleRuby.slice(exampleRuby.indexOf('*')));
  const after = fromMark.slice(fromMark.indexOf(written) + written.length);
  const shown =
    (SURU_FOLLOWS.test(after) && 'suru-verb') || (COPULA_FOLLOWS.test(after) && 'na-adjective');
  return (tables.find(({ label }) => label === shown) ?? tables[0])?.forms[0]?.written;
}

/** A phrase is spaced as its example spaces it: katami ga semai. */
export function headwordRomaji({ kanji, kana }: Word, exampleRuby: string): string {
  const marked = parseWords(exampleRuby)
    .map((word) => word.filter((segment) => segment.marked))
    .filter((word) => word.length);
  return wordRomaji(kana, kanji ?? kana, marked);
}
