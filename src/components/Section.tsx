import type { ReactNode } from 'react';

import { Copy } from './Copy';
import { View } from './primitives';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Copy variant="section" role="heading" aria-level={2}>
        {title}
      </Copy>
      {children}
    </View>
  );
}
