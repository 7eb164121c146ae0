import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

// On iOS, `display: 'none'` deletes the native views, and children that return unchanged would lose their gestures.
const HIDDEN_STYLE: ViewStyle = { height: 0, overflow: 'hidden' };

/** Keeps its children mounted while they are hidden. */
export function HideableView({ isHidden, style, ...props }: ViewProps & { isHidden: boolean }): ReactNode {
  return (
    <View cssInterop={false} aria-hidden={isHidden} style={isHidden ? HIDDEN_STYLE : style} {...props} />
  );
}
