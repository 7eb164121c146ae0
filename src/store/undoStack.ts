import type { Tables } from '@/domain/schema';
import { revertChange, type TablesChange } from '@/domain/undo';
import { assertValidChange } from '@/domain/validation';

const UNDO_TIMEOUT_MS = 5000;

interface DeletionLabel {
  deletedName: string;
  /** How many items were deleted besides the named one. */
  otherCount?: number;
}

/** The toast's text, or what was deleted. Consecutive deletions share one undo. */
export type UndoLabel = { message: string } | DeletionLabel;

export interface UndoEntry {
  label: UndoLabel;
  /** Oldest first. */
  changes: TablesChange[];
  expiresAt: number;
}

export function pushUndoEntry(
  stack: UndoEntry[],
  label: UndoLabel,
  change: TablesChange,
  now: number,
): UndoEntry[] {
  const expiresAt = now + UNDO_TIMEOUT_MS;
  const activeEntries = stack.filter((entry) => entry.expiresAt > now);
  const latest = activeEntries.at(-1);
  if (latest && 'deletedName' in latest.label && 'deletedName' in label) {
    const otherCount = (latest.label.otherCount ?? 0) + 1 + (label.otherCount ?? 0);
    const mergedEntry = { label: { ...label, otherCount }, changes: [...latest.changes, change], expiresAt };
    return [...activeEntries.slice(0, -1), mergedEntry];
  }
  return [...activeEntries, { label, changes: [change], expiresAt }];
}

export function revertUndoEntry(tables: Tables, { changes }: UndoEntry): Tables {
  return changes.reduceRight(revertChange, tables);
}

/** False when a later change depends on the entry, such as work added to a subject that it created. */
function canRevert(tables: Tables, entry: UndoEntry): boolean {
  try {
    assertValidChange(tables, revertUndoEntry(tables, entry));
    return true;
  } catch {
    return false;
  }
}

/** Empties the stack if its top entry has expired or cannot be reverted. Otherwise returns the same array. */
export function pruneUndoStack(stack: UndoEntry[], tables: Tables, now: number): UndoEntry[] {
  const latest = stack.at(-1);
  return !latest || (latest.expiresAt > now && canRevert(tables, latest)) ? stack : [];
}
