import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { dateSchema } from '@/domain/schema';

import { listField, readList } from '../../support/deadlineLists';

test('reads back any term of work, whatever the day and the date format', () => {
  const formats = [
    { month: 'short', day: 'numeric' },
    { weekday: 'long', month: 'long', day: 'numeric' },
    { weekday: 'short', month: 'numeric', day: 'numeric' },
    { year: 'numeric', month: '2-digit', day: '2-digit' },
  ];
  const list = fc.record({
    today: fc.nat(800).map((dayCount) => addDays('2027-01-01', dayCount)),
    offsets: fc.uniqueArray(fc.integer({ min: -60, max: 120 }), { minLength: 1, maxLength: 8 }),
    format: fc.constantFrom(...formats),
    separator: fc.constantFrom('→', ': ', ' - ', ' due ', '⏎', '   '),
    dayFirst: fc.boolean(),
  });
  fc.assert(
    fc.property(list, ({ today, offsets, format, separator, dayFirst }) => {
      const dates = offsets.map((offset) => addDays(today, offset)).sort();
      const formatter = new Intl.DateTimeFormat(dayFirst ? 'en-GB' : 'en-US', {
        ...format,
        timeZone: 'UTC',
      });
      const text = dates
        .map((date, index) => `Sheet ${index + 1}${separator}${formatter.format(new Date(date))}`)
        .join('⏎');
      expect(readList(text, { today, dayFirst }).deadlines).toMatchObject(
        dates.map((dueDate, index) => ({ title: `Sheet ${index + 1}`, dueDate, isDeadline: true })),
      );
    }),
  );
});

test('returns only real days for any mix of fragments', () => {
  const fragment = fc.constantFrom(
    ...'→|⏎| |(|)|, |. | & |-|Due|Date|Week 2|Quiz|Mar 16|Feb 30|31st|3/4|13/13/27|Friday|5pm EST'.split('|'),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
      const dates = listField('dueDate', `Essay: Mar 16⏎${fragments.join(' ')}`);
      expect(dates.filter((date) => !dateSchema.safeParse(date).success)).toEqual([]);
    }),
  );
});
