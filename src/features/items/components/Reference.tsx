import { memo } from 'react';

import { DrawnLater } from '@/components/DrawnLater';
import type { VocabItem } from '@/domain/content/items';
import { useAnswerHistory } from '@/features/items/hooks/useAnswerHistory';

import { Forms } from './Forms';
import { SameKanji } from './SameKanji';

const Tables = memo(function Tables({ word }: { word: VocabItem }) {
  return (
    <DrawnLater>
      <Forms item={word} />
      <DrawnLater>{word.kanji && <SameKanji word={word} />}</DrawnLater>
    </DrawnLater>
  );
});

/** The foot of a word's screen. It is out of view at first, so it waits for the curve above it. */
export function Reference({ word }: { word: VocabItem }) {
  return useAnswerHistory(word.id) ? <Tables word={word} /> : null;
}
