import { useState } from 'react';

import { Pill } from '@/components/Pill';
import { View, Pressable } from '@/components/primitives';
import type { TaughtItem } from '@/domain/content/items';
import type { PartOfSpeech, Register } from '@/domain/content/labels';
import { strings } from '@/strings';
import type { Accent } from '@/theme/palettes';

import { Explanation } from './Explanation';

type Label = PartOfSpeech | Register;

const TEXTS = { ...strings.partsOfSpeech, ...strings.registers };

const accentOf = (label: Label): Accent =>
  label in strings.registers ? 'amber' : label.endsWith('transitive') ? 'teal' : 'primary';

/** An item's parts of speech and register. Tapping one explains it. */
export function Labels({ item }: { item: TaughtItem }) {
  const [open, setOpen] = useState<Label | null>(null);
  const labels = [...(item.kind === 'vocab' ? item.partOfSpeech : []), ...(item.register ?? [])];
  if (!labels.length) return null;
  return (
    <>
      {/* The targets are taller than the pills, and lend the difference to the gaps around. */}
      <View className="-my-2 flex-row flex-wrap justify-center gap-x-1.5">
        {labels.map((label) => (
          <Pressable
            key={label}
            role="button"
            aria-expanded={label === open}
            accessibilityHint={strings.item.explains}
            onPress={() => setOpen(label === open ? null : label)}
            className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
          >
            <Pill small label={TEXTS[label].name} accent={accentOf(label)} />
          </Pressable>
        ))}
      </View>
      {open && <Explanation text={TEXTS[open].explanation} />}
    </>
  );
}
