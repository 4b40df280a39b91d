import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

const BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', title: strings.home.title, glyph: 'study' },
  { name: 'browse', title: strings.browse.title, glyph: 'browse' },
  { name: 'progress', title: strings.progress.title, glyph: 'progress' },
  { name: 'settings', title: strings.settings.title, glyph: 'settings' },
] as const;

export function TabBar() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.background },
        tabBarActiveTintColor: palette['primary-ink'],
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: {
          height: BAR_HEIGHT + bottom,
          backgroundColor: palette.background,
          borderColor: palette.border,
        },
      }}
    >
      {TABS.map(({ name, title, glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon glyph={glyph} size={22} tone={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
