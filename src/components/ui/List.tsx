import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE };
/** In viewport heights: half beyond each edge. Every mounted row adds to the cost of a start and a filter. */
const WINDOW_SIZE = 2;

/**
 * A virtualised list with the app's gutters. It is not a FlashList, which throws outside any error
 * boundary when its data shrinks between a render and a layout.
 */
export function List<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      contentContainerStyle={CONTENT_STYLE}
      windowSize={WINDOW_SIZE}
      // Android's default detaches off-screen views, which takes the focus from an input in a row.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
