import { createDraft } from '@/domain/assignments/draft';
import { addDays, getWeekday } from '@/domain/dates';
import { createEntry } from '@/domain/quickAdd/entry';

import { buildAssignment, buildAssignments } from '../support/builders';
import { FakePhone, launchPhone, listFireTimes } from '../support/FakePhone';
import { createVersion1Phone, readVersion1Table } from '../support/version1Store';

const SETTINGS = { homeworkTime: '17:00' };

const listDates = (startDate, dayCount) =>
  Array.from({ length: dayCount }, (_, day) => addDays(startDate, day));
const isSchoolDay = (date) => ![0, 6].includes(getWeekday(date));

function listAnnouncementTimes(phone, title) {
  return listFireTimes(phone.delivered.filter(({ body }) => body.includes(title)));
}

describe.each(['ios', 'android'])('over a term on a new %s install', (platform) => {
  // Thirteen weeks, across a clock change.
  const termDates = listDates('2027-02-01', 91);
  const phone = new FakePhone({ now: '2027-02-01T07:30', platform });

  function addWork(title, dueDate, fields) {
    const { subjects, settings } = phone.tables;
    phone.actions.addAssignment(
      createDraft({
        title,
        dueDate,
        subjectId: subjects[0].id,
        reminderOffsets: settings.defaultOffsets,
        ...fields,
      }),
    );
  }

  /** Up to four pieces, due on the following school days. Each second Monday also sets an exam. */
  async function recordSchoolDay(date, dayIndex) {
    const laterSchoolDays = termDates.filter((other) => other > date && isSchoolDay(other));
    await phone.advanceTo(`${date}T10:00`);
    for (const dueDate of laterSchoolDays.slice(1, 1 + (dayIndex % 4)))
      addWork(`Sheet ${date}/${dueDate}`, dueDate);
    if (dayIndex % 14 === 0 && laterSchoolDays[12])
      addWork(`Exam ${date}`, laterSchoolDays[12], { type: 'exam', dueTime: '09:00' });
    await phone.advanceTo(`${date}T16:59`);
    if (laterSchoolDays[0]) addWork(`Reading ${date}`, laterSchoolDays[0]);
  }

  async function completeWorkDueOn(date) {
    for (const { id, dueDate } of phone.tables.assignments)
      if (dueDate === date) phone.actions.toggleCompleted(id);
    await phone.waitUntilIdle();
  }

  beforeAll(async () => {
    await phone.launchApp();
    phone.actions.addSubject({ name: 'Maths', color: '#5A4FCF', note: '', archived: false });
    // The ticker rests in the background, which keeps the simulation to a few steps a day.
    await phone.setForeground(false);
    for (const [dayIndex, date] of termDates.entries()) {
      if (isSchoolDay(date)) await recordSchoolDay(date, dayIndex);
      await phone.waitUntilIdle();
      await phone.advanceTo(`${date}T19:00`);
      await completeWorkDueOn(addDays(date, 1));
    }
  }, 60_000);

  test('all work is announced at homework time on the day before it is due', () => {
    const { assignments } = phone.tables;
    const announced = assignments.filter(({ title, dueDate }) =>
      listAnnouncementTimes(phone, title).includes(`${addDays(dueDate, -1)} 17:00`),
    );
    expect(assignments.length).toBeGreaterThan(150);
    expect(announced).toEqual(assignments);
  });

  test('each exam is first announced a week ahead', () => {
    const exams = phone.tables.assignments.filter(({ type }) => type === 'exam');
    expect(exams).toHaveLength(6);
    expect(exams.map(({ title }) => listAnnouncementTimes(phone, title)[0])).toEqual(
      exams.map(({ dueDate }) => `${addDays(dueDate, -7)} 17:00`),
    );
  });

  test('a pupil who does each day’s work that evening gets at most one notification a day', () => {
    const dates = listFireTimes(phone.delivered).map((time) => time.slice(0, 10));
    expect(dates).toEqual([...new Set(dates)]);
  });
});

describe('on an iPhone with four homeworks every school day', () => {
  const schoolDays = listDates('2027-03-11', 90).filter(isSchoolDay);
  const assignments = buildAssignments(schoolDays.length * 4, (index) => ({
    title: `Sheet ${index}.`,
    dueDate: schoolDays[Math.floor(index / 4)],
    reminderOffsets: [60, 1440],
  }));

  test('a closed app announces each of the next 28 days the afternoon before', async () => {
    const phone = await launchPhone({ assignments, settings: SETTINGS });
    phone.killApp();
    await phone.advanceTo('2027-04-08T00:00');
    const missed = assignments.filter(
      ({ title, dueDate }) =>
        dueDate <= '2027-04-08' &&
        !listAnnouncementTimes(phone, title).includes(`${addDays(dueDate, -1)} 17:00`),
    );
    expect(missed).toEqual([]);
  });

  test('summaries count towards the capacity', async () => {
    expect((await launchPhone({ assignments, settings: SETTINGS })).pending).toHaveLength(60);
  });

  test('each minute has exactly one sound', async () => {
    const { pending } = await launchPhone({ assignments, settings: SETTINGS });
    expect(listFireTimes(pending.filter(({ isSilent }) => !isSilent))).toEqual([
      ...new Set(listFireTimes(pending)),
    ]);
  });

  test('a summary that fires in the foreground frees its slot', async () => {
    const withoutOffsets = assignments.map((assignment) => ({ ...assignment, reminderOffsets: [] }));
    const phone = await launchPhone(
      { assignments: withoutOffsets, settings: SETTINGS },
      { now: '2027-03-10T16:58' },
    );
    await phone.advanceTo('2027-03-10T17:02');
    expect([phone.delivered.length, phone.pending.length]).toEqual([1, 60]);
  });
});

test.each([
  ['Maths worksheet', 1],
  ['Maths essay homework', 1],
  ['Maths projectile questions', 1],
  ['Maths essay', 3],
  ['Maths group project', 3],
  ['Maths lab report', 3],
  ['Maths midterm', 7],
])('"%s" from quick add is first announced %i days ahead', async (title, dayCount) => {
  const phone = await launchPhone({ settings: { ...SETTINGS, defaultOffsets: [60] } });
  phone.actions.submitQuickAdd(createEntry(`${title} due 24 March`, phone.clock.now()));
  await phone.waitUntilIdle();
  expect(listFireTimes(phone.pending)[0]).toBe(`${addDays('2027-03-24', -dayCount)} 17:00`);
});

test('a new install reminds an hour before, and at 17:00', async () => {
  const phone = new FakePhone();
  await phone.launchApp();
  expect(phone.tables.settings).toMatchObject({ defaultOffsets: [60], homeworkTime: '17:00' });
});

test('a version 1 store keeps its offsets and gets 17:00', async () => {
  const phone = createVersion1Phone();
  await phone.launchApp();
  expect(phone.tables.settings).toMatchObject({ defaultOffsets: [60, 1440], homeworkTime: '17:00' });
});

test('a version 1 one-off reminder becomes an extra reminder', async () => {
  const phone = createVersion1Phone();
  await phone.launchApp();
  expect(phone.tables.assignments.map(({ extraReminders }) => extraReminders?.[0])).toEqual(
    readVersion1Table('assignments').map(({ oneOffReminder }) => oneOffReminder),
  );
});

describe('with only a summary to send', () => {
  const launchWithSummary = () =>
    launchPhone({ assignments: [buildAssignment({ reminderOffsets: [] })], settings: SETTINGS });

  test('permission is requested', async () => {
    expect((await launchWithSummary()).state.permissions.reminders).toBe('granted');
  });

  test('a tap from a cold start requests Up next', async () => {
    const phone = await launchWithSummary();
    phone.killApp();
    await phone.advanceTo('2027-03-11T17:00');
    phone.scheduler.respond(phone.delivered[0], 'open');
    await phone.launchApp();
    expect(phone.state.navigationRequest).toEqual({ target: 'upNext' });
  });
});
