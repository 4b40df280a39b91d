import type { ReactNode } from 'react';

import { Copy } from './Copy';
import { View } from './primitives';

interface Props {
  label: string;
  detail?: string;
  /** A value or a control, which drops below the label when large text leaves no room. */
  children?: ReactNode;
}

export function Row({ label, detail, children }: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="min-w-[7rem] flex-1">
        <Copy variant="strong">{label}</Copy>
        {detail && (
          <Copy variant="secondary" tone="muted">
            {detail}
          </Copy>
        )}
      </View>
      {children}
    </View>
  );
}
