import { Platform, Switch } from 'react-native';

import { palettes } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

import { View } from './primitives';
import { Row } from './Row';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const THUMB = palettes.light.background;
const WEB_THUMB = Platform.select({ web: { activeThumbColor: THUMB } });

export function SwitchRow({ label, detail, value, onChange }: Props) {
  const { primary, muted } = usePalette();
  return (
    <Row label={label} detail={detail}>
      <View className="min-h-11 justify-center">
        <Switch
          // On phones, Switch ignores aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          hitSlop={10}
          trackColor={{ true: primary, false: muted }}
          thumbColor={THUMB}
          className="web:h-6 web:w-12"
          {...WEB_THUMB}
        />
      </View>
    </Row>
  );
}
