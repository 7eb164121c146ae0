import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
/** About two rows beyond each edge. Every mounted row adds to the cost of a tick or a filter. */
const DRAW_DISTANCE = 160;
// With anchoring on, a row added at the top would stay out of view.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualised list with the app's gutters. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
