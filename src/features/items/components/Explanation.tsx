import type { ReactNode } from 'react';

import { View } from '@/components/primitives';

import { Prose } from './Prose';

/** What opens under a tapped label or term. */
export function Explanation({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View role="status" className="gap-3 rounded-xl border border-border bg-background p-3">
      <Prose text={text} />
      {children}
    </View>
  );
}
