import { Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { Palette } from '@/theme/palettes';

import type { WidgetFace } from './widgetFace';

export type IosWidgetColors = Pick<Palette, 'background' | 'text' | 'muted'>;

/** All optional, since iOS draws its placeholder from `{}`. */
export interface IosWidgetProps extends Partial<WidgetFace> {
  japaneseOnly?: boolean;
  light?: IosWidgetColors;
  dark?: IosWidgetColors;
}

/**
 * The build turns this function into a string, which runs in the widget's own process. It can use
 * only its arguments and the imports from `@expo/ui`, and no syntax that needs a Babel helper.
 */
export function IosWordWidget(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const family = environment.widgetFamily;
  const isOnLockScreen = family.startsWith('accessory');
  const colors = environment.colorScheme === 'dark' ? props.dark : props.light;
  // The Lock Screen, StandBy and tinted Home Screens choose their own colours.
  const hasOwnColors = !isOnLockScreen && environment.widgetRenderingMode === 'fullColor';
  const hidesEnglish = isOnLockScreen && props.japaneseOnly;

  const word = props.word || '言葉';
  const romaji = hidesEnglish ? '' : props.romaji;
  const meaning = hidesEnglish ? '' : props.meaning;
  const sound = [props.reading, romaji].filter(Boolean).join(' · ');

  const line = (
    text: string | undefined,
    face: Parameters<typeof font>[0],
    lines: number,
    tone: 'text' | 'muted',
  ) => {
    if (!text) return null;
    const ink = hasOwnColors && colors ? [foregroundStyle(colors[tone])] : [];
    const fit = [lineLimit(lines), minimumScaleFactor(0.4), multilineTextAlignment('center')];
    return <Text modifiers={[font(face)].concat(fit, ink)}>{text}</Text>;
  };
  const background = containerBackground(
    colors && !isOnLockScreen ? colors.background : 'clear',
    'widget',
  );

  if (family === 'accessoryInline') {
    // One line of text above the clock, in the system's own font.
    const parts = [word, romaji || props.reading, meaning].filter(Boolean);
    return <Text modifiers={[background]}>{props.message || parts.join(' · ')}</Text>;
  }
  if (props.message) {
    return (
      <VStack modifiers={[background]}>
        {line(props.message, { size: 15, weight: 'semibold' }, 3, 'muted')}
      </VStack>
    );
  }
  const wordSize = family === 'systemMedium' ? 40 : 32;
  // Without a Japanese face, an English phone draws 直 and 曜 in their Chinese shapes.
  const wordFace = { family: 'HiraginoSans-W6', size: isOnLockScreen ? 20 : wordSize };
  return (
    <VStack spacing={isOnLockScreen ? 0 : 4} modifiers={[background]}>
      {line(word, wordFace, 1, 'text')}
      {line(sound, { size: isOnLockScreen ? 12 : 14 }, isOnLockScreen ? 1 : 2, 'muted')}
      {line(meaning, { size: isOnLockScreen ? 13 : 16 }, isOnLockScreen ? 1 : 2, 'text')}
    </VStack>
  );
}
