import * as fc from 'fast-check';

import { assignmentDraftSchema, createDraft } from '@/domain/assignments/draft';
import { alignRepeat, createRepeat, listRepeatDates } from '@/domain/assignments/recurrence';
import { addDays, getWeekday } from '@/domain/dates';
import { createFormatter } from '@/formatting/formatter';
import { describeRepeat } from '@/formatting/repeatDescriptions';

const WEEKLY = { frequency: 'weekly', weekdays: [3], endDate: '2027-04-02' };

test('monthly from the 30th returns to the 30th after February', () => {
  expect(listRepeatDates({ ...WEEKLY, frequency: 'monthly' }, '2027-01-30')).toEqual([
    '2027-01-30',
    '2027-02-28',
    '2027-03-30',
  ]);
});

test('every two weeks skips alternate calendar weeks', () => {
  const repeat = { frequency: 'fortnightly', weekdays: [1, 3], endDate: '2027-03-28' };
  expect(listRepeatDates(repeat, '2027-03-10')).toEqual(['2027-03-10', '2027-03-22', '2027-03-24']);
});

test('every two weeks starts in the week of the first chosen weekday', () => {
  const repeat = { ...WEEKLY, frequency: 'fortnightly', weekdays: [1] };
  expect(listRepeatDates(repeat, '2027-03-11')).toEqual(['2027-03-15', '2027-03-29']);
});

test('a weekly series has each chosen weekday once a week', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), (dayCount, weekdays) => {
      const dueDate = addDays('2027-01-01', dayCount);
      const dates = listRepeatDates(
        { frequency: 'weekly', weekdays, endDate: addDays(dueDate, 13) },
        dueDate,
      );
      expect(dates.map(getWeekday).sort()).toEqual([...weekdays, ...weekdays].sort());
    }),
  );
});

test('a new repeat ends after 12 weeks', () => {
  expect(createRepeat('weekly', '2027-03-10').endDate).toBe('2027-06-02');
});

test.each([
  [{ endDate: '2028-03-11' }, 'repeatTooLong'],
  [{ endDate: '2027-03-09' }, 'repeatEndsEarly'],
  [{ weekdays: [1], endDate: '2027-03-12' }, 'repeatEndsEarly'],
  [{ weekdays: [] }, 'weekdayRequired'],
])('a repeat with %j is refused', (changes, expectedMessage) => {
  const draft = createDraft({
    title: 'Spelling',
    subjectId: 'english',
    dueDate: '2027-03-10',
    reminderOffsets: [],
    repeat: { ...WEEKLY, ...changes },
  });
  expect(assignmentDraftSchema.safeParse(draft).error.issues).toMatchObject([{ message: expectedMessage }]);
});

describe('when the first date of a new repeat changes', () => {
  test('the end stays', () => {
    expect(alignRepeat(WEEKLY, '2027-03-18').endDate).toBe('2027-04-02');
  });

  test('a single weekday follows', () => {
    expect(alignRepeat(WEEKLY, '2027-03-18').weekdays).toEqual([4]);
  });

  test('several weekdays stay', () => {
    expect(alignRepeat({ ...WEEKLY, weekdays: [1, 3] }, '2027-03-18').weekdays).toEqual([1, 3]);
  });
});

test.each([
  [{ weekdays: [2, 5] }, 'Every Tuesday and Friday until 2 April'],
  [{ weekdays: [0, 1, 3] }, 'Every Monday, Wednesday and Sunday until 2 April'],
  [{ weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day until 2 April'],
  [{ frequency: 'fortnightly' }, 'Every two weeks on Wednesday until 2 April'],
  [{ frequency: 'monthly', endDate: '2028-01-10' }, 'Every month on day 10 until 10 Jan 2028'],
])('a repeat with %j is described in a sentence', (changes, expectedSentence) => {
  const formatter = createFormatter({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }, 2027);
  expect(describeRepeat({ ...WEEKLY, ...changes }, '2027-03-10', formatter)).toBe(expectedSentence);
});
