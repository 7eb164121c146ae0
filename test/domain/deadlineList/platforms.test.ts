import { listField, summarizeList } from '../../support/deadlineLists';

const MOODLE_TIMELINE =
  'Sort by dates⏎Tuesday, 16 March 2027⏎23:59⏎Castles⏎Assignment is due · History⏎Add submission⏎' +
  'Thursday, 18 March 2027⏎09:00⏎Moles⏎Quiz closes · Chemistry⏎Attempt quiz now';
const MOODLE_CALENDAR =
  'Castles is due⏎Tuesday, 16 March, 11:59 PM⏎Course event⏎History⏎Go to activity⏎' +
  'Moles closes⏎Thursday, 18 March, 9:00 AM⏎Course event⏎Chemistry⏎Go to activity';

describe('a list from a learning platform', () => {
  test.each([
    ['the Moodle timeline', MOODLE_TIMELINE],
    ['the Moodle calendar', MOODLE_CALENDAR],
    [
      'a Moodle course page',
      'Castles⏎Opened: 1 March 2027, 12:00 AM⏎Due: 16 March 2027, 11:59 PM⏎Mark as done⏎' +
        'Moles⏎Opens: 15 March 2027, 9:00 AM⏎Closes: 18 March 2027, 9:00 AM⏎Mark as done',
    ],
    [
      'the Canvas course summary',
      'Date→Details→Due⏎Tue Mar 16, 2027→Assignment Castles→due by 11:59pm⏎Thu Mar 18, 2027→Quiz Moles→due by 9am',
    ],
    [
      'the Canvas grades table',
      'Name→Due→Submitted→Score⏎Castles⏎Essays⏎Mar 16 by 11:59pm→Mar 9 at 3pm→8 / 10⏎Moles⏎Quizzes⏎Mar 18 by 9am→→- / 10',
    ],
  ])('yields only the due dates of %s', (_, text) => {
    expect(summarizeList(text)).toEqual(['Castles @ 03-16 23:59', 'Moles @ 03-18 09:00']);
  });

  test.each([
    ['timeline', MOODLE_TIMELINE],
    ['calendar', MOODLE_CALENDAR],
  ])('takes the subject from the line below the title in the Moodle %s', (_, text) => {
    expect(listField('subjectId', text)).toEqual(listField('subjectId', 'History Mar 16⏎Chemistry Mar 18'));
  });

  test('keeps the times of two items on one day apart', () => {
    const text = `${MOODLE_TIMELINE}⏎17:00⏎Sheet 4⏎Assignment is due · Maths⏎Add submission`;
    expect(listField('dueTime', text)).toEqual(['23:59', '09:00', '17:00']);
  });

  test('offers an opening date unticked', () => {
    expect(summarizeList('Moles quiz opens⏎March 15⏎Moles quiz closes⏎March 18')).toEqual([
      '? Moles quiz @ 03-15',
      'Moles quiz @ 03-18',
    ]);
  });
});
