import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

import { View } from './primitives';

// A browser draws SVG text in a serif unless told otherwise.
const FONT = Platform.select({ web: 'system-ui, sans-serif' });

interface ChartProps {
  /** Read aloud in place of the picture. */
  label: string;
  /** The drawing's own units. It is scaled to the width at hand. */
  size: { width: number; height: number };
  children: ReactNode;
}

export function Chart({ label, size: { width, height }, children }: ChartProps) {
  const { muted } = usePalette();
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G fontFamily={FONT} fontSize={11} fill={muted}>
          {children}
        </G>
      </Svg>
    </View>
  );
}

interface TextProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  /** Makes it bold, in this colour. */
  emphasis?: string;
  children: string;
}

export function ChartText({ anchor = 'middle', emphasis, ...text }: TextProps) {
  return (
    <Text textAnchor={anchor} {...text} {...(emphasis && { fontWeight: '700', fill: emphasis })} />
  );
}
