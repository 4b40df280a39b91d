import { type ReactNode, useState } from 'react';

import { Copy } from './Copy';
import { Icon } from './Icon';
import { Pressable, View } from './primitives';

interface Props {
  label: string;
  /** Shown at the end of the label's line. */
  beside?: ReactNode;
  /** Not drawn until it is opened. */
  children: ReactNode;
}

/** One line that opens what is under it. */
export function Disclosure({ label, beside, children }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <View className="flex-row items-center justify-between gap-2">
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          className="min-h-11 shrink flex-row items-center gap-1 pr-2 active:opacity-60"
        >
          <Copy variant="label" tone="primary" className="shrink">
            {label}
          </Copy>
          <Icon glyph={isOpen ? 'collapse' : 'expand'} tone="primary" size={16} />
        </Pressable>
        {beside}
      </View>
      {isOpen && children}
    </View>
  );
}
