import { useLocalSearchParams } from 'expo-router';

import { Heading } from '@/components/Heading';
import { Notice, Waiting } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { BookmarkToggle } from '@/features/bookmarks/components/BookmarkToggle';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { useLevelOfItem } from '@/features/decks/hooks/useLevelOfItem';
import { captionOf } from '@/features/items/caption';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { ItemSections } from '@/features/items/components/ItemSections';
import { goBack } from '@/hooks/navigation';
import { strings } from '@/strings';

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useItems([id]);
  // Until its deck is read, what is found is still the item that the screen was drawn ahead with.
  const item = found?.find((each) => each.id === id);
  const level = useLevelOfItem(id);

  return (
    <Screen
      header={
        <Heading title={item ? captionOf(item) : strings.item.title} onBack={goBack}>
          {item && <BookmarkToggle itemId={item.id} />}
        </Heading>
      }
    >
      {!item && found?.length !== 0 && <Waiting />}
      {found?.length === 0 &&
        (level ? (
          <MissingLevels levels={[level]} reasonFor={() => strings.item.elsewhere} />
        ) : (
          <Notice glyph="search" title={strings.item.missing} detail={strings.item.missingDetail} />
        ))}
      {item && (
        <>
          <Panel>
            <ItemAnswer item={item} showsRomaji whole withoutComparisons />
          </Panel>
          <ItemSections item={item} />
        </>
      )}
    </Screen>
  );
}
