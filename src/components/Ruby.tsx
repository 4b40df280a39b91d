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
  /** A sentence at the size of body text. */
  small?: boolean;
  /** A hidden reading keeps its room, so that showing it moves nothing. */
  hidesReadings?: boolean;
}

/** The size of the furigana over a headword. */
export const readingSize = (size: number): number =>
  Math.max(Math.min(14, Math.round(size / 2)), Math.round(size * 0.3));

const sized = (fontSize: number | undefined) =>
  fontSize
    ? { style: { fontSize, lineHeight: Math.round(fontSize * 1.25) }, allowFontScaling: false }
    : null;

/** Japanese text with each reading over its own kanji. */
export function Ruby({ words, size, small, hidesReadings }: Props) {
  const centred = size ? 'justify-center' : '';
  const [plain, bold] = small ? (['body', 'strong'] as const) : (['large', 'section'] as const);
  const drawPart = ({ text, reading, marked }: RubyPart, key: number) => {
    const base = (
      <Copy
        key={key}
        japanese
        variant={marked ? bold : plain}
        tone={marked ? 'primary' : 'text'}
        className={size ? 'text-center font-medium' : ''}
        {...sized(size)}
      >
        {text}
      </Copy>
    );
    if (!reading) return base;
    return (
      <View key={key} className="max-w-full items-center">
        <Copy
          japanese
          aria-hidden
          variant="caption"
          tone={marked ? 'primary' : 'muted'}
          className={hidesReadings ? 'opacity-0' : ''}
          {...sized(size && readingSize(size))}
        >
          {reading}
        </Copy>
        {base}
      </View>
    );
  };
  return (
    <View className={`flex-row flex-wrap items-end ${small ? '' : 'gap-y-1'} ${centred}`}>
      {words.map((parts, index) =>
        parts.length === 1 ? (
          drawPart(parts[0]!, index)
        ) : (
          <View key={index} className={`max-w-full flex-row flex-wrap items-end ${centred}`}>
            {parts.map(drawPart)}
          </View>
        ),
      )}
    </View>
  );
}
