import { TextInput } from 'react-native';

import { GlyphButton } from '@/components/GlyphButton';
import { Icon } from '@/components/Icon';
import { View } from '@/components/primitives';
import { strings } from '@/strings';
import { usePalette } from '@/theme/usePalette';

const { browse } = strings;

interface Props {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: Props) {
  const { muted } = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-border bg-surface pl-3">
      <Icon glyph="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={browse.search}
        placeholder={browse.searchHint}
        placeholderTextColor={muted}
        value={query}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 text-[1rem] text-text web:outline-none web:placeholder-shown:text-muted"
      />
      {query !== '' && (
        <GlyphButton glyph="close" label={browse.clearSearch} onPress={() => onChange('')} />
      )}
    </View>
  );
}
