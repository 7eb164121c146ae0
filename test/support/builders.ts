import { serializeBackup } from '@/domain/backup';
import { createEmptyTables } from '@/domain/tables';

const CREATED_AT = '2027-03-01T08:00:00.000Z';

/** Parses a wall-clock string in the process's time zone. The default is a Wednesday. */
export function getLocalDate(wallClock = '2027-03-10T10:00') {
  return new Date(wallClock);
}

export function buildSubject(fields = {}) {
  return {
    id: 'maths',
    name: 'Maths',
    color: '#5A4FCF',
    note: null,
    sortOrder: 0,
    archived: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildSubjects(...names) {
  return names.map((name, sortOrder) => buildSubject({ id: name.toLowerCase(), name, sortOrder }));
}

export function buildAssignment(fields = {}) {
  return {
    id: 'algebra',
    subjectId: 'maths',
    title: 'Algebra sheet',
    type: 'homework',
    dueDate: '2027-03-12',
    dueTime: null,
    notes: null,
    priority: 'normal',
    status: 'open',
    completedAt: null,
    reminderOffsets: [1440],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildAssignments(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    buildAssignment({ id: `item-${index}`, title: `Item ${index}`, ...getFields(index) }),
  );
}

export function buildStep(title, fields = {}) {
  return { id: title, title, done: false, ...fields };
}

export function buildMark(fields = {}) {
  return {
    id: 'quiz',
    subjectId: 'maths',
    assignmentId: null,
    title: 'Quiz',
    score: 80,
    maxScore: 100,
    weight: 1,
    date: '2027-03-01',
    ...fields,
  };
}

export function buildSession(fields = {}) {
  return {
    id: 'session',
    subjectId: null,
    plannedMinutes: 25,
    actualSeconds: 1500,
    startedAt: CREATED_AT,
    endedAt: '2027-03-01T08:25:00.000Z',
    state: 'completed',
    ...fields,
  };
}

/** Tables after onboarding, with the subject Maths, two default offsets and the daily summary off. */
export function buildTables({ settings, ...tables } = {}) {
  const emptyTables = createEmptyTables();
  return {
    ...emptyTables,
    subjects: [buildSubject()],
    ...tables,
    settings: {
      ...emptyTables.settings,
      onboardingDone: true,
      defaultOffsets: [60, 1440],
      homeworkTime: null,
      ...settings,
    },
  };
}

export function buildBackup(tables = {}) {
  return serializeBackup(buildTables(tables));
}

/** An .ics file. Each event is a list of content lines. */
export function buildCalendar(productId, events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', `PRODID:${productId}`, ...eventLines, 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}

/** A Canvas export with deadlines in four courses, starting the day after the default date. */
export function buildCanvasTerm(deadlineCount) {
  const events = Array.from({ length: deadlineCount }, (_, index) => [
    `UID:event-assignment-${index}`,
    `DTSTART:${new Date(Date.UTC(2027, 2, 11 + (index % 100), 14)).toISOString().replace(/[-:]|\.000/g, '')}`,
    `SUMMARY:Coursework ${index + 1} [COURSE ${index % 4}]`,
    'DESCRIPTION:Upload one PDF\\, and show your working.',
  ]);
  return buildCalendar('icalendar-ruby', events);
}
