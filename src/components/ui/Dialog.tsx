import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/locales/i18n';
import { FLOATING_SHADOW } from '@/theme/colors';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

const styles = StyleSheet.create({
  centered: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
});

export interface DialogAction extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  /** Runs after the dialog closes. */
  onPress: () => void;
}

interface DialogProps {
  title: string;
  message?: string;
  actions?: DialogAction[];
  closeLabel?: string;
  onClose: () => void;
  /** Rendered in a portal, one render behind the parent. An input should keep its state inside `children`. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  actions = [],
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 };

  function runAction(action: DialogAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.centered}>
        <View
          className="w-full max-w-md shrink rounded-sheet border border-raised bg-page"
          style={[FLOATING_SHADOW, margins]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="detail" tone="muted">
                {message}
              </Text>
            )}
            {children}
            {actions.map((action) => (
              <Button key={action.label} {...action} onPress={() => runAction(action)} />
            ))}
            <Button variant="secondary" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
