import { isGrammar, isKana, type Item } from '@/domain/content/items';
import { strings } from '@/strings';

/** What kind of card this is: "N5 word", "N3 grammar", "Hiragana". */
export function captionOf(item: Item): string {
  const { captions } = strings.item;
  if (isKana(item)) return captions[item.script];
  return (isGrammar(item) ? captions.grammar : captions.word)(item.level);
}
