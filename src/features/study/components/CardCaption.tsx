import { Copy } from '@/components/Copy';
import { Pill } from '@/components/Pill';
import { View } from '@/components/primitives';
import type { Item } from '@/domain/content/items';
import { captionOf } from '@/features/items/caption';
import { strings } from '@/strings';

const { round, secondTry, tricky } = strings;

export type Mark = 'new' | 'tricky' | 'secondTry';

const PILLS = {
  new: { label: round.fresh, accent: 'primary' },
  tricky: { label: tricky.mark, accent: 'amber' },
  secondTry: { label: secondTry.title, accent: 'teal' },
} as const;

export function CardCaption({ item, mark, misses }: { item: Item; mark?: Mark; misses: number }) {
  return (
    <>
      {mark && (
        <View className="max-w-full">
          <Pill {...PILLS[mark]} />
        </View>
      )}
      <Copy variant="label" tone="muted" className="line-clamp-1 shrink">
        {mark === 'tricky' ? tricky.missed(misses) : captionOf(item)}
      </Copy>
    </>
  );
}
