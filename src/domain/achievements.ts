import { getDueTimestamp } from './assignments/due';
import { DAY_MS, getLocalDayNumber } from './dates';
import type { Achievement, Assignment, Tables } from './schema';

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

interface AchievementRule {
  target: number;
  measureProgress: (tables: Tables) => number;
}

function wasCompletedEarly(assignment: Assignment): boolean {
  return (
    assignment.completedAt !== null &&
    getDueTimestamp(assignment) - Date.parse(assignment.completedAt) > DAY_MS
  );
}

function listCompleted({ assignments }: Tables): Assignment[] {
  return assignments.filter(({ status }) => status === 'completed');
}

function listFocusSeconds({ sessions }: Tables): number[] {
  return sessions.filter(({ state }) => state === 'completed').map((session) => session.actualSeconds);
}

function countFocusHours(tables: Tables): number {
  return Math.floor(listFocusSeconds(tables).reduce((sum, seconds) => sum + seconds, 0) / 3600);
}

function measureLongestStreak({ assignments }: Tables): number {
  const dayNumbers = new Set<number>();
  for (const { status, completedAt } of assignments) {
    if (status === 'completed' && completedAt) dayNumbers.add(getLocalDayNumber(completedAt));
  }
  let longestStreak = 0;
  for (const dayNumber of dayNumbers) {
    if (dayNumbers.has(dayNumber - 1)) continue;
    let streak = 1;
    while (dayNumbers.has(dayNumber + streak)) streak += 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

const RULES: Record<AchievementKey, AchievementRule> = {
  firstStep: { target: 1, measureProgress: (tables) => tables.assignments.length },
  onTopOfIt: { target: 10, measureProgress: (tables) => listCompleted(tables).length },
  earlyBird: {
    target: 5,
    measureProgress: (tables) => listCompleted(tables).filter(wasCompletedEarly).length,
  },
  marksman: { target: 10, measureProgress: (tables) => tables.marks.length },
  deepFocus: { target: 5, measureProgress: (tables) => listFocusSeconds(tables).length },
  focusMarathon: { target: 10, measureProgress: countFocusHours },
  streak: { target: 7, measureProgress: measureLongestStreak },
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
    const { target, measureProgress } = RULES[key];
    const progress = Math.min(target, measureProgress(tables));
    const isUnlocked = progress === target;
    if (row?.progress === progress && !isUnlocked) continue;

    rowsByKey.set(key, {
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
