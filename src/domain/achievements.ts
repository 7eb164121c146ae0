import { getDueTimestamp } from './assignments/due';
import { memoize } from './collections';
import { DAY_MS, getLocalDayNumber } from './dates';
import type { Achievement, Assignment, Tables } from './schema';
import { collectIds, retainsColumn } from './tables';

export const ACHIEVEMENT_KEYS = [
  'firstStep',
  'onTopOfIt',
  'earlyBird',
  'marksman',
  'deepFocus',
  'focusMarathon',
  'streak',
] as const;

export type AchievementKey = (typeof ACHIEVEMENT_KEYS)[number];
export type AchievementText = Pick<Achievement, 'title' | 'description'>;
type MeasuredTables = Pick<Tables, 'assignments' | 'marks' | 'sessions'>;

/** A credit is what one row contributes: 1 to a count, its seconds to a total, or its day to a streak. */
interface AchievementRule {
  target: number;
  listCredits: (tables: MeasuredTables) => number[];
  measureProgress: (credits: number[]) => number;
}

// Both parse dates, and run over the whole history after every tick.
const wasCompletedEarly = memoize<Assignment, boolean>(
  (assignment) =>
    assignment.completedAt !== null &&
    getDueTimestamp(assignment) - Date.parse(assignment.completedAt) > DAY_MS,
  new WeakMap(),
);
const getCompletionDay = memoize<Assignment, number | null>(
  ({ completedAt }) => (completedAt === null ? null : getLocalDayNumber(completedAt)),
  new WeakMap(),
);

/** Work that a new term closed has no `completedAt`, and earns no credit. */
function listCompleted({ assignments }: MeasuredTables): Assignment[] {
  return assignments.filter(({ status, completedAt }) => status === 'completed' && completedAt !== null);
}

function listCompletionDays(tables: MeasuredTables): number[] {
  return listCompleted(tables)
    .map(getCompletionDay)
    .filter((dayNumber) => dayNumber !== null);
}

function listFocusSeconds({ sessions }: MeasuredTables): number[] {
  return sessions.filter(({ state }) => state === 'completed').map((session) => session.actualSeconds);
}

function sumCredits(credits: number[]): number {
  return credits.reduce((sum, credit) => sum + credit, 0);
}

function measureLongestStreak(completionDays: number[]): number {
  const dayNumbers = new Set(completionDays);
  let longestStreak = 0;
  for (const dayNumber of dayNumbers) {
    if (dayNumbers.has(dayNumber - 1)) continue;
    let streak = 1;
    while (dayNumbers.has(dayNumber + streak)) streak += 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

function createCountRule(target: number, listItems: (tables: MeasuredTables) => unknown[]): AchievementRule {
  return { target, listCredits: (tables) => listItems(tables).map(() => 1), measureProgress: sumCredits };
}

const RULES: Record<AchievementKey, AchievementRule> = {
  firstStep: createCountRule(1, (tables) => tables.assignments),
  onTopOfIt: createCountRule(10, listCompleted),
  earlyBird: createCountRule(5, (tables) => listCompleted(tables).filter(wasCompletedEarly)),
  marksman: createCountRule(10, (tables) => tables.marks),
  deepFocus: createCountRule(5, listFocusSeconds),
  focusMarathon: {
    target: 10,
    listCredits: listFocusSeconds,
    measureProgress: (seconds) => Math.floor(sumCredits(seconds) / 3600),
  },
  streak: { target: 7, listCredits: listCompletionDays, measureProgress: measureLongestStreak },
};

/** Updates locked achievements only, so none re-locks. Returns the same array if nothing changes. */
export function evaluateAchievements(
  tables: Tables,
  now: Date,
  getText: (key: AchievementKey) => AchievementText,
): { achievements: Achievement[]; unlockedKeys: AchievementKey[] } {
  const rowsByKey = new Map(tables.achievements.map((row) => [row.key, row]));
  const unlockedKeys: AchievementKey[] = [];
  let hasChanged = false;

  for (const key of ACHIEVEMENT_KEYS) {
    const row = rowsByKey.get(key);
    if (row?.unlockedAt) continue;
    const { target, listCredits, measureProgress } = RULES[key];
    const progress = Math.min(
      target,
      measureProgress(listCredits(tables).concat(row?.retainedCredits ?? [])),
    );
    const isUnlocked = progress === target;
    if (row?.progress === progress && !isUnlocked) continue;

    rowsByKey.set(key, {
      ...row,
      key,
      ...getText(key),
      target,
      progress,
      unlockedAt: isUnlocked ? now.toISOString() : null,
    });
    if (isUnlocked) unlockedKeys.push(key);
    hasChanged = true;
  }
  return { achievements: hasChanged ? [...rowsByKey.values()] : tables.achievements, unlockedKeys };
}

function listDeletedRows<Row extends { id: string }>(before: Row[], after: Row[]): Row[] {
  if (retainsColumn(before, after, 'id')) return [];
  const remainingIds = collectIds(after);
  return before.filter(({ id }) => !remainingIds.has(id));
}

/** Stores the credits of the rows that a change deletes. Being part of the change, they revert with its undo. */
export function retainDeletedCredits(before: Tables, after: Tables): Tables {
  const deleted: MeasuredTables = {
    assignments: listDeletedRows(before.assignments, after.assignments),
    marks: listDeletedRows(before.marks, after.marks),
    sessions: listDeletedRows(before.sessions, after.sessions),
  };
  const creditsByKey = new Map<string, number[]>(
    ACHIEVEMENT_KEYS.map((key) => [key, RULES[key].listCredits(deleted)]),
  );
  const achievements = after.achievements.map((row) => {
    const credits = creditsByKey.get(row.key) ?? [];
    if (row.unlockedAt || credits.length === 0) return row;
    return { ...row, retainedCredits: credits.concat(row.retainedCredits ?? []) };
  });
  return achievements.every((row, index) => row === after.achievements[index])
    ? after
    : { ...after, achievements };
}
