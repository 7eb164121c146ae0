import { evaluateAchievements } from '@/domain/achievements';

import { buildAssignments, buildMark, buildSession, buildTables, getLocalDate } from '../support/builders';
import { TIME_ZONES } from '../support/timeZones';

const evaluateTables = (tables) =>
  evaluateAchievements(buildTables(tables), getLocalDate(), (key) => ({ title: key, description: '' }));
const buildCompletion = (wallClock) => ({
  status: 'completed',
  completedAt: getLocalDate(wallClock).toISOString(),
});
const getProgress = (tables, key) =>
  evaluateTables(tables).achievements.find((row) => row.key === key).progress;

describe.each([
  ['firstStep', 1, (count) => ({ assignments: buildAssignments(count) })],
  [
    'onTopOfIt',
    10,
    (count) => ({ assignments: buildAssignments(count, () => buildCompletion('2027-03-12T10:00')) }),
  ],
  [
    'earlyBird',
    5,
    (count) => ({ assignments: buildAssignments(count, () => buildCompletion('2027-03-11T23:58')) }),
  ],
  ['marksman', 10, (count) => ({ marks: Array(count).fill(buildMark()) })],
  ['deepFocus', 5, (count) => ({ sessions: Array(count).fill(buildSession()) })],
  ['focusMarathon', 24, (count) => ({ sessions: Array(count).fill(buildSession()) })],
  [
    'streak',
    7,
    (count) => ({
      assignments: buildAssignments(count, (index) => buildCompletion(`2027-03-0${index + 1}T12:00`)),
    }),
  ],
])('%s', (key, rowCount, buildRows) => {
  test('stays locked one row short', () => {
    expect(evaluateTables(buildRows(rowCount - 1)).unlockedKeys).not.toContain(key);
  });

  test('unlocks at its target', () => {
    expect(evaluateTables(buildRows(rowCount)).unlockedKeys).toContain(key);
  });
});

test('exactly 24 hours before the deadline is not early', () => {
  expect(
    getProgress({ assignments: buildAssignments(1, () => buildCompletion('2027-03-11T23:59')) }, 'earlyBird'),
  ).toBe(0);
});

test('an abandoned session does not count', () => {
  expect(getProgress({ sessions: [buildSession({ state: 'abandoned' })] }, 'deepFocus')).toBe(0);
});

test.each(TIME_ZONES)('a streak counts local days in %s, and a gap ends it', (timeZone) => {
  setTimeZone(timeZone);
  const times = ['2027-03-13T23:55', '2027-03-14T00:05', '2027-03-15T23:55', '2027-03-17T12:00'];
  expect(
    getProgress({ assignments: buildAssignments(4, (index) => buildCompletion(times[index])) }, 'streak'),
  ).toBe(3);
});

test('an achievement stays unlocked when its rows are deleted', () => {
  const { achievements } = evaluateTables({ assignments: buildAssignments(1) });
  expect(evaluateTables({ achievements })).toEqual({ achievements, unlockedKeys: [] });
});
