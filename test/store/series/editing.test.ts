import { createRepeat } from '@/domain/assignments/recurrence';

import { buildStep } from '../../support/builders';
import { launchWithAssignment } from '../../support/FakePhone';
import { FRIDAYS, launchSeries } from './SeriesDriver';

const listStepTitles = ({ steps = [] }) => steps.map(({ title }) => title);

describe('a new series', () => {
  test('starts on its first chosen weekday', async () => {
    const series = await launchSeries({ firstDay: '03-11', lastDay: '03-22' });
    expect(series.listDays()).toEqual(['03-15', '03-22']);
  });

  test('has unticked steps in later occurrences', async () => {
    const series = await launchSeries({ steps: [buildStep('Outline', { done: true })] });
    expect(series.getOccurrence('03-22').steps).toMatchObject([{ title: 'Outline', done: false }]);
  });

  test('plans each step the same number of days before its own deadline', async () => {
    const series = await launchSeries({ steps: [buildStep('Outline', { date: '2027-03-13' })] });
    expect(series.getOccurrence('03-29').steps).toMatchObject([{ date: '2027-03-27' }]);
  });

  test('can start from a stored assignment', async () => {
    const phone = await launchWithAssignment();
    phone.actions.updateAssignment('algebra', { repeat: createRepeat('weekly', '2027-03-12') }, 'single');
    expect(phone.tables.assignments.filter(({ seriesId }) => seriesId)).toHaveLength(13);
  });
});

describe('editing this and following', () => {
  test('does not touch earlier occurrences', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-22', { title: 'Verbs' }, 'following');
    expect(series.listDays(({ title }) => title === 'Verbs')).toEqual(['03-22', '03-29', '04-05']);
  });

  test('does not bring back a deleted occurrence', async () => {
    const series = await launchSeries();
    series.deleteOccurrence('03-29');
    series.editOccurrence('03-15', { title: 'Verbs' }, 'following');
    expect(series.listDays()).toEqual(['03-15', '03-22', '04-05']);
  });

  test('reaches every occurrence after an edit from a later one', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-29', { title: 'Verbs' }, 'following');
    series.editOccurrence('03-15', { title: 'Nouns' }, 'following');
    expect(series.listDays(({ title }) => title === 'Nouns')).toHaveLength(4);
  });

  test('changes what an extension adds', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-22', { title: 'Verbs', steps: [buildStep('Read')] }, 'following');
    series.extendFrom('04-05');
    expect(series.getOccurrence('04-12')).toMatchObject({ title: 'Verbs', steps: [{ title: 'Read' }] });
  });

  test('keeps an own note when a note is written and the end moves', async () => {
    const series = await launchSeries(FRIDAYS);
    series.editOccurrence('03-26', { notes: 'Own' });
    series.editOccurrence('03-12', { notes: 'Shared' }, 'following');
    series.changeRepeat('03-12', { endDate: '2027-04-16' });
    expect(series.listDays(({ notes }) => notes === 'Own')).toEqual(['03-26']);
    expect(series.listDays(({ notes }) => notes === 'Shared')).toHaveLength(5);
  });

  test('adds a step beside an own step', async () => {
    const series = await launchSeries(FRIDAYS);
    series.editOccurrence('03-26', { steps: [buildStep('Own')] });
    series.editOccurrence('03-12', { steps: [buildStep('Shared')] }, 'following');
    expect(listStepTitles(series.getOccurrence('03-26'))).toEqual(['Own', 'Shared']);
  });

  describe('with a step that is ticked on 29 March', () => {
    let series;

    beforeEach(async () => {
      series = await launchSeries({ steps: [buildStep('Read')] });
      const { id, steps } = series.getOccurrence('03-29');
      series.actions.toggleStep(id, steps[0].id);
    });

    test('a rename keeps the tick', () => {
      series.editOccurrence('03-15', { steps: [buildStep('Read', { title: 'Skim' })] }, 'following');
      expect(series.getOccurrence('03-29').steps).toMatchObject([{ title: 'Skim', done: true }]);
    });

    test('a removal leaves the ticked one', () => {
      series.editOccurrence('03-15', { steps: [] }, 'following');
      expect(series.listDays(({ steps }) => steps)).toEqual(['03-29']);
    });

    test('a day is passed on relative to each deadline', () => {
      series.editOccurrence('03-15', { steps: [buildStep('Read', { date: '2027-03-14' })] }, 'following');
      expect(series.getOccurrence('03-22').steps).toMatchObject([{ date: '2027-03-21' }]);
    });
  });
});

describe('moving this and following', () => {
  test('moves one weekday and leaves the other', async () => {
    const series = await launchSeries({ weekdays: [2, 5], firstDay: '03-12', lastDay: '04-02' });
    series.moveOccurrence('03-16', '03-15', 'following');
    expect(series.listDays()).toEqual(['03-12', '03-15', '03-19', '03-22', '03-26', '03-29', '04-02']);
    expect(series.row).toMatchObject({ weekdays: [1, 5], endDate: '2027-04-02' });
  });

  test('keeps all three of a monthly series', async () => {
    const series = await launchSeries({ frequency: 'monthly', firstDay: '06-29', lastDay: '08-29' });
    series.moveOccurrence('06-29', '07-01', 'following');
    expect(series.listDays()).toEqual(['07-01', '08-01', '09-01']);
  });

  test('by a week carries each note along', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-29', { notes: 'List 7' });
    series.moveOccurrence('03-22', '03-29', 'following');
    expect(series.listDays()).toEqual(['03-15', '03-29', '04-05', '04-12']);
    expect(series.getOccurrence('04-05').notes).toBe('List 7');
  });

  test('moves a skipped date too', async () => {
    const series = await launchSeries();
    series.deleteOccurrence('03-29');
    series.moveOccurrence('03-15', '03-16', 'following');
    series.changeRepeat('03-16', { endDate: '2027-04-13' });
    expect(series.listDays()).toEqual(['03-16', '03-23', '04-06', '04-13']);
  });

  test('leaves completed occurrences and own dates', async () => {
    const series = await launchSeries();
    series.completeOccurrence('03-22');
    series.moveOccurrence('03-29', '04-01');
    series.moveOccurrence('03-15', '03-16', 'following');
    expect(series.listDays()).toEqual(['03-16', '03-22', '04-01', '04-06']);
  });

  test('onto another weekday of the series removes none', async () => {
    const series = await launchSeries({ weekdays: [1, 3], lastDay: '03-24' });
    series.moveOccurrence('03-15', '03-17', 'following');
    expect(series.listDays()).toEqual(['03-17', '03-17', '03-24', '03-24']);
  });

  test('moves them all again after a move onto another weekday of the series', async () => {
    const series = await launchSeries({ weekdays: [1, 3], lastDay: '03-24' });
    series.moveOccurrence('03-15', '03-17', 'following');
    series.moveOccurrence('03-17', '03-16', 'following');
    expect(series.listDays()).toEqual(['03-16', '03-17', '03-23', '03-24']);
  });

  test.each([
    ['03-23', '03-24', ['03-15', '03-24', '03-31', '04-07']],
    ['03-29', '03-30', ['03-15', '03-30', '03-30', '04-06']],
    ['03-29', '03-23', ['03-15', '03-23', '03-30', '04-06']],
  ])(
    'from the overridden date %s to %s keeps the others in their weeks',
    async (day, newDay, expectedDays) => {
      const series = await launchSeries();
      series.moveOccurrence('03-22', day);
      series.moveOccurrence(day, newDay, 'following');
      expect(series.listDays()).toEqual(expectedDays);
    },
  );

  test('keeps weekly occurrences a week apart in a series that later turns monthly', async () => {
    const series = await launchSeries();
    series.changeRepeat('03-29', { frequency: 'monthly', endDate: '2027-04-30' });
    series.moveOccurrence('03-15', '03-16', 'following');
    expect(series.listDays()).toEqual(['03-16', '03-23', '03-29', '04-29']);
  });

  test('keeps an end date that still covers every occurrence', async () => {
    const series = await launchSeries({ lastDay: '04-02' });
    series.moveOccurrence('03-15', '03-16', 'following');
    expect(series.row.endDate).toBe('2027-04-02');
  });

  test('of a fortnightly series into the other week extends in that week', async () => {
    const series = await launchSeries({ frequency: 'fortnightly' });
    series.moveOccurrence('03-15', '03-12', 'following');
    series.extendFrom('03-26');
    expect(series.listDays().slice(0, 3)).toEqual(['03-12', '03-26', '04-09']);
  });

  test('moves step days with their deadlines', async () => {
    const series = await launchSeries({ steps: [buildStep('Read', { date: '2027-03-14' })] });
    series.moveOccurrence('03-15', '03-18', 'following');
    expect(series.getOccurrence('03-25').steps).toMatchObject([{ date: '2027-03-24' }]);
  });
});

describe('deleting', () => {
  test('this and following goes by rule date', async () => {
    const series = await launchSeries({ weekdays: [1, 2] });
    const { id } = series.getOccurrence('03-22');
    series.actions.postponeAssignment(id);
    series.actions.deleteAssignment(id, 'following');
    expect(series.listDays()).toEqual(['03-15', '03-16']);
  });

  test('this and following keeps completed occurrences', async () => {
    const series = await launchSeries();
    series.completeOccurrence('03-29');
    series.deleteOccurrence('03-22', 'following');
    expect(series.listDays()).toEqual(['03-15', '03-29']);
  });

  test('the last occurrence ends the series at the one before', async () => {
    const series = await launchSeries();
    series.deleteOccurrence('04-05');
    expect(series.row.endDate).toBe('2027-03-29');
  });

  test('every occurrence deletes the series', async () => {
    const series = await launchSeries();
    series.deleteOccurrence('03-15', 'following');
    expect(series.phone.tables.series).toEqual([]);
  });
});

describe('deleting a subject', () => {
  test('with its items deletes its series', async () => {
    const series = await launchSeries();
    series.actions.deleteSubject('maths', null);
    expect(series.phone.tables).toMatchObject({ series: [], assignments: [] });
  });

  test('and moving its items extends the series in the other subject', async () => {
    const series = await launchSeries();
    series.actions.deleteSubject('maths', 'art');
    series.extendFrom('04-05');
    expect(series.getOccurrence('04-12').subjectId).toBe('art');
  });

  test('leaves an occurrence of another subject as a single assignment', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-22', { subjectId: 'art' });
    series.actions.deleteSubject('maths', null);
    expect(series.listDays(({ seriesId }) => !seriesId)).toEqual(['03-22']);
  });

  test('skips the date of an occurrence that was moved into it', async () => {
    const series = await launchSeries();
    series.editOccurrence('03-22', { subjectId: 'art' });
    series.actions.deleteSubject('art', null);
    expect(series.row.skippedDates).toEqual(['2027-03-22']);
  });
});

test.each([
  ['an edit', (series) => series.editOccurrence('03-22', { title: 'Verbs' }, 'following')],
  ['a move', (series) => series.moveOccurrence('03-22', '03-23', 'following')],
  ['a deletion', (series) => series.deleteOccurrence('03-22', 'following')],
  ['a new weekday', (series) => series.changeRepeat('03-22', { weekdays: [2, 4] })],
  ['an extension', (series) => series.extendFrom('04-05')],
  ['stopping the repeat', (series) => series.changeRepeat('03-15', null)],
])('Undo restores the tables after %s', async (_description, applyChange) => {
  const series = await launchSeries();
  const expectedTables = series.phone.tables;
  applyChange(series);
  expect(series.phone.tables).not.toEqual(expectedTables);
  series.actions.undoLastAction();
  expect(series.phone.tables).toEqual(expectedTables);
});
