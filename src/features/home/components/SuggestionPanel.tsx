import type { ReactNode } from 'react';

import { Copy } from '@/components/Copy';
import { GlyphButton } from '@/components/GlyphButton';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { reportFailure } from '@/hooks/reportFailure';
import { strings } from '@/strings';

interface Props {
  title: string;
  detail: string;
  onDismiss?(): Promise<void>;
  children?: ReactNode;
}

export function SuggestionPanel({ title, detail, onDismiss, children }: Props) {
  return (
    <Panel role="group" aria-label={title}>
      <View className="gap-1">
        <View className="flex-row items-center">
          <Copy variant="strong" className="flex-1">
            {title}
          </Copy>
          {onDismiss && (
            <View className="-my-3 -mr-3">
              <GlyphButton
                glyph="close"
                label={strings.home.dismiss}
                onPress={() => onDismiss().catch(reportFailure)}
              />
            </View>
          )}
        </View>
        {detail !== '' && (
          <Copy variant="secondary" tone="muted">
            {detail}
          </Copy>
        )}
      </View>
      {children}
    </Panel>
  );
}
