import { listForecastEntries } from '@/domain/reminders/forecast';
import { planReminders } from '@/domain/reminders/planReminders';
import { describeNotification } from '@/formatting/notificationDescriptions';

import {
  buildAssignment,
  buildAssignments,
  buildSubjects,
  buildTables,
  getLocalDate,
} from '../support/builders';
import { listFireTimes } from '../support/FakePhone';

const SETTINGS = buildTables({ settings: { homeworkTime: '17:00' } }).settings;
const OUTLINE = { id: 'outline', title: 'outline', done: false, date: '2027-03-10' };

function planSummaries(fieldsList, settings = SETTINGS) {
  const assignments = buildAssignments(fieldsList.length, (index) => fieldsList[index]);
  const subjects = buildSubjects('Maths', 'Art');
  return planReminders(buildTables({ subjects, assignments, settings }), getLocalDate()).filter(
    ({ kind }) => kind === 'summary',
  );
}

const describeFirstSummary = (fieldsList) => describeNotification(planSummaries(fieldsList)[0]);

test('a summary names tomorrow’s work, the day’s step and an exam, and counts late work', () => {
  expect(
    describeFirstSummary([
      { title: 'Lab report', dueDate: '2027-03-11' },
      { title: 'French verbs', dueDate: '2027-03-11' },
      { title: 'Fractions sheet', dueDate: '2027-03-11' },
      { title: 'History essay', dueDate: '2027-03-19', steps: [OUTLINE] },
      { title: 'Biology exam', dueDate: '2027-03-13', type: 'exam' },
      { dueDate: '2027-03-09' },
      { dueDate: '2027-03-03', steps: [{ ...OUTLINE, date: '2027-03-02' }] },
    ]),
  ).toEqual({
    title: '3 for tomorrow',
    body: [
      'Fractions sheet, French verbs, Lab report',
      'Today: outline for History essay',
      'Biology exam in 3 days · 2 to catch up on',
    ].join('\n'),
  });
});

test('work for today and for tomorrow is labelled by day', () => {
  expect(describeFirstSummary([{ dueDate: '2027-03-10' }, { dueDate: '2027-03-11' }])).toEqual({
    title: '1 for today, 1 for tomorrow',
    body: 'Due today: Item 0\nDue tomorrow: Item 1',
  });
});

test('work that becomes late before the summary fires is counted as late', () => {
  expect(describeFirstSummary([{ dueDate: '2027-03-10', dueTime: '15:00' }])).toEqual({
    title: 'Homework time',
    body: '1 to catch up on',
  });
});

test('a long list names the ten most urgent and counts the rest', () => {
  const fieldsList = Array(13).fill({ dueDate: '2027-03-11' });
  const { body } = describeFirstSummary([...fieldsList, { dueDate: '2027-03-11', dueTime: '08:30' }]);
  expect(body).toMatch(/^Item 13, (Item \d+, ){9}and 4 more$/);
});

test('a title that two subjects share gets its subject', () => {
  const { body } = describeFirstSummary([
    { title: 'Worksheet', dueDate: '2027-03-11', dueTime: '09:00' },
    { title: 'Worksheet', dueDate: '2027-03-11', dueTime: '10:00', subjectId: 'art' },
    { title: 'Poster', dueDate: '2027-03-11', subjectId: 'art' },
  ]);
  expect(body).toBe('Worksheet (Maths), Worksheet (Art), Poster');
});

test.each([
  [['2027-03-11'], 'outline'],
  [['2027-03-10'], 'outline and 1 more step'],
  [['2027-03-09', '2027-03-10'], 'outline and 2 more steps'],
])('with further steps on %j, the summary says "%s"', (dates, text) => {
  const steps = [OUTLINE, ...dates.map((date) => ({ id: date, title: 'draft', done: false, date }))];
  expect(describeFirstSummary([{ dueDate: '2027-03-19', steps }]).body).toBe(`Today: ${text} for Item 0`);
});

test('titles that look like templates stay text', () => {
  const title = '{{list}} {{title}} {{daysLeft}} $t(common.save) $&';
  const fields = { title, type: 'exam', dueDate: '2027-03-13', steps: [{ ...OUTLINE, title }] };
  expect(describeFirstSummary([fields]).body).toBe(`Today: ${title} for ${title}\n${title} in 3 days`);
});

test('a day with nothing up next has no summary', () => {
  expect(listFireTimes(planSummaries([{ type: 'exam', dueDate: '2027-03-19', dueTime: '09:00' }]))).toEqual([
    '2027-03-12 17:00',
    '2027-03-16 17:00',
    '2027-03-18 17:00',
  ]);
});

test('late work is counted for a week', () => {
  expect(planSummaries(Array(20).fill({ dueDate: '2027-03-09' }))).toHaveLength(7);
});

test('there is no summary while homeworkTime is null', () => {
  expect(planSummaries([{}], { homeworkTime: null })).toEqual([]);
});

test('a summary keeps its time across a clock change', () => {
  setTimeZone('America/New_York');
  expect(listFireTimes(planSummaries([{ type: 'assessment', dueDate: '2027-03-14' }]))).toEqual([
    '2027-03-11 17:00',
    '2027-03-13 17:00',
    '2027-03-14 17:00',
  ]);
});

test('summaries are planned at most a year ahead', () => {
  expect(planSummaries([{ dueDate: '8999-12-31', steps: [OUTLINE] }])).toHaveLength(367);
});

describe('the forecast of one assignment', () => {
  function listForecast(fields) {
    return listForecastEntries(buildAssignment(fields), SETTINGS, getLocalDate().getTime()).map(
      ({ origin, timestamp }) => `${listFireTimes([{ fireAt: timestamp }])} ${origin}`,
    );
  }

  test('has its reminders and the summaries that name it', () => {
    expect(listForecast({ reminderOffsets: [60] })).toEqual([
      '2027-03-11 17:00 summary',
      '2027-03-12 07:00 reminder',
      '2027-03-12 17:00 summary',
    ]);
  });

  test.each([{ status: 'completed' }, { dueDate: '2027-03-09' }])('is empty for %o', (fields) => {
    expect(listForecast(fields)).toEqual([]);
  });
});
