import { parseBackup } from '@/domain/backup';

import { buildAssignment, buildTables } from '../../support/builders';
import { createVersion1Phone } from '../../support/version1Store';

describe('the series of a version 1 store', () => {
  let phone;
  const findSeries = (title) => phone.tables.series.find((series) => series.title === title);
  const listOccurrences = (title) =>
    phone.tables.assignments.filter(({ seriesId }) => seriesId === findSeries(title).id);

  beforeEach(async () => {
    phone = createVersion1Phone();
    await phone.launchApp();
  });

  test.each([
    ['Vocabulary', { weekdays: [1], endDate: '2027-05-10', skippedDates: ['2027-03-29'] }],
    ['Problem set', { weekdays: [1, 5], startDate: '2027-04-05', skippedDates: [] }],
    ['Reading log', { frequency: 'monthly', startDate: '2027-03-31', skippedDates: ['2027-05-31'] }],
    ['Source analysis', { frequency: 'fortnightly', endDate: '2027-06-03', skippedDates: [] }],
  ])('%s has its latest rule, and its gaps as skipped dates', (title, expectedFields) => {
    expect(findSeries(title)).toMatchObject(expectedFields);
  });

  test('the template has the most common value of each field', () => {
    expect(findSeries('Vocabulary')).toMatchObject({
      type: 'homework',
      dueTime: null,
      notes: 'Learn the list',
      steps: [{ title: 'Write cards' }],
    });
  });

  test('a postponed occurrence has the rule date that it came from', () => {
    expect(listOccurrences('Vocabulary')[1]).toMatchObject({ dueDate: '2027-03-23', ruleDate: '2027-03-22' });
  });

  test.each(['Vocabulary', 'Problem set', 'Reading log', 'Source analysis'])(
    'extending %s adds occurrences only after its end',
    (title) => {
      const { endDate } = findSeries(title);
      const occurrences = listOccurrences(title);
      phone.actions.extendSeries(occurrences.at(-1).id);
      expect(listOccurrences(title).length).toBeGreaterThan(occurrences.length);
      expect(listOccurrences(title).filter(({ ruleDate }) => ruleDate <= endDate)).toEqual(occurrences);
    },
  );
});

/** Each row is a day of March 2027, with optional fields. */
function migrateRows(rule, rows) {
  const series = { id: 'weekly', frequency: 'weekly', weekdays: [1], startDate: '2027-03-01', ...rule };
  const assignments = rows.map(([day, fields], index) =>
    buildAssignment({ id: `item-${index}`, dueDate: `2027-03-${day}`, series, ...fields }),
  );
  return parseBackup(
    JSON.stringify({ ...buildTables({ assignments }), series: undefined, schemaVersion: 1 }),
  );
}

const UPDATED_LATER = { updatedAt: '2027-03-02T08:00:00.000Z' };

test.each([
  ['a first date off the chosen weekdays', { startDate: '2027-03-04' }, [['04'], ['08']], ['04', '08']],
  ['a Monday postponed onto a Tuesday', { weekdays: [1, 2] }, [['02', UPDATED_LATER], ['02']], ['01', '02']],
  ['a first occurrence moved before the start', { startDate: '2027-03-08' }, [['05'], ['15']], ['08', '15']],
  ['a last occurrence moved earlier', {}, [['01'], ['07']], ['01', '08']],
  ['a last occurrence postponed by four days', {}, [['01'], ['12']], ['01', '08']],
  ['an occurrence moved onto the next', {}, [['01'], ['15', UPDATED_LATER], ['15']], ['01', '08', '15']],
])('%s gets its rule date', (_description, rule, rows, expectedDays) => {
  expect(migrateRows(rule, rows).assignments.map(({ ruleDate }) => ruleDate.slice(-2))).toEqual(expectedDays);
});

test('only a moved occurrence has a pinned date', () => {
  const { assignments } = migrateRows({}, [['01'], ['09']]);
  expect(assignments.map(({ isDatePinned }) => isDatePinned)).toEqual([undefined, true]);
});

test('a last occurrence that was completed before a weekday change does not set the rule', () => {
  const series = { id: 'weekly', frequency: 'weekly', weekdays: [5], startDate: '2027-03-05' };
  const completed = { series, status: 'completed', completedAt: '2027-03-02T08:00:00.000Z' };
  const tables = migrateRows({ ...series, weekdays: [4] }, [['05'], ['11'], ['18'], ['19', completed]]);
  expect(tables.series[0].weekdays).toEqual([4]);
});

test('notes that differ every week stay out of the template', () => {
  const { series } = migrateRows({}, [
    ['01', { notes: 'List 1' }],
    ['08', { notes: 'List 2' }],
  ]);
  expect(series[0].notes).toBeNull();
});

test('an occurrence in a mistyped year gives a bounded number of skipped dates', () => {
  const { series } = migrateRows({}, [['01'], ['08', { dueDate: '8027-03-08' }]]);
  expect(series[0].skippedDates.length).toBeLessThan(110);
});
