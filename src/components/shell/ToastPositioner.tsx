import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Exclusion, useToastExclusions } from '../ui/ToastExclusion';
import { findToastOffset, type VerticalRange } from './toastOffset';

function measureView(viewRef: RefObject<View | null>): Promise<{ y: number; height: number }> {
  return new Promise((resolve) =>
    viewRef.current?.measureInWindow((_x, y, _width, height) => resolve({ y, height })),
  );
}

/** Puts its bottom edge as low as the keyboard and the screen's `ToastExclusion` views allow for `toastHeight`. */
export function ToastPositioner({
  toastHeight,
  children,
}: {
  toastHeight: number;
  children: ReactNode;
}): ReactNode {
  const screenRef = useRef<View>(null);
  const screenHeight = useSafeAreaFrame().height;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const exclusions = useToastExclusions((current) => (toastHeight > 0 ? current : null));
  const [offset, setOffset] = useState(0);

  useEffect(() => {
    if (!exclusions) return;
    const bounds = { bottom: Math.max(insets.bottom, keyboardHeight), top: screenHeight - insets.top };

    async function measureRange({ viewRef, isKeyboardSticky }: Exclusion): Promise<VerticalRange> {
      const [screen, view] = await Promise.all([measureView(screenRef), measureView(viewRef)]);
      // A sticky view moves by a native animation, which its measured position may not include.
      const top = isKeyboardSticky ? bounds.bottom + view.height : screen.y + screen.height - view.y;
      return { bottom: top - view.height, top };
    }

    void Promise.all(exclusions.map(measureRange)).then((ranges) =>
      setOffset(findToastOffset(toastHeight, bounds, ranges)),
    );
  }, [exclusions, insets, keyboardHeight, screenHeight, toastHeight]);

  return (
    <View ref={screenRef} pointerEvents="box-none" className="absolute inset-0">
      <View pointerEvents="box-none" className="flex-1" style={{ marginBottom: offset }}>
        {children}
      </View>
    </View>
  );
}
