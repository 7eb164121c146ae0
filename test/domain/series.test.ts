import * as fc from 'fast-check';

import { assignmentDraftSchema, createDraft, toDraft } from '@/domain/assignments/draft';
import { copyAssignment } from '@/domain/assignments/editing';
import { createRepeat, listOccurrenceDates, moveRepeat } from '@/domain/assignments/recurrence';
import { createFromDraft, extendSeries, getRepeat, isLastOccurrence } from '@/domain/assignments/series';
import { editWithFollowing, inferEditScope } from '@/domain/assignments/seriesEditing';
import { addDays, getWeekday } from '@/domain/dates';

import { getLocalDate } from '../support/builders';

const context = { now: getLocalDate(), createId: () => crypto.randomUUID() };
const listDates = (assignments) => assignments.map(({ dueDate }) => dueDate.slice(5)).sort();
const WEEKLY = { frequency: 'weekly', weekdays: [3], endDate: '2027-03-31' };

function buildDraft(fields = {}) {
  return createDraft({
    title: 'Spelling',
    subjectId: 'english',
    dueDate: '2027-03-10',
    reminderOffsets: [],
    repeat: WEEKLY,
    ...fields,
  });
}

function editSecond(series, changes) {
  return editWithFollowing(
    series,
    series[1],
    { ...toDraft(series[1], getRepeat(series, series[1])), ...changes },
    context,
  );
}

test('monthly from the 30th returns to the 30th after February', () => {
  expect(
    listOccurrenceDates({ frequency: 'monthly', weekdays: [], startDate: '2027-01-30' }, '2027-04-01'),
  ).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
});

test('every two weeks skips alternate calendar weeks', () => {
  const repeat = { frequency: 'fortnightly', weekdays: [1, 3, 5], endDate: '2027-03-28' };
  expect(listDates(createFromDraft(buildDraft({ repeat }), context))).toEqual([
    '03-10',
    '03-12',
    '03-22',
    '03-24',
    '03-26',
  ]);
});

test('a weekly series has each chosen weekday once a week', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), (dayCount, weekdays) => {
      const startDate = addDays('2027-01-01', dayCount);
      const laterDates = listOccurrenceDates(
        { frequency: 'weekly', weekdays, startDate },
        addDays(startDate, 14),
      ).slice(1);
      expect(laterDates.map(getWeekday).sort()).toEqual([...weekdays, ...weekdays].sort());
    }),
  );
});

test('a new repeat ends after 12 weeks', () => {
  expect(createRepeat('weekly', '2027-03-10').endDate).toBe('2027-06-02');
});

test.each([
  [{ endDate: '2028-03-11' }, 'repeatTooLong'],
  [{ endDate: '2027-03-09' }, 'repeatEndsEarly'],
  [{ weekdays: [] }, 'weekdayRequired'],
])('a repeat with %j is refused', (changes, expectedMessage) => {
  const { error } = assignmentDraftSchema.safeParse(buildDraft({ repeat: { ...WEEKLY, ...changes } }));
  expect(error.issues).toMatchObject([{ message: expectedMessage }]);
});

test('only the final occurrence is the last', () => {
  const series = createFromDraft(buildDraft(), context);
  expect(series.map((occurrence) => isLastOccurrence(series, occurrence))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('extending a monthly series keeps its day of the month', () => {
  const series = createFromDraft(
    buildDraft({
      dueDate: '2027-01-30',
      repeat: { frequency: 'monthly', weekdays: [], endDate: '2027-02-28' },
    }),
    context,
  );
  expect(listDates(extendSeries(series[1], '2027-05-01', context))).toEqual(['03-30', '04-30']);
});

describe('steps', () => {
  const [first, second] = createFromDraft(
    buildDraft({ steps: [{ id: '1', title: 'Outline', done: true }] }),
    context,
  );

  test('are unticked in later occurrences', () => {
    expect(second.steps).toMatchObject([{ title: 'Outline', done: false }]);
  });

  test('are unticked in a duplicate', () => {
    expect(copyAssignment(first, first.dueDate, context).steps).toMatchObject([
      { title: 'Outline', done: false },
    ]);
  });
});

describe('editing this and following', () => {
  const series = createFromDraft(buildDraft(), context);
  series[2] = { ...series[2], notes: 'List 7' };

  test('does not touch earlier occurrences', () => {
    expect(listDates(editSecond(series, { title: 'Vocabulary' }).saved)).toEqual(['03-17', '03-24', '03-31']);
  });

  test('keeps the notes of a later occurrence through a rename', () => {
    expect(editSecond(series, { title: 'Vocabulary' }).saved[1]).toMatchObject({
      title: 'Vocabulary',
      notes: 'List 7',
    });
  });

  test('does not bring back a deleted occurrence', () => {
    const withGap = series.filter((occurrence) => occurrence !== series[2]);
    expect(listDates(editSecond(withGap, { title: 'Vocabulary' }).saved)).toEqual(['03-17', '03-31']);
  });

  test('moves later occurrences to a new weekday with their notes', () => {
    const { saved } = editSecond(series, {
      dueDate: '2027-03-18',
      repeat: moveRepeat(WEEKLY, '2027-03-17', '2027-03-18'),
    });
    expect(saved).toMatchObject([
      { dueDate: '2027-03-18' },
      { dueDate: '2027-03-25', notes: 'List 7' },
      { dueDate: '2027-04-01' },
    ]);
  });

  test('keeps the order of occurrences when the series moves a week later', () => {
    const { saved } = editSecond(series, {
      dueDate: '2027-03-24',
      repeat: moveRepeat(WEEKLY, '2027-03-17', '2027-03-24'),
    });
    expect(saved).toMatchObject([
      { dueDate: '2027-03-24' },
      { dueDate: '2027-03-31', notes: 'List 7' },
      { dueDate: '2027-04-07' },
    ]);
  });

  test('adds a weekday without moving existing occurrences', () => {
    const { saved } = editSecond(series, { repeat: { ...WEEKLY, weekdays: [3, 5] } });
    expect(listDates(saved)).toEqual(['03-17', '03-19', '03-24', '03-26', '03-31']);
    expect(saved.find(({ notes }) => notes).dueDate).toBe('2027-03-24');
  });

  test('keeps a gap when the series moves to another weekday', () => {
    const withGap = series.filter((occurrence) => occurrence !== series[2]);
    const changes = { dueDate: '2027-03-16', repeat: moveRepeat(WEEKLY, '2027-03-17', '2027-03-16') };
    expect(listDates(editSecond(withGap, changes).saved)).toEqual(['03-16', '03-30']);
  });

  test('does not move a completed occurrence onto a future date', () => {
    const withCompleted = series.with(2, { ...series[2], status: 'completed' });
    const { saved } = editSecond(withCompleted, {
      repeat: { ...WEEKLY, frequency: 'monthly', endDate: '2027-04-30' },
    });
    expect(saved.at(-1)).toMatchObject({ dueDate: '2027-04-17', status: 'open' });
  });

  test('moves one weekday of several and leaves the others', () => {
    const repeat = { ...WEEKLY, weekdays: [1, 3], endDate: '2027-03-24' };
    const changes = { dueDate: '2027-03-16', repeat: moveRepeat(repeat, '2027-03-15', '2027-03-16') };
    const { saved } = editSecond(createFromDraft(buildDraft({ repeat }), context), changes);
    expect(listDates(saved)).toEqual(['03-16', '03-17', '03-23', '03-24']);
  });

  test('removes open occurrences after an earlier end date', () => {
    expect(listDates(editSecond(series, { repeat: { ...WEEKLY, endDate: '2027-03-25' } }).removed)).toEqual([
      '03-31',
    ]);
  });

  test('keeps completed occurrences when the repeat is switched off', () => {
    const withCompleted = series.with(3, { ...series[3], status: 'completed' });
    expect(listDates(editSecond(withCompleted, { repeat: null }).removed)).toEqual(['03-24']);
  });
});

test.each([
  ['a new title', { title: 'Vocabulary' }, null],
  ['a new due date', { dueDate: '2027-03-11', repeat: moveRepeat(WEEKLY, '2027-03-10', '2027-03-11') }, null],
  ['a ticked step', { steps: [{ id: '1', title: 'Outline', done: true }] }, 'single'],
  ['a new end date', { repeat: { ...WEEKLY, endDate: '2027-05-01' } }, 'following'],
  [
    'a new title with a new end date',
    { title: 'Vocabulary', repeat: { ...WEEKLY, endDate: '2027-05-01' } },
    'following',
  ],
])('the scope of %s is inferred', (_description, changes, expectedScope) => {
  const before = buildDraft({ steps: [{ id: '1', title: 'Outline', done: false }] });
  expect(inferEditScope(before, { ...before, ...changes })).toBe(expectedScope);
});
