import { GlyphButton } from '@/components/GlyphButton';
import { useHasVoice, useSpeak } from '@/features/items/hooks/useSpeech';
import { strings } from '@/strings';

/** Hidden when the device has no Japanese voice. */
export function SpeakButton({
  text,
  label = strings.item.listen,
}: {
  text: string;
  label?: string;
}) {
  const speak = useSpeak();
  return useHasVoice() ? (
    <GlyphButton glyph="speak" look="tinted" label={label} onPress={() => speak(text)} />
  ) : null;
}
