import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, type RefObject, useContext, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { create } from 'zustand';

export interface Exclusion {
  viewRef: RefObject<View | null>;
  isKeyboardSticky: boolean;
}

/** The exclusions of the focused screen. The array is replaced whenever one of them is laid out. */
export const useToastExclusions = create<Exclusion[]>(() => []);

interface ToastExclusionProps extends ViewProps {
  /** The view sits at the bottom of the screen, or on the keyboard while that is open. */
  isKeyboardSticky?: boolean;
}

/** A view that toasts do not cover while its screen is focused. */
export function ToastExclusion({ isKeyboardSticky = false, ...props }: ToastExclusionProps): ReactNode {
  const viewRef = useRef<View>(null);
  // Onboarding and recovery are outside the navigator, where `useIsFocused` throws.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    function setRegistered(isRegistered: boolean): void {
      const others = useToastExclusions.getState().filter((exclusion) => exclusion.viewRef !== viewRef);
      useToastExclusions.setState(isRegistered ? [...others, { viewRef, isKeyboardSticky }] : others, true);
    }

    setRegistered(navigation?.isFocused() ?? true);
    const removeFocusListener = navigation?.addListener('focus', () => setRegistered(true));
    const removeBlurListener = navigation?.addListener('blur', () => setRegistered(false));
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
      setRegistered(false);
    };
  }, [isKeyboardSticky, navigation]);

  return (
    <View
      ref={viewRef}
      onLayout={() => useToastExclusions.setState((exclusions) => [...exclusions], true)}
      {...props}
    />
  );
}
