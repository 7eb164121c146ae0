import { hasNothingNew } from '@/domain/deadlineImport/review';

import { buildCalendar, buildSubjects } from '../support/builders';
import { launchPhone } from '../support/FakePhone';
import { importCalendar, importList, reviewList } from '../support/imports';

const LIST = 'Sheet 1 - due 16 March\nSheet 2 - due 23 March\nEssay - due 30 March';
const ESSAY_FILE = buildCalendar('x', [
  ['UID:event-assignment-1', 'SUMMARY:Essay [Maths]', 'DTSTART:20270330T100000'],
]);

const listDates = ({ tables }) => tables.assignments.map(({ dueDate }) => dueDate.slice(5));

async function launchWithList(edits = { subjectId: 'maths' }) {
  const phone = await launchPhone({ subjects: buildSubjects('Maths', 'History') });
  importList(phone, LIST, edits);
  await phone.restartApp();
  return phone;
}

test.each([
  ['into a new subject', {}],
  ['into a chosen subject', { subjectId: 'maths' }],
  ['with a corrected title', { subjectId: 'maths', corrections: { 0: { title: 'Fractions' } } }],
  ['with a corrected date', { corrections: { 0: { due: { dueDate: '2027-04-20', dueTime: null } } } }],
  ['with one item in a new subject', { corrections: { 2: { target: { subjectId: null, newName: 'Art' } } } }],
  [
    'with one item in another subject',
    { subjectId: 'maths', corrections: { 2: { target: { subjectId: 'history' } } } },
  ],
])('a list that was imported %s has nothing new when pasted again', async (_description, edits) => {
  const phone = await launchWithList(edits);
  expect(reviewList(phone, LIST).items.map(({ status }) => status)).toEqual(['stored', 'stored', 'stored']);
});

test('a deleted row is not added again', async () => {
  const phone = await launchWithList();
  phone.actions.deleteAssignment(phone.tables.assignments[0].id, 'single');
  expect(hasNothingNew(reviewList(phone, LIST))).toBe(true);
});

test('the same list is new work for another subject', async () => {
  const phone = await launchWithList();
  importList(phone, LIST, { subjectId: 'history' });
  expect(phone.tables.assignments).toHaveLength(6);
});

test('a changed date in the list moves its work', async () => {
  const phone = await launchWithList();
  importList(phone, LIST.replace('30 March', '6 April'));
  expect(listDates(phone)).toEqual(['03-16', '03-23', '04-06']);
});

test('another course’s list in the default subject moves nothing', async () => {
  const phone = await launchWithList({});
  importList(phone, 'Sheet 1 - due 18 March\nSheet 2 - due 25 March');
  expect(listDates(phone)).toEqual(['03-16', '03-23', '03-30', '03-18', '03-25']);
});

test('next week’s work with the same title is new', async () => {
  const phone = await launchWithList();
  await phone.advanceTo('2027-03-31T10:00');
  importList(phone, 'Essay - due 6 April', { subjectId: 'maths' });
  expect(listDates(phone)).toEqual(['03-16', '03-23', '03-30', '04-06']);
});

test('a list and a calendar with the same deadline give one assignment', async () => {
  const phone = await launchWithList();
  await importCalendar(phone, ESSAY_FILE);
  importList(phone, LIST);
  expect(phone.tables.assignments.map(({ dueTime }) => dueTime)).toEqual([null, null, '10:00']);
});

test.each([
  ['adds next week’s', 'Spelling test', 19, ['03-12', '03-19']],
  ['moves a postponed', 'Spelling test', 15, ['03-15']],
  ['moves the numbered', 'Sheet 1', 19, ['03-19']],
])('a second list %s "%s"', async (_description, title, day, dates) => {
  const phone = await launchPhone();
  importList(phone, `${title} - due 12 March`, { subjectId: 'maths' });
  importList(phone, `${title} - due ${day} March`, { subjectId: 'maths' });
  expect(listDates(phone)).toEqual(dates);
});

test('a list does not move a calendar’s deadline by default', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, ESSAY_FILE);
  importList(phone, 'Essay - due 23 March', { subjectId: 'maths' });
  expect(listDates(phone)).toEqual(['03-30']);
});

test.each([
  ['Homework 1', 'Homework 1: Moles', 1],
  ['Homework 1: Moles', 'Homework 1', 1],
  ['Essay: plan', 'Essay: draft', 2],
  ['Lab 1', 'Lab 1 quiz', 2],
])('"%s", then "%s" on the same day, gives %i assignments', async (firstTitle, secondTitle, count) => {
  const phone = await launchPhone();
  importList(phone, `${firstTitle} - due 16 March`);
  importList(phone, `${secondTitle} - due 16 March`);
  expect(phone.tables.assignments).toHaveLength(count);
});

describe('a list and a calendar whose course name resembles no subject', () => {
  const text = buildCalendar('x', [
    ['UID:event-assignment-1', 'SUMMARY:Sheet 1: Moles [NAT-204]', 'DTSTART:20270316T100000'],
    ['UID:event-assignment-2', 'SUMMARY:Essay [NAT-204]', 'DTSTART:20270330T100000'],
  ]);

  test('give no duplicates with the list first', async () => {
    const phone = await launchWithList();
    await importCalendar(phone, text);
    expect(phone.tables.assignments).toHaveLength(3);
  });

  test('give no duplicates with the calendar first', async () => {
    const phone = await launchPhone();
    await importCalendar(phone, text);
    importList(phone, LIST);
    expect(phone.tables.assignments).toHaveLength(3);
  });
});

test('after Undo, the list is new again', async () => {
  const phone = await launchPhone();
  importList(phone, LIST);
  phone.actions.undoLastAction();
  expect(reviewList(phone, LIST).items.map(({ status }) => status)).toEqual(['new', 'new', 'new']);
});
