import { listLessonDates } from '@/domain/lessons';

import { buildAssignment, buildSubjects } from '../support/builders';
import { launchPhone } from '../support/FakePhone';

const MONDAY = 1;
const THURSDAY = 4;

const listMathsLessons = (phone) => listLessonDates(phone.tables.subjects[0], '2027-03-10', 3);

/** Thursday in week A, which is this week, and Monday in week B. */
async function launchWithTwoWeeks() {
  const phone = await launchPhone();
  phone.actions.toggleTwoWeekTimetable();
  phone.actions.toggleLessonDay('maths', THURSDAY, 'A');
  phone.actions.toggleLessonDay('maths', MONDAY, 'B');
  return phone;
}

test('a lesson day repeats every week', async () => {
  const phone = await launchPhone();
  phone.actions.toggleLessonDay('maths', THURSDAY, 'A');
  expect(listMathsLessons(phone)).toEqual(['2027-03-11', '2027-03-18', '2027-03-25']);
});

test('toggling a day twice leaves no lessons', async () => {
  const phone = await launchPhone();
  phone.actions.toggleLessonDay('maths', THURSDAY, 'A');
  phone.actions.toggleLessonDay('maths', THURSDAY, 'A');
  expect(listMathsLessons(phone)).toEqual([]);
});

test('weeks A and B alternate, also after a restart', async () => {
  const phone = await launchWithTwoWeeks();
  await phone.waitUntilIdle();
  await phone.restartApp();
  expect(listMathsLessons(phone)).toEqual(['2027-03-11', '2027-03-15', '2027-03-25']);
});

test('weeks A and B alternate across a year of 53 weeks', async () => {
  const { tables } = await launchWithTwoWeeks();
  expect(listLessonDates(tables.subjects[0], '2026-12-28', 3)).toEqual([
    '2026-12-31',
    '2027-01-04',
    '2027-01-14',
  ]);
});

test('swapping the weeks makes this week B', async () => {
  const phone = await launchWithTwoWeeks();
  phone.actions.swapTimetableWeeks();
  expect(listMathsLessons(phone)).toEqual(['2027-03-18', '2027-03-22', '2027-04-01']);
});

test('ending the two-week timetable keeps week A', async () => {
  const phone = await launchWithTwoWeeks();
  phone.actions.toggleTwoWeekTimetable();
  expect(listMathsLessons(phone)).toEqual(['2027-03-11', '2027-03-18', '2027-03-25']);
});

test('undo restores week B', async () => {
  const phone = await launchWithTwoWeeks();
  phone.actions.toggleTwoWeekTimetable();
  phone.actions.undoLastAction();
  phone.actions.swapTimetableWeeks();
  expect(listMathsLessons(phone)).toEqual(['2027-03-18', '2027-03-22', '2027-04-01']);
});

test('late work moves to the next lesson of its own subject', async () => {
  const assignments = ['maths', 'art'].map((id) =>
    buildAssignment({ id, subjectId: id, dueDate: '2027-03-01' }),
  );
  const phone = await launchPhone({ subjects: buildSubjects('Maths', 'Art'), assignments });
  phone.actions.toggleLessonDay('maths', THURSDAY, 'A');
  phone.actions.toggleLessonDay('art', MONDAY, 'A');
  phone.actions.moveToNextLesson(['maths', 'art']);
  expect(phone.tables.assignments.map(({ dueDate }) => dueDate)).toEqual(['2027-03-11', '2027-03-15']);
});
