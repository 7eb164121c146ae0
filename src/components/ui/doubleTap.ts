import type { GestureResponderEvent } from 'react-native';

/** From release to release, so it includes the duration of the second tap. */
const MAX_INTERVAL_MS = 500;
/** About half a touch target, so a tap aimed at the neighbouring control is outside it. */
const MAX_DISTANCE = 24;

interface Tap {
  timestamp: number;
  pageX: number;
  pageY: number;
  repeatKey: string | undefined;
}

let lastHandledTap: Tap | undefined;

function isDoubleTap(first: Tap, second: Tap): boolean {
  if (second.repeatKey !== undefined && second.repeatKey === first.repeatKey) return false;
  return (
    second.timestamp - first.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < MAX_DISTANCE
  );
}

/** Makes the next tap count, wherever and however soon it lands. */
export function resetDoubleTap(): void {
  lastHandledTap = undefined;
}

/**
 * Returns a press handler that calls `onPress`, except for the second tap of a double tap. The first tap may have
 * hit any control, since it can replace, move or uncover what is under the finger. Consecutive taps with the
 * same `repeatKey` are all handled. Times are the touches' native timestamps, which a busy JS thread cannot delay.
 */
export function ignoreSecondTap(
  onPress: () => void,
  repeatKey?: string,
): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A press from a screen reader or a keyboard carries no touch.
    if (event?.nativeEvent?.timestamp === undefined) return onPress();

    const { timestamp, pageX, pageY } = event.nativeEvent;
    const tap = { timestamp, pageX, pageY, repeatKey };
    if (lastHandledTap && isDoubleTap(lastHandledTap, tap)) return;
    lastHandledTap = tap;
    onPress();
  };
}
