import * as fc from 'fast-check';

import { applyImport } from '@/domain/deadlineImport/applyImport';
import { groupDeadlines } from '@/domain/deadlineImport/groups';
import { isSelectedByDefault, reviewImport } from '@/domain/deadlineImport/review';
import { readCalendarSource } from '@/domain/deadlineImport/source';

import { buildCalendar, buildTables, getLocalDate } from '../support/builders';

// Few distinct values, so that UIDs, titles and dates collide often.
const eventsArbitrary = fc.array(
  fc.record({
    uid: fc.integer({ min: 1, max: 4 }),
    title: fc.constantFrom('Essay', 'Quiz', 'Lab'),
    course: fc.constantFrom('Maths', 'Art'),
    day: fc.constantFrom(12, 15, 26),
    hour: fc.constantFrom(10, 14),
  }),
  { maxLength: 6 },
);

function importEvents(tables, events) {
  const now = getLocalDate();
  const text = buildCalendar(
    'Moodle',
    events.map(({ uid, title, course, day, hour }) => [
      `UID:${uid}`,
      `SUMMARY:${title} is due`,
      `CATEGORIES:${course}`,
      `DTSTART:202703${day}T${hour}0000`,
    ]),
  );
  const source = readCalendarSource(text, now, 'Untitled');
  const review = reviewImport(
    source,
    groupDeadlines(source, tables, 'School'),
    { targets: {}, corrections: {} },
    tables,
  );
  const itemIds = new Set(review.items.filter(isSelectedByDefault).map(({ id }) => id));
  return applyImport(tables, review, { itemIds, deletedIds: [] }, ['#5A4FCF'], {
    now,
    createId: () => crypto.randomUUID(),
  });
}

test('after any earlier file, every deadline of a file is stored at its date and time', () => {
  fc.assert(
    fc.property(eventsArbitrary, eventsArbitrary, (earlierEvents, events) => {
      const { assignments } = [earlierEvents, events].reduce(importEvents, buildTables());
      for (const { day, hour } of events) {
        expect(assignments).toContainEqual(
          expect.objectContaining({ dueDate: `2027-03-${day}`, dueTime: `${hour}:00` }),
        );
      }
    }),
    { numRuns: 500 },
  );
});

test('after any earlier file, importing a file twice equals importing it once', () => {
  fc.assert(
    fc.property(eventsArbitrary, eventsArbitrary, (earlierEvents, events) => {
      const tables = [earlierEvents, events].reduce(importEvents, buildTables());
      expect(importEvents(tables, events).assignments).toEqual(tables.assignments);
    }),
    { numRuns: 500 },
  );
});
