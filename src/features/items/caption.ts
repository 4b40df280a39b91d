import { type Item } from '@/domain/content/items';
import { strings } from '@/strings';

/** What kind of card this is: "N5 word", "N3 grammar", "Hiragana". */
export function captionOf(item: Item): string {
  const { captions } = strings.item;
  if (item.kind === 'kana') return captions[item.script];
  return (item.kind === 'grammar' ? captions.grammar : captions.word)(item.level);
}
