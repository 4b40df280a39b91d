import type { ComponentProps } from 'react';

import { Copy } from '@/components/Copy';
import { View } from '@/components/primitives';

/** A gloss ends at a semicolon or a comma that is not inside brackets. */
const GLOSS = /(?:\([^)]*\)|[^;,]|[;,](?! ))+(?:[;,] )?/g;

interface Props extends Pick<ComponentProps<typeof Copy>, 'variant' | 'tone'> {
  text: string;
  centred?: boolean;
}

/** A meaning whose lines break between its glosses, and inside one only when it is too long. */
export function Meaning({ text, centred, ...look }: Props) {
  return (
    <View accessible className={`shrink flex-row flex-wrap ${centred ? 'justify-center' : ''}`}>
      {text.match(GLOSS)?.map((gloss, index) => (
        <Copy key={index} className={centred ? 'text-center' : ''} {...look}>
          {gloss}
        </Copy>
      ))}
    </View>
  );
}
