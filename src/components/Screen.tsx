import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_CLASS } from '@/theme/classes';

import { View } from './primitives';

interface Props {
  /** Stay in view, above and below what scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The tab bar keeps clear of the home bar, so the screen need not. */
  inTabs?: boolean;
  /** For a list that scrolls by itself. */
  fixed?: boolean;
  /** It has a text field, and so makes room for the keyboard. */
  takesTyping?: boolean;
  /** Less air, for the round. */
  dense?: boolean;
  children: ReactNode;
}

const FILL = { flex: 1 };

export function Screen({ header, footer, inTabs, fixed, takesTyping, dense, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const parts = (
    <>
      {header && <View className={`${COLUMN_CLASS} gap-3 px-4 pt-2`}>{header}</View>}
      {fixed ? (
        <View className={`${COLUMN_CLASS} flex-1`}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={`${COLUMN_CLASS} grow px-4 ${dense ? 'gap-3 py-2' : 'gap-6 py-4'}`}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View className={`${COLUMN_CLASS} gap-2 px-4 pb-3 pt-2`}>{footer}</View>}
    </>
  );
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={{ paddingTop: top, paddingBottom: inTabs ? 0 : bottom }}
    >
      {takesTyping ? (
        <KeyboardAvoidingView
          behavior="padding"
          // On iOS the ScrollView makes room by itself. Android, edge to edge, resizes nothing.
          enabled={Platform.OS === 'android' || Boolean(fixed)}
          style={FILL}
        >
          {parts}
        </KeyboardAvoidingView>
      ) : (
        parts
      )}
    </View>
  );
}
