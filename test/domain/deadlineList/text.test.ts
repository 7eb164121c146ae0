import { summarizeList } from '../../support/deadlineLists';

describe('the same list', () => {
  test.each([
    ['with bullets', '• Sheet 1 – Mar 16⏎⏎• Castle poster – Mar 23'],
    ['with numbers', '1. Sheet 1 (16 March)⏎2) Castle poster (23 March)'],
    ['with checkboxes and emoji', '- [ ] Sheet 1 3/16⏎📌 Castle poster 3/23'],
    ['with the dates first', 'Tue 16 Mar: Sheet 1⏎Tue 23 Mar: Castle poster'],
    ['with weekdays after the dates', 'Sheet 1: 3/16, Tuesday⏎Castle poster: 3/23 (Tue)'],
    ['below a month', 'March⏎16 Sheet 1⏎Tue 23rd: Castle poster'],
    [
      'from a chat',
      '[10/03/2027, 15:02] Tutor: Sheet 1 is due Mar 16⏎[10/03/2027, 15:03] Tutor: Castle poster 23/03',
    ],
    [
      'with earlier dates as remarks',
      'Sheet 1: Mar 16 (pairs) (postponed from Mar 12)⏎Castle poster out Mar 9, due Mar 23. (Ask if you need longer.)',
    ],
    ['on one line', 'Sheet 1 due Mar 16, Castle poster due Mar 23'],
    ['with set dates', 'Sheet 1: assigned 3/9, due 3/16⏎Castle poster (due 3/23, out 3/16)'],
    [
      'with a moved date',
      'Sheet 1 due Mar 12. Extended to Mar 16⏎Castle poster due Mar 19 (moved to Mar 23)',
    ],
    ['with dates below the titles', 'Sheet 1⏎Mar 16⏎Castle poster⏎Mar 23'],
    ['with dates above the titles', 'Coming up⏎Mar 16⏎Sheet 1⏎Mar 23⏎Castle poster'],
    [
      'with due dates as headings',
      'Year 8⏎Due Tuesday 16 March:⏎- Sheet 1⏎Due Tuesday 23 March:⏎- Castle poster',
    ],
    [
      'with fields',
      'Sheet 1⏎Weight: 5%⏎Released: Mar 9⏎Due: Mar 16⏎⏎Castle poster⏎Work in pairs.⏎Deadline: Mar 23',
    ],
    [
      'from Canvas',
      'Upcoming Assignments⏎Assignment⏎Sheet 1⏎Available until Mar 20⏎Due Mar 16⏎-/10 pts⏎Assignment⏎Castle poster⏎Due Mar 23⏎8/10 pts',
    ],
    [
      'with dated status fields',
      'Name: Sheet 1⏎Status: Graded Mar 9⏎Code: 7⏎Due: Mar 16⏎Name: Castle poster⏎Status: Graded Mar 8⏎Code: 8⏎Due: Mar 23',
    ],
    [
      'with sentences that refer to a heading',
      'Sheet 1⏎The assignment is due via the portal on Mar 16⏎Castle poster⏎Due Mar 23. You should label every tower.',
    ],
    ['with a weekday initial', 'Sheet 1 on T 3/16⏎Castle poster on T 3/23'],
    ['from Classroom', 'assignment⏎Sheet 1⏎Maths⏎Due Mar 16⏎assignment⏎Castle poster⏎History⏎Due Mar 23'],
  ])('%s', (_, text) => {
    expect(summarizeList(text)).toEqual(['Sheet 1 @ 03-16', 'Castle poster @ 03-23']);
  });
});

describe('headings', () => {
  test.each([
    [
      'give their title to the dates below',
      'Lab reports⏎Friday 19th March (Week 9)⏎Friday 26th March (Week 10)',
      ['Lab reports (Week 9) @ 03-19', 'Lab reports (Week 10) @ 03-26'],
    ],
    [
      'tell equal titles apart',
      'Essay⏎Draft: Mar 16⏎⏎Project⏎Draft: Mar 23',
      ['Essay: Draft @ 03-16', 'Project: Draft @ 03-23'],
    ],
    [
      'mark the rows below as work',
      'Homework⏎Mar 16 Fractions⏎Mar 18 Ratios',
      ['Fractions @ 03-16', 'Ratios @ 03-18'],
    ],
    [
      'give their date to the work below',
      'Week 9: Castles (Tuesday, March 16)⏎Moats⏎Due: Source notes⏎Week 10: Towns (Tuesday, March 23)⏎Guilds',
      ['Source notes @ 03-16', '? Week 10: Towns @ 03-23'],
    ],
    [
      'separate due work from reading',
      'March 16⏎Readings:⏎Moats⏎Keeps⏎Walls⏎Due:⏎Castle map⏎Sheet 1',
      ['Castle map @ 03-16', 'Sheet 1 @ 03-16'],
    ],
    [
      'give their week to the weekdays below',
      'Week 12 (week of Apr 5)⏎Wed: Quiz 2⏎Lab report due Friday',
      ['Quiz 2 @ 04-07', 'Lab report @ 04-09'],
    ],
    [
      'give their week to weekday headings',
      'Week 1 (4/5)⏎Tuesday:⏎Quiz 1⏎Friday: Sheet 1 due⏎Week 2 (4/12)⏎Tuesday:⏎Quiz 2',
      ['Quiz 1 @ 04-06', 'Sheet 1 @ 04-09', 'Quiz 2 @ 04-13'],
    ],
    ['give their date to "due today"', 'April 6⏎Due today⏎Sheet 1', ['Sheet 1 @ 04-06']],
    [
      'leave weekdays unticked if they are weeks without dates',
      'Week 4⏎Monday: Essay due⏎Week 6⏎Thursday: Quiz 1',
      ['? Essay @ 03-15', '? Quiz 1 @ 03-11'],
    ],
    [
      'separate tests from events',
      'Mar 15 Holiday⏎Mar 17 Zoo trip⏎Mar 19 Disco⏎Tests⏎Mar 16 Fractions',
      ['? Holiday @ 03-15', '? Zoo trip @ 03-17', '? Disco @ 03-19', 'Fractions @ 03-16'],
    ],
    [
      'give their date to the fields below',
      'Castles⏎March 16⏎⏎Topics:⏎Moats⏎Due:⏎Sheet 1⏎March 23⏎⏎Topics:⏎Keeps⏎Due:⏎Sheet 2',
      ['Sheet 1 @ 03-16', 'Sheet 2 @ 03-23'],
    ],
    [
      'separate due work from assigned work',
      'Mar 16 Moats⏎Assigned⏎Sheet 2⏎Due⏎Sheet 1',
      ['Sheet 1 @ 03-16'],
    ],
    [
      'keep their date past a paragraph that says "today"',
      `Castle essay⏎${'Compare the town then and now. '.repeat(7)}Say what is left today.⏎⏎Due Mar 16`,
      ['Castle essay @ 03-16'],
    ],
    [
      'give a due date to each item but not to the signature',
      'Due March 16:⏎Castle map⏎Sheet 1⏎⏎Best wishes',
      ['Castle map @ 03-16', 'Sheet 1 @ 03-16'],
    ],
    [
      'can be weekdays',
      'Thursday⏎Sheet 1⏎Friday⏎Spelling test',
      ['Sheet 1 @ 03-11', 'Spelling test @ 03-12'],
    ],
  ])('%s', (_, text, expected) => {
    expect(summarizeList(text)).toEqual(expected);
  });
});

describe('a message', () => {
  test.each([
    [
      'gives a title for each sentence',
      'Hi all,⏎Please remember that your castle poster is due on Friday 19th March. We will have a vocab quiz on March 23.⏎Thanks',
      ['Castle poster @ 03-19', 'Vocab quiz @ 03-23'],
    ],
    [
      'can have two deadlines in a sentence',
      'Sheet 1 is due tomorrow and Sheet 2 is due on Monday.',
      ['Sheet 1 @ 03-11', 'Sheet 2 @ 03-15'],
    ],
    ['can name the work after the date', 'On March 23 we will have a unit test.', ['Unit test @ 03-23']],
    [
      'can name two stages of one piece of work',
      'Essay 2: Draft due Mar 16, Final due Mar 23',
      ['Essay 2: Draft @ 03-16', 'Essay 2: Final @ 03-23'],
    ],
    [
      'can end a sentence with "p.m."',
      'Mar 16. Castle poster due by 4 p.m. Leave it on my desk.',
      ['Castle poster @ 03-16 16:00'],
    ],
    ['can name work by its problem numbers', '2.4 1,5,9 March 16', ['2.4 1,5,9 @ 03-16']],
    ['ticks the first of two alternative days', 'Essay due Mar 16/17', ['Essay @ 03-16', '? Essay @ 03-17']],
    [
      'offers the other dates of a sentence unticked',
      'The midterm is on March 18 and covers lessons up to March 11.',
      ['The midterm @ 03-18', '? covers lessons up to @ 03-11'],
    ],
    ['can say "no later than"', 'Castle poster. Due: no later than March 23.', ['Castle poster @ 03-23']],
    [
      'prefers a full date to "this week"',
      'Quiz 2 is on March 23. This week in class we study moats.',
      ['Quiz 2 @ 03-23'],
    ],
    ['can refer back to the work', 'Castle poster. It is due on March 23.', ['Castle poster @ 03-23']],
  ])('%s', (_, text, expected) => {
    expect(summarizeList(text)).toEqual(expected);
  });
});

describe('a doubtful row is offered unticked', () => {
  test.each([
    ['Essay due Monday 16 March', '? Essay @ 03-16'],
    ['Feedback: March 29', '? Feedback @ 03-29'],
    ['Weekly homework is due on Friday', '? Weekly homework @ 03-12'],
    ['Spring break: March 29', '? Spring break @ 03-29'],
    ['If you miss the exam, tell me by March 12', '? If you miss the exam, tell me @ 03-12'],
    ['Add/drop deadline: March 16', '? Add/drop @ 03-16'],
    ['March 16: Start essay 2', '? Start essay 2 @ 03-16'],
    [
      'The hall is small.⏎Seats are free.⏎Doors will be open.⏎Town history talk, March 16',
      '? Town history talk @ 03-16',
    ],
    ['This will build on your draft, due March 9', '? This will build on your draft @ 03-09'],
    ['No homework due March 16', '? No homework @ 03-16'],
    ['Late work accepted until March 30', '? Late work accepted @ 03-30'],
    ['Beveridge Report, 1 December 2012', '? Beveridge Report @ 2012-12-01'],
  ])('%s', (text, expected) => {
    expect(summarizeList(text)).toEqual([expected]);
  });
});

test('keeps an exam in the term whose weeks are listed below it', () => {
  const weeks = ['Jan', 'Feb', 'Mar', 'Apr'].flatMap((month) =>
    [5, 12, 19, 26].map((day) => `${month} ${day}`),
  );
  const text = ['Final exam: May 4', ...weeks.map((date) => `${date}: Optics`)].join('⏎');
  expect(summarizeList(text, { today: '2027-01-04' })[0]).toBe('Final exam @ 05-04');
});
