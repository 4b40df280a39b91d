import type { ComponentProps } from 'react';
import { Platform } from 'react-native';

import { Choice } from '@/components/Choice';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { View } from '@/components/primitives';
import { WIDGET_INTERVALS_MIN, WIDGET_SOURCES, WIDGET_STYLES } from '@/domain/account/settings';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { strings } from '@/strings';

const text = strings.settings;

function LabelledChoice<Value extends string | number>(
  choice: ComponentProps<typeof Choice<Value>>,
) {
  return (
    <View className="gap-2">
      <Copy variant="strong">{choice.label}</Copy>
      <Choice {...choice} />
    </View>
  );
}

export function WidgetSettings() {
  const [settings, change] = useSettings();
  return (
    <Panel>
      {Platform.OS === 'web' && (
        <Copy variant="secondary" tone="muted">
          {text.widgetsOnPhone}
        </Copy>
      )}
      <LabelledChoice
        label={text.widgetSource}
        options={WIDGET_SOURCES}
        labelOf={(source) => text.widgetSources[source]}
        chosen={settings.widgetSource}
        onPress={(widgetSource) => change({ widgetSource })}
      />
      <LabelledChoice
        label={text.widgetInterval}
        options={WIDGET_INTERVALS_MIN}
        labelOf={(minutes) => text.widgetIntervals[minutes]}
        chosen={settings.widgetIntervalMin}
        onPress={(widgetIntervalMin) => change({ widgetIntervalMin })}
      />
      {Platform.OS === 'android' ? (
        <Copy variant="secondary" tone="muted">
          {text.androidInterval}
        </Copy>
      ) : (
        <LabelledChoice
          label={text.widgetStyle}
          options={WIDGET_STYLES}
          labelOf={(style) => text.widgetStyles[style]}
          chosen={settings.widgetStyle}
          onPress={(widgetStyle) => change({ widgetStyle })}
        />
      )}
    </Panel>
  );
}
