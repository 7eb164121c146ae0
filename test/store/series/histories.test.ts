import * as fc from 'fast-check';

import {
  findRepeatChangeError,
  mergeRepeatChanges,
  planRepeatChange,
} from '@/domain/assignments/repeatChange';
import { listOpenFollowingOccurrences } from '@/domain/assignments/series';
import { addDays, countDaysBetween, getWeekday, toDateString } from '@/domain/dates';
import { findById, indexById } from '@/domain/tables';
import { describeLostOverrides } from '@/formatting/repeatDescriptions';

import { buildStep } from '../../support/builders';
import { launchSeries } from './SeriesDriver';

// Each history runs once through the planner. Every property is then checked on the recorded transitions.

const HISTORY_COUNT = Number(process.env.SERIES_HISTORIES ?? 120);
const TOAST_DURATION_MS = 5000;

const frequencyArbitrary = fc.constantFrom('weekly', 'weekly', 'weekly', 'fortnightly', 'monthly');
const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1, maxLength: 3 });

function changeRepeat({ phone, target }, changes) {
  const repeat = changes && mergeRepeatChanges(target, changes);
  const now = phone.clock.now();
  if (repeat && findRepeatChangeError(target, repeat, toDateString(now))) return {};
  const plan = planRepeatChange(target, repeat, now);
  phone.actions.changeRepeat(target.anchor.id, repeat);
  return { plan, warnedAbout: plan.removed };
}

function editAnchor({ phone, target }, changes, scope) {
  phone.actions.updateAssignment(target.anchor.id, changes, scope);
}

function addStep(context, title, scope) {
  editAnchor(context, { steps: [...(context.target.anchor.steps ?? []), buildStep(title)] }, scope);
}

const getMovedDate = ({ target, input }) => addDays(target.anchor.dueDate, input.dayCount || 1);

/** A command returns what the app would have shown before it ran, if anything. */
const COMMANDS = {
  writeOwnNote: (context) => editAnchor(context, { notes: `Own ${context.serial}` }, 'single'),
  writeSharedNote: (context) => editAnchor(context, { notes: `Shared ${context.serial}` }, 'following'),
  addOwnStep: (context) => addStep(context, `Own ${context.serial}`, 'single'),
  addSharedStep: (context) => addStep(context, `Shared ${context.serial}`, 'following'),
  removeSharedSteps: (context) => editAnchor(context, { steps: [] }, 'following'),
  setSharedTime: (context) => editAnchor(context, { dueTime: `1${context.serial % 10}:00` }, 'following'),
  moveOne: (context) => editAnchor(context, { dueDate: getMovedDate(context) }, 'single'),
  moveFollowing: (context) => editAnchor(context, { dueDate: getMovedDate(context) }, 'following'),
  toggleStep: ({ phone, target: { anchor } }) => phone.actions.toggleStep(anchor.id, anchor.steps?.[0].id),
  toggleCompleted: ({ phone, target }) => phone.actions.toggleCompleted(target.anchor.id),
  deleteOne: ({ phone, target }) => phone.actions.deleteAssignment(target.anchor.id, 'single'),
  deleteFollowing({ phone, target: { anchor, assignments } }) {
    phone.actions.deleteAssignment(anchor.id, 'following');
    return { warnedAbout: listOpenFollowingOccurrences(assignments, anchor) };
  },
  changeWeekdays: (context) => changeRepeat(context, { weekdays: context.input.weekdays }),
  changeFrequency: (context) => changeRepeat(context, { frequency: context.input.frequency }),
  changeEnd: (context) =>
    changeRepeat(context, { endDate: addDays(context.target.series.endDate, context.input.dayCount * 3) }),
  extend: ({ phone, target }) => phone.actions.extendSeries(target.anchor.id),
  stop: (context) => changeRepeat(context, null),
};

const historyArbitrary = fc.record({
  frequency: frequencyArbitrary,
  weekdays: weekdaysArbitrary,
  inputs: fc.array(
    fc.record({
      command: fc.constantFrom(...Object.keys(COMMANDS)),
      index: fc.nat(100),
      dayCount: fc.integer({ min: -9, max: 9 }),
      frequency: frequencyArbitrary,
      weekdays: weekdaysArbitrary,
      isUndone: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 20, maxLength: 20 },
  ),
});

async function runHistory({ frequency, weekdays, inputs }) {
  const steps = [buildStep('Read')];
  const { phone } = await launchSeries({ frequency, weekdays, firstDay: '03-01', lastDay: '06-01', steps });
  await phone.clock.advance(TOAST_DURATION_MS);
  const transitions = [];
  for (const [serial, input] of inputs.entries()) {
    const before = phone.tables;
    const occurrences = before.assignments.filter(({ seriesId }) => seriesId);
    const anchor = occurrences[input.index % occurrences.length];
    if (!anchor) break;
    const target = { series: before.series[0], anchor, assignments: before.assignments };
    const { plan, warnedAbout = [] } = COMMANDS[input.command]({ phone, target, input, serial }) || {};
    const { tables: after, notice, formatter } = phone.state;
    const isRefused = notice !== null;
    const namedIds = warnedAbout
      .filter((occurrence) => describeLostOverrides([occurrence], target.series, formatter).length > 0)
      .map(({ id }) => id);
    // A tick has no Undo: a second tap reverts it.
    const isUndone = input.isUndone && after !== before && input.command !== 'toggleStep';
    if (isUndone) phone.actions.undoLastAction();
    const restored = isUndone ? phone.tables : null;
    transitions.push({ command: input.command, anchor, before, after, isRefused, plan, namedIds, restored });
    // Consecutive deletions would share one Undo.
    if (input.command.startsWith('delete')) await phone.clock.advance(TOAST_DURATION_MS);
  }
  phone.killApp();
  return transitions;
}

/** Each row before the transition, with the same row after it or undefined. */
function pairRows({ before, after }) {
  const afterRows = indexById(after.assignments);
  return before.assignments.map((row) => [row, afterRows.get(row.id)]);
}

/** Leaves out the anchor of an edit or deletion, which the student changed on purpose. */
function pairOtherRows(transition) {
  return pairRows(transition).filter(([{ id }]) => transition.plan || id !== transition.anchor.id);
}

function listAddedDates({ before, after }) {
  const beforeRows = indexById(before.assignments);
  return after.assignments.filter(({ id }) => !beforeRows.has(id)).map(({ dueDate }) => dueDate);
}

/** Where a deleted date is after a transition, or nowhere if it left the rule. */
function followDeletedDate(date, { command, anchor, before, after }) {
  const [oldRule] = before.series;
  const [newRule] = after.series;
  if (!newRule) return [];
  const isWeekly = oldRule.frequency === 'weekly' && newRule.frequency === 'weekly';
  if (date < anchor.ruleDate) return [date];
  if (command === 'moveFollowing') {
    if (oldRule.frequency === 'monthly') return [];
    const dayCount = countDaysBetween(anchor.ruleDate, findById(after.assignments, anchor.id).ruleDate);
    return [getWeekday(date) === getWeekday(anchor.ruleDate) ? addDays(date, dayCount) : date];
  }
  if (command !== 'changeWeekdays' && command !== 'changeFrequency') return [date];
  return isWeekly && newRule.weekdays.includes(getWeekday(date)) ? [date] : [];
}

const histories = [];

beforeAll(async () => {
  for (const history of fc.sample(historyArbitrary, HISTORY_COUNT)) histories.push(await runHistory(history));
}, 600_000);

test('no change is refused', () => {
  expect(
    histories
      .flat()
      .filter(({ isRefused }) => isRefused)
      .map(({ command }) => command),
  ).toEqual([]);
});

test('no two occurrences share a rule date', () => {
  for (const { after } of histories.flat()) {
    const ruleDates = after.assignments.flatMap(({ ruleDate }) => ruleDate ?? []);
    expect(new Set(ruleDates).size).toBe(ruleDates.length);
  }
});

test('a deleted occurrence never returns', () => {
  for (const history of histories) {
    let deletedDates = [];
    for (const transition of history.filter(({ restored }) => !restored)) {
      deletedDates = deletedDates.flatMap((date) => followDeletedDate(date, transition));
      expect(listAddedDates(transition).filter((date) => deletedDates.includes(date))).toEqual([]);
      for (const [row, changedRow] of pairRows(transition)) {
        if (!changedRow && transition.command.startsWith('delete')) deletedDates.push(row.ruleDate);
        // Another occurrence may move onto the date, which is then no longer a gap.
        deletedDates = deletedDates.filter((date) => date !== changedRow?.ruleDate);
      }
    }
  }
});

test('a completed occurrence never moves or disappears', () => {
  const pairs = histories.flat().flatMap(pairOtherRows);
  for (const [{ dueDate, dueTime }, changedRow] of pairs.filter(([{ status }]) => status === 'completed'))
    expect(changedRow).toMatchObject({ status: 'completed', dueDate, dueTime });
});

test('an own note, step or tick is never lost without being named', () => {
  const listOwnContent = ({ notes, steps = [] }) => [
    ...(notes?.startsWith('Own') ? [notes] : []),
    ...steps
      .filter(({ title, done }) => done || title.startsWith('Own'))
      .map(({ title, done }) => `${title} ${done}`),
  ];
  for (const transition of histories.flat()) {
    const pairs = pairOtherRows(transition).filter(([{ id }]) => !transition.namedIds.includes(id));
    expect(pairs.flatMap(([, changedRow = {}]) => listOwnContent(changedRow))).toEqual(
      pairs.flatMap(([row]) => listOwnContent(row)),
    );
  }
});

test('an own date is never lost without being named', () => {
  for (const history of histories) {
    const movedIds = new Set();
    for (const transition of history.filter(({ restored }) => !restored)) {
      const { command, anchor, after, namedIds } = transition;
      for (const [{ id, dueDate }, changedRow] of pairOtherRows(transition))
        if (movedIds.has(id) && !namedIds.includes(id)) expect(changedRow?.dueDate).toBe(dueDate);
      if (!command.startsWith('move')) continue;
      const { dueDate, ruleDate } = findById(after.assignments, anchor.id);
      if (command === 'moveFollowing' || dueDate === ruleDate) movedIds.delete(anchor.id);
      else movedIds.add(anchor.id);
    }
  }
});

test('what the sheet announced is what happened', () => {
  for (const transition of histories.flat().filter(({ plan }) => plan)) {
    const { addedDates, rescheduled, removed } = transition.plan;
    const listMoves = (pairs) =>
      pairs
        .filter(([row, changedRow]) => row.dueDate !== changedRow?.dueDate)
        .map(([row, changedRow]) => `${row.id} ${changedRow?.dueDate ?? 'removed'}`)
        .sort();
    const announcedPairs = [
      ...rescheduled.map(({ before, after }) => [before, after]),
      ...removed.map((row) => [row]),
    ];
    expect(listAddedDates(transition)).toEqual(addedDates);
    expect(listMoves(pairRows(transition))).toEqual(listMoves(announcedPairs));
  }
});

test('an edit adds and removes no occurrence', () => {
  const edits = histories.flat().filter(({ command, plan }) => !plan && !/^(delete|extend)/.test(command));
  for (const { before, after } of edits)
    expect(after.assignments.map(({ id }) => id)).toEqual(before.assignments.map(({ id }) => id));
});

test('Undo restores the rows exactly', () => {
  for (const { before, restored } of histories.flat().filter((transition) => transition.restored)) {
    expect(restored.assignments).toStrictEqual(before.assignments);
    expect(restored.series).toStrictEqual(before.series);
  }
});
