import { useRef, useState } from 'react';
import { TextInput } from 'react-native';

import { strings } from '@/strings';

import { GlyphButton } from './GlyphButton';
import { Problem } from './Notice';
import { View } from './primitives';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  value: number;
  /** The least is 0. */
  max: number;
  onChange(value: number): void;
}

export function NumberRow({ label, detail, value, max, onChange }: Props) {
  const [typed, setTyped] = useState<string | null>(null);
  const beforeTyping = useRef(value);
  const isValid = (text: string): boolean => /^\d+$/.test(text) && Number(text) <= max;
  const type = (text: string): void => {
    // A Japanese keyboard types full-width digits.
    const digits = text.normalize('NFKC').trim();
    if (typed === null) beforeTyping.current = value;
    setTyped(digits);
    // Each keystroke is saved, so a number that turns out too large takes back its first digits.
    const next = isValid(digits) ? Number(digits) : beforeTyping.current;
    onChange(next);
  };
  const step = (by: number): void => {
    setTyped(null);
    onChange(value + by);
  };
  return (
    <>
      <Row label={label} detail={detail}>
        <View className="flex-row items-center gap-1">
          <GlyphButton
            repeats
            glyph="less"
            look="tinted"
            label={strings.common.less(label)}
            disabled={value <= 0}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={3}
            value={typed ?? String(value)}
            onChangeText={type}
            onBlur={() => setTyped(null)}
            className="min-h-11 w-[3.25rem] rounded-xl border border-border bg-background text-center text-[1rem] font-semibold text-text"
          />
          <GlyphButton
            repeats
            glyph="more"
            look="tinted"
            label={strings.common.more(label)}
            disabled={value >= max}
            onPress={() => step(1)}
          />
        </View>
      </Row>
      {typed && !isValid(typed) ? <Problem message={strings.common.wholeNumber(max)} /> : null}
    </>
  );
}
