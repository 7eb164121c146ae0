import { type ReactNode, useState } from 'react';
import { type CellRendererProps, StyleSheet, View } from 'react-native';

import type { ListItem } from '@/domain/assignments/listItems';
import type { IdleSlot } from '@/hooks/useRecycledItems';

// On iOS, `display: 'none'` deletes the native views, and a row that returns unchanged would lose its swipe gesture.
const styles = StyleSheet.create({ idle: { height: 0, overflow: 'hidden' } });

/** A list cell that hides its previous row while its slot is idle, because unmounting a row is expensive. */
export function RecyclingCell({
  item,
  style,
  onLayout,
  onFocusCapture,
  children,
}: CellRendererProps<ListItem | IdleSlot>): ReactNode {
  const isIdle = item.kind === 'idleSlot';
  const [content, setContent] = useState(children);
  if (!isIdle && content !== children) setContent(children);

  // The list reports focus through a prop that the types of `View` omit.
  const listHandlers = { onLayout, onFocusCapture };
  return (
    <View cssInterop={false} aria-hidden={isIdle} style={isIdle ? styles.idle : style} {...listHandlers}>
      {content}
    </View>
  );
}
