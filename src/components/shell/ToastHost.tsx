import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, usePlannerState, useServices } from '@/hooks/usePlanner';
import type { UndoEntry } from '@/store/undoStack';
import { FLOATING_SHADOW } from '@/theme/colors';
import { TRANSITION } from '@/theme/motion';

import { UnlockBanner } from '../achievements/UnlockBanner';
import { Button } from '../ui/Button';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingAddButton';
import { Text, type Tone } from '../ui/Text';

function ToastMessage({
  message,
  tone,
  children,
}: {
  message: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      pointerEvents={children ? 'auto' : 'none'}
      className="flex-row items-center rounded-row border border-controlOutline bg-raised"
      style={FLOATING_SHADOW}
    >
      <Text variant="detail" tone={tone} className="flex-1 px-4 py-3">
        {message}
      </Text>
      {children}
    </View>
  );
}

function UndoMessage({ entry: { label, changes } }: { entry: UndoEntry }): ReactNode {
  const { t } = useTranslation();
  const { undoLastAction } = useActions();
  const count = changes.length - 1;
  const message =
    'message' in label
      ? label.message
      : t(count > 0 ? 'undo.deletedSeveral' : 'undo.deleted', { name: label.deletedName, count });

  return (
    <ToastMessage message={message}>
      <Button variant="plain" label={t('common.undo')} onPress={undoLastAction} />
    </ToastMessage>
  );
}

function NoticeMessage({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const hasSettingsLink = usePlannerState((state) => state.noticeLink === 'systemSettings');
  return (
    <ToastMessage message={message}>
      {hasSettingsLink && (
        <Button
          variant="plain"
          label={t('permission.openSettings')}
          onPress={system.openSettings}
          className="max-w-[50%]"
        />
      )}
    </ToastMessage>
  );
}

/** The library shows one toast at a time, so the messages are stacked inside one and none replaces Undo. */
function ToastStack(): ReactNode {
  const { t } = useTranslation();
  const notice = usePlannerState((state) => state.notice);
  const hasSaveFailed = usePlannerState((state) => state.hasSaveFailed);
  const unlockedKey = usePlannerState((state) => state.pendingUnlocks[0]);
  const undoEntry = usePlannerState((state) => state.undoStack.at(-1));

  return (
    <View pointerEvents="box-none" className="w-full max-w-md gap-2 px-4">
      {unlockedKey && <UnlockBanner key={unlockedKey} achievementKey={unlockedKey} />}
      {hasSaveFailed && <ToastMessage tone="danger" message={t('notice.saveFailed')} />}
      {notice !== null && <NoticeMessage message={notice} />}
      {undoEntry && <UndoMessage entry={undoEntry} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { stack: () => <ToastStack /> };

/** The store decides what shows and for how long. The library slides it in. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const duration = useReducedMotion() ? 0 : TRANSITION.duration;
  const isVisible = usePlannerState(
    (state) =>
      state.hasSaveFailed ||
      state.notice !== null ||
      state.undoStack.length > 0 ||
      state.pendingUnlocks.length > 0,
  );

  useEffect(() => {
    if (isVisible) Toast.show({});
    else Toast.hide();
  }, [isVisible]);

  return (
    <Toast
      config={TOAST_CONFIG}
      type="stack"
      position="bottom"
      autoHide={false}
      swipeable={false}
      animationConfig={{ type: 'timing', duration }}
      // The library avoids the keyboard on iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + FLOATING_BUTTON_CLEARANCE}
    />
  );
}
