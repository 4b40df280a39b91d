import { type Item } from '@/domain/content/items';

import { wordRomaji } from './romaji';

export const itemRomaji = (item: Item): string =>
  item.kind === 'grammar' ? wordRomaji(item.patternKana, item.pattern) : item.romaji;
