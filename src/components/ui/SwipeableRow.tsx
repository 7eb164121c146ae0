import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION } from '@/theme/motion';

import { playHapticFeedback } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Smaller than the tab gesture's, so a swipe that starts on a row belongs to the row. */
const ACTIVATION_DISTANCE = 10;
const COMMIT_DISTANCE = 80;
const ROW_GAP = 8;
/** An exiting row has faded out by the time it has lost this much height. */
const FADE_DISTANCE = 48;

export interface SwipeAction {
  label: string;
  icon: IconName;
  onCommit: () => void;
}

interface SwipeableRowProps {
  /** Identifies the content of a recycled row. A change cancels the swipe in progress. */
  itemId?: string;
  leftSwipe: SwipeAction;
  rightSwipe?: SwipeAction;
  /** Fades the row out while the rows below it move up. */
  isExiting?: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

function SwipeUnderlay({ action, isRightSwipe }: { action: SwipeAction; isRightSwipe: boolean }): ReactNode {
  const sideClass = isRightSwipe ? 'justify-start bg-successFill' : 'justify-end bg-dangerFill';
  return (
    <View
      aria-hidden
      className={`absolute inset-0 flex-row items-center gap-2 rounded-row px-4 ${sideClass}`}
      style={{ marginBottom: ROW_GAP }}
    >
      <Icon name={action.icon} tone="onAccent" />
      <Text variant="detail" weight="semibold" tone="onAccent">
        {action.label}
      </Text>
    </View>
  );
}

/** The whole content of a list cell. It runs an action when released past a threshold, and never stays open. */
export function SwipeableRow({
  itemId,
  leftSwipe,
  rightSwipe,
  isExiting = false,
  style,
  children,
}: SwipeableRowProps): ReactNode {
  const rowRef = useRef<View>(null);
  const offset = useSharedValue(0);
  const swipedItemId = useSharedValue(itemId);
  const collapsedHeight = useSharedValue(0);
  const [direction, setDirection] = useState(0);
  const revealedAction = direction > 0 ? rightSwipe : leftSwipe;
  const maxOffset = rightSwipe ? Infinity : 0;

  function commitSwipe(distance: number): void {
    playHapticFeedback();
    (distance > 0 ? rightSwipe : leftSwipe)?.onCommit();
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => swipedItemId.set(itemId))
    .onUpdate(({ translationX }) => {
      const distance = swipedItemId.get() === itemId ? Math.min(translationX, maxOffset) : 0;
      if (Math.sign(distance) !== Math.sign(offset.get())) scheduleOnRN(setDirection, Math.sign(distance));
      offset.set(distance);
    })
    .onEnd((_event, wasReleased) => {
      const distance = offset.get();
      if (wasReleased && swipedItemId.get() === itemId && Math.abs(distance) >= COMMIT_DISTANCE) {
        scheduleOnRN(commitSwipe, distance);
      }
      offset.set(withTiming(0, TRANSITION, (isFinished) => isFinished && scheduleOnRN(setDirection, 0)));
    });

  useEffect(() => {
    if (!isExiting) return undefined;
    collapsedHeight.set(withTiming(rowRef.current?.offsetHeight ?? 0, TRANSITION));
    return () => collapsedHeight.set(0);
  }, [collapsedHeight, isExiting]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
    marginBottom: ROW_GAP - collapsedHeight.get(),
    opacity: Math.max(0, 1 - collapsedHeight.get() / FADE_DISTANCE),
  }));

  return (
    <>
      {direction !== 0 && revealedAction && (
        <SwipeUnderlay action={revealedAction} isRightSwipe={direction > 0} />
      )}
      <GestureDetector gesture={panGesture}>
        <Animated.View ref={rowRef} style={[style, motionStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}
