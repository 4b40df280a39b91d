import { Platform } from 'react-native';
import { Text } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

// A browser draws SVG text in a serif unless told otherwise.
const FONT = Platform.select({ web: 'system-ui, sans-serif' });

interface Props {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  strong?: boolean;
  children: string;
}

export function ChartText({ x, y, anchor = 'middle', strong, children }: Props) {
  const { text, muted } = usePalette();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONT}
      fontSize={11}
      fontWeight={strong ? '700' : '400'}
      fill={strong ? text : muted}
    >
      {children}
    </Text>
  );
}
