import { useState } from 'react';

import { Copy } from '@/components/Copy';
import { Pill } from '@/components/Pill';
import { View, Pressable } from '@/components/primitives';
import type { PartOfSpeech } from '@/domain/content/items';
import { strings } from '@/strings';

/** A word's parts of speech. Tapping one explains it. */
export function Labels({ labels }: { labels: readonly PartOfSpeech[] }) {
  const [open, setOpen] = useState<PartOfSpeech | null>(null);
  return (
    <View>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {labels.map((label) => (
          <Pressable
            key={label}
            role="button"
            aria-expanded={label === open}
            accessibilityHint={strings.item.explains}
            onPress={() => setOpen(label === open ? null : label)}
            className="min-h-11 max-w-full justify-center active:opacity-60"
          >
            <Pill
              label={strings.partsOfSpeech[label].name}
              accent={label.endsWith('transitive') ? 'teal' : 'primary'}
            />
          </Pressable>
        ))}
      </View>
      {open && (
        <View role="status" className="rounded-xl border border-border bg-background p-3">
          <Copy variant="secondary">{strings.partsOfSpeech[open].explanation}</Copy>
        </View>
      )}
    </View>
  );
}
