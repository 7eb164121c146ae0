import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION } from '@/theme/motion';

import { TAB_NAMES, type TabName, type TabParams } from './routes';

/** Larger than a row's, so a swipe that starts on a row belongs to the row. */
const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const COMMIT_DISTANCE = 80;
/** How many seconds of the release velocity count towards the distance, so that a flick is enough. */
const FLICK_SECONDS = 0.1;
/** The share of the drag that the page follows when there is no tab on that side. */
const EDGE_RESISTANCE = 0.2;

/** A tab's page. It follows a horizontal drag, and a release far enough out opens the neighbouring tab. */
export function SwipeablePage({ name, children }: { name: TabName; children: ReactNode }): ReactNode {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  const tabIndex = TAB_NAMES.indexOf(name);

  const previousTab = TAB_NAMES[tabIndex - 1];
  const nextTab = TAB_NAMES[tabIndex + 1];
  const offset = useSharedValue(0);

  function openTab(tab: TabName): void {
    navigation.navigate(tab);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onUpdate(({ translationX }) => {
      const targetTab = translationX > 0 ? previousTab : nextTab;
      offset.set(targetTab ? translationX : translationX * EDGE_RESISTANCE);
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const targetTab = translationX > 0 ? previousTab : nextTab;
      const distance = Math.sign(translationX) * (translationX + velocityX * FLICK_SECONDS);
      if (wasReleased && targetTab && distance >= COMMIT_DISTANCE) scheduleOnRN(openTab, targetTab);
      offset.set(withTiming(0, TRANSITION));
    });

  const pageStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={[{ flex: 1 }, pageStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
