import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/locales/i18n';

import { IconButton } from './Button';
import { Text } from './Text';
import { ToastExclusion } from './ToastExclusion';

/** Keeps a focused input and its error clear of the footer, which sits on the keyboard. */
export const KEYBOARD_CLEARANCE = 120;

interface ScreenProps {
  /** Shows a header with a back button. */
  title?: string;
  /** A tab's page sits under the tab bar, which already clears the status bar. */
  isTab?: boolean;
  /** False when the content scrolls by itself. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
        {title}
      </Text>
    </View>
  );
}

/** Owns the safe-area insets, the content width, scrolling and the keyboard. */
export function Screen({
  title,
  isTab = false,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-content flex-1 self-center"
      style={{ paddingTop: isTab ? 0 : insets.top, paddingBottom: insets.bottom }}
    >
      {title !== undefined && <ScreenHeader title={title} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow gap-4 px-4 pb-6 pt-2">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer !== undefined && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ToastExclusion isKeyboardSticky className="gap-2 border-t border-raised bg-page px-4 py-3">
            {footer}
          </ToastExclusion>
        </KeyboardStickyView>
      )}
    </View>
  );
}
