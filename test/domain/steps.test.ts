import { getDraftChanges, rebaseDraft, toDraft } from '@/domain/assignments/draft';
import { localizeDueInstants } from '@/domain/assignments/due';
import { copyAssignment, editAssignment } from '@/domain/assignments/editing';
import { spreadSteps } from '@/domain/assignments/steps';

import { buildAssignment, getLocalDate } from '../support/builders';

const now = getLocalDate();
const toMarchDate = (day) => day && `2027-03-${String(day).padStart(2, '0')}`;
const listDays = (steps) => steps.map(({ date }) => date && Number(date.slice(-2)));

function buildSteps(days) {
  return days.map((day, index) => ({
    id: `${index}`,
    title: `Step ${index}`,
    done: false,
    date: toMarchDate(day),
  }));
}

describe('spreading steps on 10 March', () => {
  test.each([
    [
      'spaces them from today to the day before the deadline',
      [undefined, undefined, undefined],
      19,
      [10, 14, 18],
    ],
    ['starts a single step today', [undefined], 19, [10]],
    [
      'shares the days when there are more steps',
      [undefined, undefined, undefined, undefined],
      12,
      [10, 10, 11, 11],
    ],
    ['uses today when the deadline is tomorrow', [undefined, undefined], 11, [10, 10]],
    ['keeps later steps after a dated one', [16, undefined, undefined], 19, [16, 16, 18]],
    ['keeps earlier steps before a dated one', [undefined, undefined, 11], 19, [10, 11, 11]],
    ['plans nothing in the past', [undefined, 5], 19, [10, 5]],
  ])('%s', (_description, days, dueDay, expectedDays) => {
    expect(listDays(spreadSteps(buildSteps(days), '2027-03-10', toMarchDate(dueDay)))).toEqual(expectedDays);
  });

  test('leaves out ticked and blank steps', () => {
    const [first, second, third] = buildSteps([undefined, undefined, undefined]);
    const steps = [{ ...first, done: true }, second, { ...third, title: '' }];
    expect(listDays(spreadSteps(steps, '2027-03-10', '2027-03-19'))).toEqual([undefined, 10, undefined]);
  });
});

describe('step days', () => {
  const essay = buildAssignment({ dueDate: '2027-03-19', steps: buildSteps([8, 14, 18]) });

  test('do not stay past an earlier deadline', () => {
    expect(listDays(editAssignment(essay, { dueDate: '2027-03-15' }, now).steps)).toEqual([8, 14, 15]);
  });

  test('do not stay past a deadline that another time zone puts on an earlier day', () => {
    setTimeZone('America/New_York');
    const imported = { ...essay, dueDate: '2027-03-18', dueInstant: '2027-03-18T01:00:00.000Z' };
    expect(listDays(localizeDueInstants([imported])[0].steps)).toEqual([8, 14, 17]);
  });

  test('stay when the deadline is postponed', () => {
    expect(listDays(editAssignment(essay, { dueDate: '2027-03-25' }, now).steps)).toEqual([8, 14, 18]);
  });

  test('that have passed are left out of a duplicate', () => {
    const duplicate = copyAssignment(essay, { now, createId: () => crypto.randomUUID() });
    expect(listDays(duplicate.steps)).toEqual([undefined, 14, 18]);
  });
});

test('steps are unticked in a duplicate', () => {
  const source = buildAssignment({ steps: [{ id: '1', title: 'Outline', done: true }] });
  expect(copyAssignment(source, { now, createId: () => 'copy' }).steps).toMatchObject([{ done: false }]);
});

describe('an open form', () => {
  const base = toDraft(buildAssignment({ steps: buildSteps([undefined]) }));
  const [step] = base.steps;

  test('does not write back a deadline that moved meanwhile', () => {
    const stored = { ...base, dueDate: '2027-03-13' };
    const rebased = rebaseDraft(base, { ...base, notes: 'Page 4' }, stored);
    expect(getDraftChanges(stored, rebased)).toEqual({ notes: 'Page 4' });
  });

  test('keeps a saved tick on a step that is being renamed', () => {
    const edited = { ...base, steps: [{ ...step, title: 'Plan' }] };
    const stored = { ...base, steps: [{ ...step, done: true }] };
    expect(rebaseDraft(base, edited, stored).steps).toMatchObject([{ title: 'Plan', done: true }]);
  });
});
