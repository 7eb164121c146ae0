import { useDeferredValue, useMemo, useState } from 'react';

import type { ListItem } from '@/domain/assignments/listItems';

/** The rows that a phone keeps mounted at the top of a list. */
const SLOT_COUNT = 20;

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

function applySlotKey(item: ListItem, slotKeys: Map<string, string>): ListItem {
  const key = slotKeys.get(item.key);
  return key && item.kind === 'assignment' ? { ...item, key } : item;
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
): (ListItem | IdleSlot)[] {
  const [slots, setSlots] = useState(() => ({ selection, keys: assignSlotKeys(items) }));
  if (slots.selection !== selection) setSlots({ selection, keys: assignSlotKeys(items) });
  const keyedItems = useMemo(() => items.map((item) => applySlotKey(item, slots.keys)), [items, slots]);

  const isPainted = useDeferredValue(slots) === slots;
  if (isPainted) return keyedItems;
  const visibleItems = keyedItems.slice(0, visibleItemCount);
  return [...visibleItems, ...listIdleSlots(listRows(visibleItems).length)];
}
