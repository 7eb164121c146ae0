import { summarizeList } from '../../support/deadlineLists';

const SHEETS = ['Sheet 1 @ 03-16', 'Sheet 2 @ 03-23'];

describe('the same table', () => {
  test.each([
    ['with tabs', 'Set→Due→Task⏎Mar 9→Mar 16→Sheet 1⏎Mar 16→Mar 23→Sheet 2'],
    ['with the due date first', 'Due→Set→Task⏎Mar 16→Mar 9→Sheet 1⏎Mar 23→Mar 16→Sheet 2'],
    ['without a header', 'Sheet 1→Mar 9→Mar 16⏎Sheet 2→Mar 16→Mar 23'],
    ['below a title', 'Spring term⏎⏎Task→Deadline⏎Sheet 1→Mar 16⏎→⏎Sheet 2→Mar 23⏎Page 1 of 1'],
    ['with a feedback date', 'Task→Hand in→Feedback by⏎Sheet 1→16 Mar→30 Mar⏎Sheet 2→23 Mar→6 Apr'],
    ['with a late deadline', 'Task→Due date→Late due date⏎Sheet 1→3/16→3/18⏎Sheet 2→3/23→3/25'],
    ['with numbers for titles', 'Sheet→Out→In⏎1→Mar 9→Mar 16⏎2→Mar 16→Mar 23'],
    ['with ranges', 'Homework→Dates⏎Sheet 1→Mar 9 - Mar 16⏎Sheet 2→Mar 16-23'],
    [
      'in Markdown',
      '| Task | **Due** |⏎|:--|--:|⏎| [Sheet 1](a/3/4.pdf) | ~~Mar 12~~ Mar 16 |⏎| Sheet 2 | *Mar 23* |',
    ],
    ['with runs of spaces', 'Task      Set      Due⏎Sheet 1   Mar 9    Mar 16⏎Sheet 2   Mar 16   Mar 23'],
    ['with single spaces', 'Task Set Due Returned⏎Sheet 1 3/9 3/16 3/19⏎Sheet 2 3/16 3/23 3/26'],
    ['with commas', 'Task,Set,Due⏎Sheet 1,"Mar 9, 2027","Mar 16, 2027"⏎Sheet 2,2027-03-16,2027-03-23'],
    ['with semicolons', 'Task;Set;Due⏎Sheet 1;09.03.2027;16.03.2027⏎Sheet 2;16.03.2027;23.03.2027'],
    ['from Windows', '\ufeffTask→Due\r⏎Sheet\u00a01→Mar\u00a016\r⏎Sheet 2→\u200eMar 23\r⏎'],
    ['with one cell a line', 'Set⏎Due⏎Task⏎Mar 9⏎Mar 16⏎Sheet 1⏎Mar 16⏎Mar 23⏎Sheet 2'],
    [
      'with one cell a line and a caption',
      'Homework⏎Task⏎Set⏎Due⏎Sheet 1⏎Mar 9⏎Mar 16⏎Sheet 2⏎Mar 16⏎Mar 23',
    ],
    [
      'with one cell a line and empty cells lost',
      'Task⏎Set⏎Due⏎Notes⏎Sheet 1⏎Mar 9⏎Mar 16⏎Sheet 2⏎Mar 16⏎Mar 23⏎In pairs',
    ],
    ['with tabs in the header only', 'Sheet→Out→In→Notes⏎1⏎Mar 9⏎Mar 16⏎2⏎Mar 16⏎Mar 23'],
    ['with a cell that breaks', 'Task→Notes→Due⏎Sheet 1→In pairs⏎Show working→Mar 16⏎Sheet 2→→Mar 23'],
    [
      'with a line break for a tab',
      'Name→Status→Released→Due⏎Sheet 1→Graded→Mar 9⏎Mar 16⏎Sheet 2→Missing→Mar 16⏎Mar 23',
    ],
    [
      'with a quoted cell that breaks',
      'Task→Notes→Due⏎Sheet 1→"In pairs⏎⏎Show working"→Mar 16⏎Sheet 2→→Mar 23',
    ],
    [
      'with file names and text below',
      'No.→Deadline→File⏎1→16 Mar→Sheet 1.pdf⏎2→23 Mar→Sheet 2.pdf⏎Homework is handed in on paper.',
    ],
    ['with a type column', 'Due→Title→Assignment type⏎Mar 16→Sheet 1→Homework⏎Mar 23→Sheet 2→Homework'],
    ['with a topic column', 'Homework→Topic→Date⏎Sheet 1→Waves→Mar 16⏎Sheet 2→Optics→Mar 23'],
    ['with other dates in a cell', 'Task→Date→Covers⏎Sheet 1→3/16→3/2, 3/4⏎Sheet 2→3/23→3/9, 3/11'],
    ['with a weekday column', 'Day→Date→Task⏎Tue→Mar 16→Sheet 1⏎Tue→Mar 23→Sheet 2'],
  ])('%s', (_, text) => {
    expect(summarizeList(text)).toEqual(SHEETS);
  });
});

describe('work with several dates', () => {
  test.each([
    [
      'names the stages in one cell',
      'Bridge model→Plan: Thur, Mar 18th⏎Build: Thur, Apr 1st',
      ['Bridge model: Plan @ 03-18', 'Bridge model: Build @ 04-01'],
    ],
    [
      'names the stages from the header',
      'Essay→Outline due→Final due⏎1→Mar 16→Mar 23',
      ['Essay 1: Outline @ 03-16', 'Essay 1: Final @ 03-23'],
    ],
    ['reads a second day of the month', 'Talks→March 18th & 25th', ['Talks @ 03-18', 'Talks @ 03-25']],
    [
      'reads a list of days',
      'Quizzes→Mar 12, 19 and Apr 2',
      ['Quizzes @ 03-12', 'Quizzes @ 03-19', 'Quizzes @ 04-02'],
    ],
    ['reads days with a slash', 'Talks→April 20th/27th', ['Talks @ 04-20', 'Talks @ 04-27']],
    ['reads days before their month', 'Talks→18th & 25th April', ['Talks @ 04-18', 'Talks @ 04-25']],
  ])('%s', (_, text, expected) => {
    expect(summarizeList(text)).toEqual(expected);
  });
});

describe('a timetable', () => {
  test.each([
    [
      'ticks what is due and offers the other rows',
      'Mar 16→Waves⏎Mar 18→Optics. Due: Sheet 1. Out: Sheet 2⏎Mar 23→No class',
      ['? Waves @ 03-16', 'Sheet 1 @ 03-18', '? No class @ 03-23'],
    ],
    [
      'takes titles from a due column',
      'Date→Topic→Out→Due⏎Mar 16→Waves→Prism→⏎Mar 18→Optics→Lens→Prism',
      ['? Waves @ 03-16', 'Prism @ 03-18'],
    ],
    ['separates work that is due from work that is set', 'Mar 18→Optics→HW1 due, HW2 out', ['HW1 @ 03-18']],
    [
      'reads each line of a due cell',
      'Date→Topic→Due⏎Mar 18→Optics→Sheet 1⏎Lab report⏎Mar 23→Sound→',
      ['Sheet 1 @ 03-18', 'Lab report @ 03-18', '? Sound @ 03-23'],
    ],
    [
      'ticks an exam but not its review',
      'Date→Topic⏎Mar 16→Review for midterm⏎Mar 18→Midterm⏎Mar 23→Project management',
      ['? Review for midterm @ 03-16', 'Midterm @ 03-18', '? Project management @ 03-23'],
    ],
    [
      'prefers the date beside the work',
      'Mar 16→Waves→Sheet 1 (due Mar 22)',
      ['? Waves @ 03-16', 'Sheet 1 @ 03-22'],
    ],
    [
      'counts a weekday from its row',
      'Apr 6→Waves→Sheet 1 due Friday',
      ['? Waves @ 04-06', 'Sheet 1 @ 04-09'],
    ],
    [
      'aligns a row below a merged week cell',
      'Week→Date→Topic→Due⏎9→Mar 16→Waves→⏎Mar 18→Optics→Prism',
      ['? Waves @ 03-16', 'Prism @ 03-18'],
    ],
    [
      'repeats a merged date cell',
      'Date→Details→Due⏎Tue Mar 16, 2027→Prism→due by 11:59pm⏎Lens→due by 5pm⏎Thu Mar 18, 2027→Mirror→due by 9am',
      ['Prism @ 03-16 23:59', 'Lens @ 03-16 17:00', 'Mirror @ 03-18 09:00'],
    ],
    [
      'reads a column for each weekday',
      'Week of→Tuesday→Thursday⏎Mar 15→Waves→Quiz 1⏎Mar 22→Sound; Sheet 1 due→Light',
      ['Quiz 1 @ 03-18', 'Sheet 1 @ 03-23'],
    ],
    [
      'skips a weekday of one or two letters',
      'T 3/16→Waves⏎Th 3/18→Optics→Sheet 1 due',
      ['? Waves @ 03-16', 'Sheet 1 @ 03-18'],
    ],
    [
      'joins rows that all break over lines, without a header',
      'Mar 16→Waves⏎slides→Ch 1→⏎Mar 18→Optics⏎slides→Ch 2→Sheet 1⏎Mar 23→Sound⏎slides→Ch 3→',
      ['? Waves @ 03-16', 'Sheet 1 @ 03-18', '? Sound @ 03-23'],
    ],
    [
      'does not take the end of a broken row for a header',
      'Date→Topic→Notes⏎Mar 16→Waves⏎slides→Essay due⏎Mar 18→Optics→',
      ['Essay @ 03-16', '? Optics @ 03-18'],
    ],
    [
      'reads a grid whose week column has no label',
      'Tuesday→Thursday⏎3/15 - 3/19→Waves→Quiz 1⏎3/22 - 3/26→Sheet 1 due→Light',
      ['Quiz 1 @ 03-18', 'Sheet 1 @ 03-23'],
    ],
    [
      'aligns short rows by a date column without a label',
      'Week→→Due→Topic⏎9→Mar 16→→Waves⏎Mar 18→Prism→Optics',
      ['? Waves @ 03-16', 'Prism @ 03-18'],
    ],
    [
      'does not take a plural in a broken row for a header',
      'Date→Topic→Notes⏎Mar 16→Waves⏎Proposals due→⏎Mar 18→Optics→',
      ['Proposals @ 03-16', '? Optics @ 03-18'],
    ],
    [
      'does not take a note about a quiz for a quiz',
      'Mar 16→Waves→Quiz 1→Bring a ruler for the quiz',
      ['Quiz 1 @ 03-16'],
    ],
    [
      'ticks a test on homework',
      'Mar 16→Waves→Sheet 1 due⏎Mar 18→Optics→Test 1 on HW 1',
      ['Sheet 1 @ 03-16', 'Test 1 on HW 1 @ 03-18'],
    ],
    [
      'ticks a request to submit',
      'Mar 16→Waves⏎Mar 18→Submit the bridge⏎Mar 23→Optics',
      ['? Waves @ 03-16', 'Submit the bridge @ 03-18', '? Optics @ 03-23'],
    ],
    [
      'does not give its last date to the next heading',
      'Date→Topic⏎Mar 16→Waves⏎Midterm⏎The midterm is on March 25',
      ['? Waves @ 03-16', 'The midterm @ 03-25'],
    ],
    ['reads a range of ordinal days', 'March 29th-April 2nd→Waves', ['? Waves @ 04-02']],
    [
      'does not take a note with a due word for a header',
      'Date→Topic→Links→Notes⏎Mar 16→Waves→Video⏎Slinky→Bursary deadline⏎Mar 18→Optics→→',
      ['Bursary @ 03-16', '? Optics @ 03-18'],
    ],
    [
      'reads a numeric date that labels a cell',
      'Date→Topic→Due⏎Mar 16→Waves→3/21: Prism⏎Mar 23→Optics→',
      ['? Waves @ 03-16', 'Prism @ 03-21', '? Optics @ 03-23'],
    ],
    [
      'does not tick work below "Assigned" in a cell',
      'Mar 16→Waves⏎Assigned⏎Sheet 2⏎Mar 18→Optics⏎Due⏎Sheet 1',
      ['? Waves @ 03-16', 'Sheet 1 @ 03-18'],
    ],
    [
      'joins a name that breaks after its colon',
      'Date→Topic→Due⏎Mar 16→Waves→HW1:⏎Prisms⏎Mar 18→Optics→',
      ['HW1: Prisms @ 03-16', '? Optics @ 03-18'],
    ],
    [
      'separates due work from an exam after it',
      'Mar 16→HW3 due, Midterm 1',
      ['HW3 @ 03-16', 'Midterm 1 @ 03-16'],
    ],
    ['finds due work in brackets', 'Mar 18→Sound (Sheet 2 due)', ['Sheet 2 @ 03-18']],
    ['reads a week across two months', 'Mar 29-Apr 2→Waves', ['? Waves @ 04-02']],
    ['offers work that has only a week', 'Mar 15-19→Waves→Sheet 1 due', ['? Sheet 1 @ 03-19']],
    ['ticks nothing among topics', 'Mar 16→Waves⏎Mar 18→Optics', ['? Waves @ 03-16', '? Optics @ 03-18']],
  ])('%s', (_, text, expected) => {
    expect(summarizeList(text)).toEqual(expected);
  });
});

test('prefixes a topic with the number in the work column', () => {
  expect(summarizeList('Homework→Topic→Due⏎1→Waves→Mar 16')).toEqual(['Homework 1: Waves @ 03-16']);
});

test.each(['Lecture notes 1', 'Sheet 1 (not graded)'])('ticks "%s" beside a due date', (title) => {
  expect(summarizeList(`Item→Due→File⏎${title}→Mar 16→Template`)).toEqual([`${title} @ 03-16`]);
});
