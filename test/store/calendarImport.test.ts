import { toDraft } from '@/domain/assignments/draft';
import { isSelectedByDefault } from '@/domain/schoolCalendar/review';

import { buildAssignment, buildCalendar } from '../support/builders';
import { launchPhone, listFireTimes } from '../support/FakePhone';

function buildCanvasFile({
  uid = 'event-assignment-1',
  start = '20270318T140000Z',
  summary = 'Lab report [CHEM 101]',
  lines = [],
} = {}) {
  return buildCalendar('icalendar-ruby', [
    [`UID:${uid}`, `DTSTART:${start}`, `SUMMARY:${summary}`, ...lines],
  ]);
}

async function reviewFile(phone, text) {
  phone.setPickedFile(text);
  return (await phone.actions.pickCalendar()).content;
}

async function importFile(phone, text, target) {
  const review = await reviewFile(phone, text);
  phone.actions.importCourses(
    review.courses.map((course) => ({
      ...course,
      target: target ?? course.target,
      items: course.items.filter(isSelectedByDefault),
    })),
    review,
  );
  await phone.waitUntilIdle();
}

test('an imported deadline gets the default reminders', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  expect(listFireTimes(phone.pending)).toEqual(['2027-03-17 16:00', '2027-03-18 15:00']);
});

test('the same file imports nothing twice', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  expect(await reviewFile(phone, buildCanvasFile())).toMatchObject({ courses: [], importedCount: 1 });
});

test('work that was typed in by hand is not duplicated', async () => {
  const phone = await launchPhone({ assignments: [buildAssignment({ dueDate: '2027-03-18' })] });
  expect(await reviewFile(phone, buildCanvasFile({ summary: 'Algebra Sheet [Maths]' }))).toMatchObject({
    importedCount: 1,
  });
});

test('a moved deadline keeps the student’s steps and notes', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  const [imported] = phone.tables.assignments;
  const ownFields = { notes: 'Ask about graph', steps: [{ id: '1', title: 'Outline', done: true }] };
  phone.actions.updateAssignment(imported.id, { ...toDraft(imported), ...ownFields }, 'single');

  await importFile(phone, buildCanvasFile({ start: '20270322T140000Z' }));

  expect(phone.tables.assignments).toMatchObject([{ id: imported.id, dueDate: '2027-03-22', ...ownFields }]);
});

test('a date that the student changed is not offered back', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  phone.actions.postponeAssignment(phone.tables.assignments[0].id);
  expect((await reviewFile(phone, buildCanvasFile())).courses).toEqual([]);
});

test('a Canvas extension moves the same assignment', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  await importFile(
    phone,
    buildCanvasFile({
      uid: 'event-assignment-override-9',
      start: '20270322T140000Z',
      lines: ['URL:https://school.example/calendar#assignment_1'],
    }),
  );
  expect(phone.tables.assignments).toMatchObject([{ dueDate: '2027-03-22' }]);
});

test('a Brightspace item that gains a due date moves instead of doubling', async () => {
  const endEvent = ['UID:1', 'SUMMARY:Essay - Availability Ends', 'DTSTART:20270324T160000Z'];
  const dueEvent = ['UID:2', 'SUMMARY:Essay - Due', 'DTSTART:20270322T160000Z'];
  const phone = await launchPhone();
  await importFile(phone, buildCalendar('D2L', [endEvent]));
  await importFile(phone, buildCalendar('D2L', [endEvent, dueEvent]));
  expect(phone.tables.assignments).toMatchObject([{ title: 'Essay', dueDate: '2027-03-22' }]);
});

test('the subject chosen for a course is remembered after a restart', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile(), { subjectId: 'maths', newName: '' });
  await phone.restartApp();
  const review = await reviewFile(
    phone,
    buildCanvasFile({ uid: 'event-assignment-2', summary: 'Quiz [CHEM 101]' }),
  );
  expect(review.courses[0].target.subjectId).toBe('maths');
});

test('a long title is shortened and kept whole in the notes', async () => {
  const title = '🧪'.repeat(70);
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile({ summary: `${title} [CHEM 101]` }));
  await phone.restartApp();
  expect(phone.tables.assignments).toMatchObject([{ title: `${'🧪'.repeat(49)}…`, notes: title }]);
});

test('the review says when notes are cut', async () => {
  const review = await reviewFile(
    await launchPhone(),
    buildCanvasFile({ lines: [`DESCRIPTION:${'x'.repeat(2001)}`] }),
  );
  expect(review.courses[0].items).toMatchObject([{ areNotesShortened: true, notes: `${'x'.repeat(1999)}…` }]);
});

test('a past deadline is not selected', async () => {
  const review = await reviewFile(await launchPhone(), buildCanvasFile({ start: '20250101T100000Z' }));
  expect(review.courses[0].items.map(isSelectedByDefault)).toEqual([false]);
});

test('a file over 5 MB is refused without being read', async () => {
  const phone = await launchPhone();
  phone.pickedFile = { byteCount: 5 * 1024 * 1024 + 1, readText: jest.fn() };
  expect(await phone.actions.pickCalendar()).toEqual({
    status: 'failed',
    reason: 'The file is larger than 5 MB.',
  });
  expect(phone.pickedFile.readText).not.toHaveBeenCalled();
});

test('a deadline that the student deleted is not selected again', async () => {
  const phone = await launchPhone();
  await importFile(phone, buildCanvasFile());
  phone.actions.deleteAssignment(phone.tables.assignments[0].id, 'single');
  await importFile(phone, buildCanvasFile());
  expect(phone.tables.assignments).toEqual([]);
});
