import { useCallback, useDeferredValue, useState } from 'react';

import type { ListItem } from '@/domain/assignments/listItems';

/** The headers and rows that fill a phone's screen. */
export const SCREEN_ITEM_COUNT = 9;

function assignSlotKeys(items: ListItem[]): Map<string, string> {
  const rows = items.slice(0, SCREEN_ITEM_COUNT).filter(({ kind }) => kind === 'assignment');
  return new Map(rows.map(({ key }, index) => [key, `slot:${index}`]));
}

/**
 * A change of `filter` replaces most items. The new first rows then take the React keys of the old ones, so they
 * update instead of mounting, and the rows below the screen follow after the paint.
 */
export function useRecycledItems(
  items: ListItem[],
  filter: unknown,
): { items: ListItem[]; getItemKey: (item: ListItem) => string } {
  const [slots, setSlots] = useState(() => ({ filter, keys: assignSlotKeys(items) }));
  if (slots.filter !== filter) setSlots({ filter, keys: assignSlotKeys(items) });
  const getItemKey = useCallback(({ key }: ListItem) => slots.keys.get(key) ?? key, [slots]);
  const isPainted = useDeferredValue(filter) === filter;
  return { items: isPainted ? items : items.slice(0, SCREEN_ITEM_COUNT), getItemKey };
}
