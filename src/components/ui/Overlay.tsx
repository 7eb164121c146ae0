import { Portal, PortalProvider } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { create } from 'zustand';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { usePlannerState } from '@/hooks/usePlanner';
import { useReloadGuard } from '@/hooks/useReloadGuard';

import { ignoreSecondTap } from './doubleTap';

const useOverlayCount = create<number>(() => 0);

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <PortalProvider>
      <View role="main" aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
    </PortalProvider>
  );
}

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The modal layer under every dialog and sheet. The scrim, Android Back and the VoiceOver escape gesture close it. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  useAndroidBack(onClose);
  useReloadGuard();

  // A tapped notification opens its screen, which this would otherwise cover.
  const hasNavigationRequest = usePlannerState((state) => state.navigationRequest !== null);
  useEffect(() => {
    if (hasNavigationRequest) onClose();
  }, [hasNavigationRequest, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        // `View` ignores `aria-modal`. Without this prop iOS flattens the view, and loses its escape handler.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        className="absolute inset-0"
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={ignoreSecondTap(onClose)}
          className="absolute inset-0 bg-scrim"
        />
        {children}
      </View>
    </Portal>
  );
}
