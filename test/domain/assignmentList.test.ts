import * as fc from 'fast-check';

import {
  getGroupingTimestamp,
  groupAssignments,
  listGroupBoundaries,
  sortGroup,
} from '@/domain/assignments/grouping';
import { buildListItems } from '@/domain/assignments/listItems';
import { MINUTE_MS, toDateString } from '@/domain/dates';

import { buildAssignment, buildAssignments, getLocalDate } from '../support/builders';
import { TIME_ZONES } from '../support/timeZones';

const listIds = (rows) => rows.map(({ id }) => id);

describe.each(TIME_ZONES)('grouping in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-03-10T10:00', '2027-03-10', '09:59', 'overdue'],
    ['2027-03-10T10:00', '2027-03-10', '10:00', 'today'],
    ['2027-07-20T23:58', '2027-07-20', null, 'today'],
    ['2027-07-21T00:01', '2027-07-20', null, 'overdue'],
    ['2027-03-14T10:00', '2027-03-15', null, 'thisWeek'],
    ['2027-03-10T10:00', '2027-03-16', null, 'thisWeek'],
    ['2027-03-10T10:00', '2027-03-17', null, 'later'],
  ])('at %s, %s %s is %s', (now, dueDate, dueTime, expectedGroup) => {
    const groups = groupAssignments([buildAssignment({ dueDate, dueTime })], getLocalDate(now).getTime());
    expect(groups[expectedGroup]).toHaveLength(1);
  });

  test('the grouping timestamp gives the same groups as the real time', () => {
    const assignments = buildAssignments(12, (index) => ({
      dueDate: `2027-09-0${4 + (index % 3)}`,
      dueTime: [null, '00:00', '00:30', '12:00'][index % 4],
    }));
    fc.assert(
      fc.property(fc.nat(3 * 24 * 4), (quarterHourCount) => {
        const now = getLocalDate('2027-09-04T00:00').getTime() + quarterHourCount * 15 * MINUTE_MS;
        expect(
          groupAssignments(
            assignments,
            getGroupingTimestamp(listGroupBoundaries(assignments, toDateString(now)), now),
          ),
        ).toEqual(groupAssignments(assignments, now));
      }),
    );
  });
});

test('open items sort by due moment, then priority, then title', () => {
  const assignments = [
    buildAssignment({ id: 'fourth', title: 'Sheet 10' }),
    buildAssignment({ id: 'third', title: 'sheet 9' }),
    buildAssignment({ id: 'second', title: 'Zoo report', priority: 'high' }),
    buildAssignment({ id: 'first', dueTime: '09:00', priority: 'low' }),
  ];
  expect(listIds(sortGroup('thisWeek', assignments))).toEqual(['first', 'second', 'third', 'fourth']);
});

test('completed items sort latest first', () => {
  const assignments = buildAssignments(2, (index) => ({
    status: 'completed',
    completedAt: `2027-03-0${index + 1}T10:00:00Z`,
  }));
  expect(listIds(sortGroup('completed', assignments))).toEqual(['item-1', 'item-0']);
});

describe('a series in Later', () => {
  const assignments = buildAssignments(3, (index) => ({
    seriesId: 'weekly',
    dueDate: ['2027-04-15', '2027-04-01', '2027-04-08'][index],
  }));
  const listItems = (expandedKeys) =>
    buildListItems(groupAssignments(assignments, getLocalDate().getTime()), {
      isSearch: false,
      expandedKeys,
    });

  test('shows only its next occurrence and a count', () => {
    expect(listItems([])).toMatchObject([
      { kind: 'header', count: 3 },
      { assignment: { dueDate: '2027-04-01' } },
      { kind: 'seriesToggle', count: 2 },
    ]);
  });

  test('shows the rest when expanded', () => {
    expect(listItems(['series:weekly']).filter(({ kind }) => kind === 'assignment')).toHaveLength(3);
  });
});

describe('Overdue', () => {
  function listItems(count, expansion = {}) {
    const assignments = buildAssignments(count, (index) => ({ dueDate: `2027-03-0${9 - index}` }));
    const groups = groupAssignments(assignments, getLocalDate().getTime());
    return buildListItems(groups, { expandedKeys: [], isSearch: false, ...expansion });
  }

  test('collapses past five to a toggle and the latest three', () => {
    expect(listItems(6)).toMatchObject([
      { kind: 'header', count: 6 },
      { kind: 'overdueToggle', count: 3 },
      { assignment: { dueDate: '2027-03-07' } },
      { assignment: { dueDate: '2027-03-08' } },
      { assignment: { dueDate: '2027-03-09' } },
    ]);
  });

  test.each([
    [5, {}],
    [6, { expandedKeys: ['earlierOverdue'] }],
    [6, { isSearch: true }],
  ])('lists all of %i rows with %j', (count, expansion) => {
    expect(listItems(count, expansion).filter(({ kind }) => kind === 'assignment')).toHaveLength(count);
  });
});
