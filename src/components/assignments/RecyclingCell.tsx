import { type ReactNode, useState } from 'react';
import type { CellRendererProps } from 'react-native';

import type { ListItem } from '@/domain/assignments/listItems';
import type { IdleSlot } from '@/hooks/useRecycledItems';

import { HideableView } from '../ui/HideableView';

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
    <HideableView isHidden={isIdle} style={style} {...listHandlers}>
      {content}
    </HideableView>
  );
}
