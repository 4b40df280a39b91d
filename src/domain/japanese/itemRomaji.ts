import { isGrammar, type Item } from '@/domain/content/items';

import { wordRomaji } from './romaji';

export const itemRomaji = (item: Item): string =>
  isGrammar(item) ? wordRomaji(item.patternKana, item.pattern) : item.romaji;
