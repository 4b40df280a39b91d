import { Copy } from './Copy';
import { View } from './primitives';

export interface RubyPart {
  text: string;
  reading?: string;
  marked: boolean;
}

interface Props {
  /** A line breaks between these, and inside one only when it is wider than the line. */
  words: readonly (readonly RubyPart[])[];
  /** In px, for a headword. Without it the text is the size of a sentence. */
  size?: number;
  /** A hidden reading keeps its room, so that showing it moves nothing. */
  hidesReadings?: boolean;
}

/** Japanese text with each reading over its own kanji. */
export function Ruby({ words, size, hidesReadings }: Props) {
  const sized = (fontSize: number | undefined) =>
    fontSize
      ? { style: { fontSize, lineHeight: Math.round(fontSize * 1.25) }, allowFontScaling: false }
      : null;
  const centred = size ? 'justify-center' : '';
  return (
    <View className={`flex-row flex-wrap items-end gap-y-1 ${centred}`}>
      {words.map((parts, wordIndex) => (
        <View key={wordIndex} className={`max-w-full flex-row flex-wrap items-end ${centred}`}>
          {parts.map(({ text, reading, marked }, partIndex) => (
            <View key={partIndex} className="max-w-full items-center">
              {reading && (
                <Copy
                  japanese
                  aria-hidden
                  variant="caption"
                  tone={marked ? 'primary' : 'muted'}
                  className={hidesReadings ? 'opacity-0' : ''}
                  {...sized(size && Math.max(14, Math.round(size * 0.3)))}
                >
                  {reading}
                </Copy>
              )}
              <Copy
                japanese
                variant={marked ? 'section' : 'large'}
                tone={marked ? 'primary' : 'text'}
                className={size ? 'text-center font-medium' : ''}
                {...sized(size)}
              >
                {text}
              </Copy>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
