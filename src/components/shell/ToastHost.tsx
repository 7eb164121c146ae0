import { memo, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, usePlannerState, useServices } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';
import type { PlannerState } from '@/store/state';
import type { UndoEntry } from '@/store/undoStack';
import { FLOATING_SHADOW } from '@/theme/colors';
import { TRANSITION } from '@/theme/motion';

import { UnlockBanner } from '../achievements/UnlockBanner';
import { Button } from '../ui/Button';
import { Text, type Tone } from '../ui/Text';
import { ToastPositioner } from './ToastPositioner';

/** The change that a toast reports is painted before the toast. */
function useDeferredState<Value>(selector: (state: PlannerState) => Value): Value {
  return useDeferredValue(usePlannerState(selector));
}

function ToastMessage({
  message,
  tone,
  isCompact = false,
  children,
}: {
  message: string;
  tone?: Tone;
  /** Limits the message to two lines, with `children` beside it instead of below. */
  isCompact?: boolean;
  children?: ReactNode;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View
      role="alert"
      pointerEvents={children ? 'auto' : 'none'}
      className={`rounded-row border border-controlOutline bg-raised ${isCompact ? 'flex-row items-center' : ''}`}
      style={FLOATING_SHADOW}
    >
      <Text
        variant="detail"
        tone={tone}
        numberOfLines={isCompact ? 2 : undefined}
        className="mx-4 my-3 shrink grow"
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const UndoMessage = memo(function UndoMessage({ entry: { label } }: { entry: UndoEntry }): ReactNode {
  const { undoLastAction } = useActions();
  const message =
    'message' in label
      ? label.message
      : t(label.otherCount ? 'undo.deletedSeveral' : 'undo.deleted', {
          name: label.deletedName,
          count: label.otherCount ?? 0,
        });

  return (
    <ToastMessage message={message} isCompact>
      <Button variant="plain" label={t('common.undo')} onPress={undoLastAction} />
    </ToastMessage>
  );
});

function NoticeMessage({ message }: { message: string }): ReactNode {
  const { system } = useServices();
  const hasSettingsLink = usePlannerState((state) => state.noticeLink === 'systemSettings');
  return (
    <ToastMessage message={message}>
      {hasSettingsLink && (
        <Button
          variant="plain"
          label={t('permission.openSettings')}
          onPress={system.openSettings}
          className="-mt-3 ml-auto"
        />
      )}
    </ToastMessage>
  );
}

/** The library shows one toast at a time, so the messages are stacked inside one and none replaces Undo. */
function ToastStack({ onResize }: { onResize: (height: number) => void }): ReactNode {
  const notice = useDeferredState((state) => state.notice);
  const hasSaveFailed = usePlannerState((state) => state.hasSaveFailed);
  const unlockedKey = usePlannerState((state) => state.pendingUnlocks[0]);
  const undoStack = useDeferredState((state) => state.undoStack);
  const undoEntry = undoStack.at(-1);

  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-md gap-2 px-4"
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout.height)}
    >
      {unlockedKey && <UnlockBanner key={unlockedKey} achievementKey={unlockedKey} />}
      {hasSaveFailed && <ToastMessage tone="danger" message={t('notice.saveFailed')} />}
      {notice !== null && <NoticeMessage message={notice} />}
      {/* A new key mounts a new alert, so a second action with the same text is announced too. */}
      {undoEntry && <UndoMessage key={`${undoStack.length}:${undoEntry.expiresAt}`} entry={undoEntry} />}
    </View>
  );
}

const ToastLayer = memo(function ToastLayer(): ReactNode {
  const [stackHeight, setStackHeight] = useState(0);
  const duration = useReducedMotion() ? 0 : TRANSITION.duration;

  return (
    <ToastPositioner toastHeight={stackHeight}>
      <Toast
        config={{ stack: () => <ToastStack onResize={setStackHeight} /> }}
        type="stack"
        position="bottom"
        autoHide={false}
        swipeable={false}
        animationConfig={{ type: 'timing', duration }}
        // The library avoids the keyboard on iOS only, and reads its offset only in `show`.
        avoidKeyboard={false}
        bottomOffset={0}
      />
    </ToastPositioner>
  );
});

/** The store decides what shows and for how long. The library, loaded for the first toast, slides it in. */
export function ToastHost(): ReactNode {
  const isVisible = useDeferredState(
    (state) =>
      state.hasSaveFailed ||
      state.notice !== null ||
      state.undoStack.length > 0 ||
      state.pendingUnlocks.length > 0,
  );
  const [isMounted, setIsMounted] = useState(false);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isVisible) return undefined;
    Toast.show({});
    return () => Toast.hide();
  }, [isVisible]);

  return isMounted && <ToastLayer />;
}
