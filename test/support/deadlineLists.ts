import { readDeadlineList } from '@/domain/deadlineList/parseDeadlineList';

import { buildSubjects } from './builders';

export const SUBJECTS = buildSubjects('Maths', 'History', 'Chemistry', 'Spanish', 'CS 101');

/** In `text`, `→` stands for a tab and `⏎` for a line break. The default day is a Wednesday. */
export function readList(text, { today = '2027-03-10', ...options } = {}) {
  return readDeadlineList(text.replaceAll('→', '\t').replaceAll('⏎', '\n'), {
    now: new Date(`${today}T16:00`),
    subjects: SUBJECTS,
    dayFirst: false,
    ...options,
  });
}

/** One string a row, such as "Sheet 1 @ 03-16 14:00". An unticked row starts with "?", and 2027 is left out. */
export function summarizeList(text, options) {
  return readList(text, options).deadlines.map(({ title, dueDate, dueTime, isDeadline }) =>
    [!isDeadline && '?', title, '@', dueDate.replace('2027-', ''), dueTime].filter(Boolean).join(' '),
  );
}

export function listField(field, text, options) {
  return readList(text, options).deadlines.map((deadline) => deadline[field]);
}
