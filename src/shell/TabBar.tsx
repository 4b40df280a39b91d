import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { View, Pressable } from '@/components/primitives';
import { strings } from '@/strings';

// Hides the other tabs, as phones do. Merely covered, they would stay in the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const TABS = [
  { name: 'index', title: strings.home.title, glyph: 'study' },
  { name: 'browse', title: strings.browse.title, glyph: 'browse' },
  { name: 'progress', title: strings.progress.title, glyph: 'progress' },
  { name: 'settings', title: strings.settings.title, glyph: 'settings' },
] as const;
// VoiceOver ignores the tab role, and reads a selected button as the open one.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isOpen: boolean;
}

const Tab = memo(function Tab({ tab: { name, title, glyph }, isOpen, navigation }: TabProps) {
  const tone = isOpen ? 'primary' : 'muted';
  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isOpen}
      onPress={() => navigation.navigate(name)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon glyph={glyph} size={22} tone={tone} />
      <Copy
        tone={tone}
        className="font-semibold"
        style={{ fontSize: 12, lineHeight: 16 }}
        allowFontScaling={false}
      >
        {title}
      </Copy>
    </Pressable>
  );
});

function renderBar({ state, navigation, insets }: BottomTabBarProps) {
  const open = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <Tab key={tab.name} tab={tab} isOpen={tab.name === open} navigation={navigation} />
      ))}
    </View>
  );
}

export function TabBar() {
  return (
    <Tabs tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
