import { useLocalSearchParams } from 'expo-router';

import { DrawnLater } from '@/components/DrawnLater';
import { GlyphButton } from '@/components/GlyphButton';
import { Heading } from '@/components/Heading';
import { Notice, Waiting } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { isVocab } from '@/domain/content/items';
import { MissingLevels } from '@/features/decks/components/MissingLevels';
import { useItems } from '@/features/decks/hooks/useItems';
import { useLevelOfItem } from '@/features/decks/hooks/useLevelOfItem';
import { Forms } from '@/features/items/components/Forms';
import { ItemAnswer } from '@/features/items/components/ItemAnswer';
import { MemoryPanel } from '@/features/items/components/MemoryPanel';
import { Partner } from '@/features/items/components/Partner';
import { captionOf } from '@/features/items/caption';
import { useAccount, useLearner } from '@/features/shell/hooks/useSession';
import { goBack } from '@/features/shell/navigation';
import { reportFailure } from '@/features/shell/reportFailure';
import { strings } from '@/strings';

function BookmarkToggle({ itemId }: { itemId: string }) {
  const account = useAccount();
  const isOn = useLearner(({ bookmarks }) => bookmarks.get(itemId)?.deleted === false);
  return (
    <GlyphButton
      glyph="bookmark"
      look={isOn ? 'solid' : 'plain'}
      label={isOn ? strings.item.removeBookmark : strings.item.addBookmark}
      onPress={() => account.setBookmarked(itemId, !isOn).catch(reportFailure)}
    />
  );
}

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useItems([id]);
  const item = found?.[0];
  const level = useLevelOfItem(id);

  return (
    <Screen
      header={
        <Heading title={item ? captionOf(item) : strings.item.title} onBack={goBack}>
          {item && <BookmarkToggle itemId={item.id} />}
        </Heading>
      }
    >
      {!found && <Waiting />}
      {found &&
        !item &&
        (level ? (
          <MissingLevels levels={[level]} />
        ) : (
          <Notice glyph="search" title={strings.item.missing} detail={strings.item.missingDetail} />
        ))}
      {item && (
        <>
          <Panel>
            <ItemAnswer item={item} showsRomaji />
          </Panel>
          {isVocab(item) && item.pairId && <Partner pairId={item.pairId} />}
          <MemoryPanel itemId={item.id} />
          <DrawnLater>{isVocab(item) && <Forms item={item} />}</DrawnLater>
        </>
      )}
    </Screen>
  );
}
