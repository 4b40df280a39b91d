import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import type { Palette } from '@/theme/palettes';

import type { WidgetFace } from './widgetFace';

const PADDING = 12;
const LARGEST_WORD = 36;
const SMALLEST_WORD = 14;
/** Below this height, in dp, there is room for only one line of each part. */
const ROOMY_HEIGHT = 150;

interface LineProps {
  text: string;
  size: number;
  color: string;
  lines: number;
  weight?: 'normal' | 'bold';
}

function Line({ text, size, color, lines, weight = 'normal' }: LineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      // The bold word is sized to fit the widget, so the system must not enlarge it.
      allowFontScaling={weight === 'normal'}
      style={{ fontSize: size, fontWeight: weight, color: color as HexColor, textAlign: 'center' }}
    />
  );
}

interface AndroidWordWidgetProps {
  face: WidgetFace;
  palette: Palette;
  /** In dp. */
  size: { width: number; height: number };
}

/** Drawn to a picture outside React, so it may use no hooks and no fragments. */
export function AndroidWordWidget({ face, palette, size }: AndroidWordWidgetProps) {
  const { message, word, reading, romaji, meaning } = face;
  const sound = [reading, romaji].filter(Boolean).join(' · ');
  const lines = size.height < ROOMY_HEIGHT ? 1 : 2;
  // A Japanese character is as wide as the font is high.
  const fitting = Math.min((size.width - 2 * PADDING) / word.length, size.height / 4);
  const wordSize = Math.max(SMALLEST_WORD, Math.min(LARGEST_WORD, Math.floor(fitting)));
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message || [word, sound, meaning].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        padding: PADDING,
        borderRadius: 16,
        backgroundColor: palette.background as HexColor,
      }}
    >
      {message && <Line text={message} size={14} color={palette.muted} lines={3} />}
      {word && <Line text={word} size={wordSize} color={palette.text} lines={2} weight="bold" />}
      {sound && <Line text={sound} size={14} color={palette.muted} lines={lines} />}
      {meaning && <Line text={meaning} size={16} color={palette.text} lines={lines} />}
    </FlexWidget>
  );
}
