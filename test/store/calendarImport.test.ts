import { toDraft } from '@/domain/assignments/draft';
import { hasNothingNew, isSelectedByDefault } from '@/domain/deadlineImport/review';

import { buildCalendar } from '../support/builders';
import { FakePhone, launchPhone, launchWithAssignment, listFireTimes } from '../support/FakePhone';
import { confirmReview, importCalendar, readCalendarFixture, reviewCalendar } from '../support/imports';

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

const listStatuses = ({ items }) => items.map(({ status }) => status);

test('an imported deadline gets the default reminders', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  await phone.waitUntilIdle();
  expect(listFireTimes(phone.pending)).toEqual(['2027-03-17 16:00', '2027-03-18 15:00']);
});

test('the same file imports nothing twice', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  expect(hasNothingNew(await reviewCalendar(phone, buildCanvasFile()))).toBe(true);
});

test('work that was typed in by hand is not duplicated', async () => {
  const phone = await launchWithAssignment({ dueDate: '2027-03-18' });
  await importCalendar(phone, buildCanvasFile({ summary: 'Algebra Sheet [Maths]' }));
  expect(phone.tables.assignments).toMatchObject([{ id: 'algebra' }]);
});

test('a moved deadline keeps the student’s steps and notes', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  const [imported] = phone.tables.assignments;
  const ownFields = { notes: 'Ask about graph', steps: [{ id: '1', title: 'Outline', done: true }] };
  phone.actions.updateAssignment(imported.id, { ...toDraft(imported), ...ownFields }, 'single');

  await importCalendar(phone, buildCanvasFile({ start: '20270322T140000Z' }));

  expect(phone.tables.assignments).toMatchObject([{ id: imported.id, dueDate: '2027-03-22', ...ownFields }]);
});

test('a date that the student changed is not offered back', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  phone.actions.postponeAssignment(phone.tables.assignments[0].id);
  expect(listStatuses(await reviewCalendar(phone, buildCanvasFile()))).toEqual(['stored']);
});

test('a Canvas extension moves the same assignment', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  await importCalendar(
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
  await importCalendar(phone, buildCalendar('D2L', [endEvent]));
  await importCalendar(phone, buildCalendar('D2L', [endEvent, dueEvent]));
  expect(phone.tables.assignments).toMatchObject([{ title: 'Essay', dueDate: '2027-03-22' }]);
});

test('the subject chosen for a course is remembered after a restart', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile(), { subjectId: 'maths' });
  await phone.restartApp();
  const review = await reviewCalendar(
    phone,
    buildCanvasFile({ uid: 'event-assignment-2', summary: 'Quiz [CHEM 101]' }),
  );
  expect(review.groups[0].target.subjectId).toBe('maths');
});

test('a long title is shortened and kept whole in the notes', async () => {
  const title = '🧪'.repeat(70);
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile({ summary: `${title} [CHEM 101]` }));
  await phone.restartApp();
  expect(phone.tables.assignments).toMatchObject([{ title: `${'🧪'.repeat(49)}…`, notes: title }]);
});

test('the review says when notes are cut', async () => {
  const review = await reviewCalendar(
    await launchPhone(),
    buildCanvasFile({ lines: [`DESCRIPTION:${'x'.repeat(2001)}`] }),
  );
  expect(review.items[0].deadline).toMatchObject({ areNotesShortened: true, notes: `${'x'.repeat(1999)}…` });
});

test('a past deadline is not selected', async () => {
  const review = await reviewCalendar(await launchPhone(), buildCanvasFile({ start: '20250101T100000Z' }));
  expect(review.items.map(isSelectedByDefault)).toEqual([false]);
});

test('a file over 5 MB is refused without being read', async () => {
  const phone = await launchPhone();
  phone.pickedFile = { byteCount: 5 * 1024 * 1024 + 1, readBytes: jest.fn() };
  expect(await phone.actions.pickCalendar()).toEqual({
    status: 'failed',
    reason: 'The file is larger than 5 MB.',
  });
  expect(phone.pickedFile.readBytes).not.toHaveBeenCalled();
});

test('a deadline that the student deleted is not selected again', async () => {
  const phone = await launchPhone();
  await importCalendar(phone, buildCanvasFile());
  phone.actions.deleteAssignment(phone.tables.assignments[0].id, 'single');
  await importCalendar(phone, buildCanvasFile());
  expect(phone.tables.assignments).toEqual([]);
});

test.each(['canvas', 'moodle', 'blackboard', 'brightspace'])(
  'importing %s.ics again changes no table',
  async (name) => {
    const phone = await launchPhone();
    await importCalendar(phone, readCalendarFixture(name));
    await phone.restartApp();
    const { tables } = phone;
    await importCalendar(phone, readCalendarFixture(name));
    expect(phone.tables).toBe(tables);
  },
);

test('a Latin-1 file gets a message that names the encoding', async () => {
  const phone = await launchPhone();
  phone.setPickedFile(Buffer.from(buildCanvasFile({ summary: 'Café' }), 'latin1'));
  expect((await phone.actions.pickCalendar()).reason).toContain('UTF-8');
});

test('a file with more than 200 courses is refused', async () => {
  const phone = await launchPhone();
  const events = Array.from({ length: 201 }, (_, index) => [
    `UID:${index}`,
    'DTSTART:20270319',
    `CATEGORIES:Course ${index}`,
  ]);
  phone.setPickedFile(buildCalendar('Moodle', events));
  expect((await phone.actions.pickCalendar()).reason).toContain('200 courses');
});

describe('a cancelled deadline', () => {
  async function reviewCancellation() {
    const phone = await launchPhone();
    await importCalendar(phone, buildCanvasFile());
    return { phone, review: await reviewCalendar(phone, buildCanvasFile({ lines: ['STATUS:CANCELLED'] })) };
  }

  test('is listed in the review', async () => {
    const { review } = await reviewCancellation();
    expect(review.cancellations).toMatchObject([{ assignment: { title: 'Lab report' }, isExplicit: true }]);
  });

  test('stays by default', async () => {
    const { phone, review } = await reviewCancellation();
    confirmReview(phone, review);
    expect(phone.tables.assignments).toHaveLength(1);
  });

  test('is deleted if it is ticked', async () => {
    const { phone, review } = await reviewCancellation();
    confirmReview(phone, review, { deletedIds: [review.cancellations[0].assignment.id] });
    expect(phone.tables.assignments).toEqual([]);
  });
});

describe('a file from another app', () => {
  test('opens the review', async () => {
    const phone = await launchPhone();
    await phone.planner.services.incoming.openFile(buildCanvasFile());
    expect(phone.state.navigationRequest).toMatchObject({
      target: 'importReview',
      source: { deadlines: [{ title: 'Lab report' }] },
    });
  });

  test('opens the review from a cold start before onboarding', async () => {
    const phone = new FakePhone();
    phone.launchFileContent = buildCanvasFile();
    await phone.launchApp();
    expect(phone.state).toMatchObject({
      navigationRequest: { target: 'importReview' },
      tables: { settings: { onboardingDone: true } },
    });
  });

  test('gets a message if it is not a calendar', async () => {
    const phone = await launchPhone();
    await phone.planner.services.incoming.openFile('<html>');
    expect(phone.state.navigationRequest.errorReason).toContain('web page');
  });
});
