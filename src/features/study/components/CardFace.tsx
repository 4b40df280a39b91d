import { type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { Pressable, View } from '@/components/primitives';
import { type Item, writtenForm } from '@/domain/content/items';
import { BookmarkToggle } from '@/features/bookmarks/components/BookmarkToggle';
import { strings } from '@/strings';

import { FlipSurface } from './FlipSurface';

/** Less than the face's own padding is nothing more to see. */
const PADDING = 14;
/** By here the word has begun to leave the view. */
const WORD_DEPTH = 16;
const PAGE_SHARE = 0.7;

interface Props {
  item: Item;
  /** What kind of card it is. The word takes its place once it is scrolled away. */
  caption: ReactNode;
  onFlip(): void;
  children: ReactNode;
}

/** The one part of a round that scrolls. It keeps the word in view, and says when there is more. */
export function CardFace({ item, caption, onFlip, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const extent = useRef({ view: Infinity, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);
  const [hasLeftWord, setHasLeftWord] = useState(false);

  function measured(change: Partial<typeof extent.current>): void {
    const { view, content, offset } = Object.assign(extent.current, change);
    setHasMore(content - view - offset > PADDING);
    setHasLeftWord(offset > WORD_DEPTH);
  }
  const pageDown = (): void =>
    scroller.current?.scrollTo({ y: extent.current.offset + extent.current.view * PAGE_SHARE });

  return (
    <>
      <FlipSurface onFlip={onFlip} className="flex-row items-center gap-2 pl-4 pr-1 pt-0.5">
        <View className="flex-1 flex-row items-center gap-2">
          {hasLeftWord ? (
            <Copy japanese variant="large" className="line-clamp-1 shrink">
              {writtenForm(item)}
            </Copy>
          ) : (
            caption
          )}
        </View>
        <BookmarkToggle itemId={item.id} />
      </FlipSurface>
      <ScrollView
        ref={scroller}
        className="web:touch-pan-y"
        contentContainerClassName="grow"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measured({ view: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => measured({ content })}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
      >
        <FlipSurface onFlip={onFlip} className="grow px-4 pb-3">
          {children}
        </FlipSurface>
      </ScrollView>
      {hasMore && (
        <Pressable
          role="button"
          onPress={pageDown}
          className="absolute inset-x-0 bottom-0 min-h-11 justify-end active:opacity-80"
        >
          <View className="flex-row items-center justify-center gap-1 border-t border-border bg-surface py-1">
            <Copy variant="label" tone="primary">
              {strings.round.more}
            </Copy>
            <Icon glyph="below" tone="primary" size={16} />
          </View>
        </Pressable>
      )}
    </>
  );
}
