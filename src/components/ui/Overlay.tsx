import { Portal, PortalProvider } from '@gorhom/portal';
import { type ReactNode, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { create } from 'zustand';

import { useAndroidBack } from '@/hooks/useAndroidBack';

import { ignoreSecondTap } from './doubleTap';

const useOpenOverlays = create<{ id: string; close: () => void }[]>(() => []);

export function useIsOverlayOpen(): boolean {
  return useOpenOverlays((overlays) => overlays.length > 0);
}

export function closeOverlays(): void {
  useOpenOverlays.getState().forEach((overlay) => overlay.close());
}

/** Renders overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useIsOverlayOpen();
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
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
  const handleClose = useEffectEvent(onClose);
  const id = useId();
  const isCovered = useOpenOverlays((overlays) => overlays.slice(0, -1).some((overlay) => overlay.id === id));

  useEffect(() => {
    Keyboard.dismiss();
    const overlay = { id, close: () => handleClose() };
    useOpenOverlays.setState((overlays) => [...overlays, overlay], true);
    return () => useOpenOverlays.setState((overlays) => overlays.filter((other) => other !== overlay), true);
  }, [id]);

  return (
    <Portal>
      <View
        role="dialog"
        // `View` ignores `aria-modal`. Without this prop iOS flattens the view, and loses its escape handler.
        accessibilityViewIsModal
        aria-label={label}
        aria-hidden={isCovered}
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
