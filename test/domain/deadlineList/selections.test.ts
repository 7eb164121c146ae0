import { summarizeList } from '../../support/deadlineLists';

describe('an assessment table', () => {
  test.each(['Feedback due', 'Results due'])('takes no deadline from the column "%s"', (label) => {
    expect(summarizeList(`Assessment→Deadline→${label}⏎Podcast→16 March→13 April`)).toEqual([
      'Podcast @ 03-16',
    ]);
  });
});

describe('an exam timetable', () => {
  test('takes the title from the module rather than the venue', () => {
    const text = 'Module code→Module title→Exam date→Venue⏎LAW101→Contract Law→17 May→Sports Hall';
    expect(summarizeList(text)).toEqual(['Contract Law @ 05-17']);
  });

  test('reads a column for each session', () => {
    expect(summarizeList('Date→Morning (9:00)→Afternoon (13:30)⏎17 May→Drama→Music')).toEqual([
      'Drama @ 05-17 09:00',
      'Music @ 05-17 13:30',
    ]);
  });
});

describe('a title without a word for work', () => {
  test.each(['Mock exam timetable', 'Project timeline', 'Business deadlines:'])(
    'is ticked below the heading "%s"',
    (heading) => {
      expect(summarizeList(`${heading}⏎Mar 16 Marketing⏎Unit 8 Recruitment - Mar 23`)).toEqual([
        'Marketing @ 03-16',
        'Unit 8 Recruitment @ 03-23',
      ]);
    },
  );

  test('is ticked among work, also beside a holiday', () => {
    expect(summarizeList('Mar 16 Moot court⏎Mar 22 Spring break⏎Mar 31 Midterm')).toEqual([
      'Moot court @ 03-16',
      '? Spring break @ 03-22',
      'Midterm @ 03-31',
    ]);
  });
});

describe('a to-do list from a platform', () => {
  test.each([
    ['a due time below each title', '16 Mar Tuesday⏎Castles⏎Due at 23:59⏎18 Mar Thursday⏎Moles⏎Due at 09:00'],
    [
      'week headings and a class below each title',
      'This week⏎Castles⏎Period 2 Humanities⏎Mar 16, 11:59 PM⏎Next week⏎Moles⏎Chemistry⏎Mar 18, 9:00 AM',
    ],
    [
      'classes that match no subject',
      'Castles⏎8B Humanities⏎Due Mar 16 23:59⏎Moles⏎8B Science⏎Due Mar 18 09:00',
    ],
    ['a class above each title', 'Humanities⏎Castles⏎Due Mar 16 23:59⏎Chemistry⏎Moles⏎Due Mar 18 09:00'],
    ['locked work', 'Castles⏎Due Mar 16 at 11:59pm⏎Moles⏎Not available until Mar 15 Due Mar 18 at 9am'],
  ])('is read with %s', (_, text) => {
    expect(summarizeList(text)).toEqual(['Castles @ 03-16 23:59', 'Moles @ 03-18 09:00']);
  });
});

test.each(['1.→', '1.    ', '•→'])('reads no column in the list marker "%s"', (marker) => {
  expect(summarizeList(`${marker}Castles⏎Due Mar 16⏎${marker}Moles⏎Due Mar 18`)).toEqual([
    'Castles @ 03-16',
    'Moles @ 03-18',
  ]);
});

describe("a teacher's message", () => {
  test.each(['needs to be handed in by', 'must be uploaded by', 'will take place on', 'will be given on'])(
    'omits "%s" from the title',
    (phrase) => {
      expect(summarizeList(`Quiz 2 ${phrase} March 16.`)).toEqual(['Quiz 2 @ 03-16']);
    },
  );

  test('omits "The due date for" from the title', () => {
    expect(summarizeList('The due date for Sheet 1 is March 16.')).toEqual(['Sheet 1 @ 03-16']);
  });

  test('keeps "Note" as the first word of a title', () => {
    expect(summarizeList('Note cards due March 16')).toEqual(['Note cards @ 03-16']);
  });

  test('takes the titles from the lines below "Homework due"', () => {
    expect(summarizeList('Homework due March 16:⏎- Castle map⏎- Sheet 1')).toEqual([
      'Castle map @ 03-16',
      'Sheet 1 @ 03-16',
    ]);
  });
});

test.each([
  ['in a table', 'Task→Due⏎Why is the sky blue→Mar 16', 'Why is the sky blue @ 03-16'],
  ['after a label', 'Essay: Why is the sky blue - due Mar 16', 'Essay @ 03-16'],
])('ticks a title that is a sentence %s', (_, text, expected) => {
  expect(summarizeList(text)).toEqual([expected]);
});

describe('weak evidence leaves a row unticked', () => {
  test('if its title is a sentence', () => {
    expect(summarizeList('We will cover the homework topics by March 16')).toEqual([
      '? We will cover the homework topics @ 03-16',
    ]);
  });

  test('if it is the second of two adjacent days', () => {
    expect(summarizeList('Poster: March 16 and 17')).toEqual(['Poster @ 03-16', '? Poster @ 03-17']);
  });

  test('if it is below a date on a page and has no due word', () => {
    const text = 'The hall is small.⏎Seats are free.⏎Doors will be open.⏎Mar 16 Lab 1⏎Sheet 1';
    expect(summarizeList(text)).toContain('? Sheet 1 @ 03-16');
  });
});
