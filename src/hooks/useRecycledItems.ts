import { useCallback, useDeferredValue, useState } from 'react';

import type { ListItem } from '@/domain/assignments/listItems';

/** The rows that a phone keeps mounted at the top of a list. */
const SLOT_COUNT = 16;

/** Keeps a row's cell mounted and hidden until it gets its next row. */
export interface IdleSlot {
  kind: 'idleSlot';
  key: string;
}

const toSlotKey = (index: number): string => `slot:${index}`;
const listRows = (items: ListItem[]): ListItem[] => items.filter(({ kind }) => kind === 'assignment');

function assignSlotKeys(items: ListItem[]): Map<string, string> {
  const rows = listRows(items).slice(0, SLOT_COUNT);
  return new Map(rows.map(({ key }, index) => [key, toSlotKey(index)]));
}

function listIdleSlots(usedSlotCount: number): IdleSlot[] {
  return Array.from({ length: SLOT_COUNT - usedSlotCount }, (_, offset) => ({
    kind: 'idleSlot',
    key: toSlotKey(usedSlotCount + offset),
  }));
}

/**
 * A change of `selection`, such as a filter, replaces most items. The new rows then take the React keys of the old
 * ones, so they update instead of mounting: the first `visibleItemCount` items at once, and the rest after the paint.
 */
export function useRecycledItems(
  items: ListItem[],
  selection: string,
  visibleItemCount: number,
): { data: (ListItem | IdleSlot)[]; keyExtractor: (item: ListItem | IdleSlot) => string } {
  const [slots, setSlots] = useState(() => ({ selection, keys: assignSlotKeys(items) }));
  if (slots.selection !== selection) setSlots({ selection, keys: assignSlotKeys(items) });

  const keyExtractor = useCallback(
    // Other items get new keys, because a header that moved up would make React move every row after it.
    ({ kind, key }: ListItem | IdleSlot) =>
      kind === 'idleSlot' ? key : (slots.keys.get(key) ?? slots.selection + key),
    [slots],
  );

  const isPainted = useDeferredValue(slots) === slots;
  if (isPainted) return { data: items, keyExtractor };
  const visibleItems = items.slice(0, visibleItemCount);
  return { data: [...visibleItems, ...listIdleSlots(listRows(visibleItems).length)], keyExtractor };
}
