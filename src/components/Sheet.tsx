import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '@/strings';
import { COLUMN_CLASS } from '@/theme/classes';

import { Copy } from './Copy';
import { GlyphButton } from './GlyphButton';
import { Pressable, View } from './primitives';
import { ToastOutlet } from './Toast';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end bg-scrim">
        <View
          className={`${COLUMN_CLASS} z-10 max-h-[88%] rounded-t-2xl bg-background`}
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center pl-4 pr-2 pt-2">
            <Copy variant="section" role="heading" className="flex-1">
              {title}
            </Copy>
            <GlyphButton glyph="close" label={strings.common.close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerClassName="gap-3 p-4">
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
      </View>
      <ToastOutlet />
    </Modal>
  );
}
