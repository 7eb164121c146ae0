import { describeLostOverrides, describeRepeatPlan } from '@/formatting/repeatDescriptions';

import { buildStep } from '../../support/builders';
import { FRIDAYS, launchSeries } from './SeriesDriver';

describe('changing a weekday', () => {
  test('keeps each note in its own week', async () => {
    const series = await launchSeries();
    for (const day of series.listDays()) series.editOccurrence(day, { notes: day });
    series.changeRepeat('03-15', { weekdays: [2] });
    expect(series.phone.tables.assignments).toMatchObject([
      { dueDate: '2027-03-16', notes: '03-15' },
      { dueDate: '2027-03-23', notes: '03-22' },
      { dueDate: '2027-03-30', notes: '03-29' },
      { dueDate: '2027-04-06', notes: '04-05' },
    ]);
  });

  test('does not pass an end that the student chose again', async () => {
    const series = await launchSeries();
    series.changeRepeat('03-15', { weekdays: [2], endDate: '2027-04-05' });
    expect(series.listDays()).toEqual(['03-16', '03-23', '03-30']);
  });

  test('repeats neither a completed nor a deleted week', async () => {
    const series = await launchSeries(FRIDAYS);
    series.completeOccurrence('03-19');
    series.deleteOccurrence('04-02');
    series.changeRepeat('03-12', { weekdays: [4] });
    expect(series.listDays()).toEqual(['03-11', '03-19', '03-25', '04-08']);
  });

  test('keeps an own date that the rule passes through', async () => {
    const series = await launchSeries();
    series.moveOccurrence('03-22', '03-23');
    series.changeRepeat('03-15', { weekdays: [2] });
    series.changeRepeat('03-16', { weekdays: [4] });
    expect(series.listDays()).toEqual(['03-18', '03-23', '04-01', '04-08']);
  });

  test('makes nothing overdue', async () => {
    const series = await launchSeries({ ...FRIDAYS, lastDay: '03-19' });
    series.changeRepeat('03-12', { weekdays: [1] });
    expect(series.listDays()).toEqual(['03-12', '03-15']);
  });

  test('moves an occurrence that the previous change could not move', async () => {
    const series = await launchSeries({ ...FRIDAYS, lastDay: '03-19' });
    series.changeRepeat('03-12', { weekdays: [1] });
    series.changeRepeat('03-12', { weekdays: [4] });
    expect(series.listDays()).toEqual(['03-11', '03-18']);
  });

  test('keeps the order of two weekdays', async () => {
    const series = await launchSeries({ weekdays: [3, 4], firstDay: '03-17' });
    series.editOccurrence('03-24', { notes: 'First' });
    series.changeRepeat('03-17', { weekdays: [1, 2] });
    expect(series.getOccurrence('03-22').notes).toBe('First');
  });

  test('leaves earlier occurrences', async () => {
    const series = await launchSeries();
    series.changeRepeat('03-29', { weekdays: [3] });
    series.changeRepeat('03-15', { endDate: '2027-04-14' });
    expect(series.listDays()).toEqual(['03-15', '03-22', '03-31', '04-07', '04-14']);
  });
});

test('adding a weekday leaves moved and deleted occurrences as they were', async () => {
  const series = await launchSeries();
  series.moveOccurrence('03-22', '03-23');
  series.deleteOccurrence('03-29');
  series.changeRepeat('03-15', { weekdays: [1, 4] });
  expect(series.listDays()).toEqual(['03-15', '03-18', '03-23', '03-25', '04-01', '04-05']);
});

test('a deleted occurrence stays deleted when its weekday is removed and added again', async () => {
  const series = await launchSeries({ weekdays: [1, 4], lastDay: '03-25' });
  series.deleteOccurrence('03-18');
  series.changeRepeat('03-15', { weekdays: [1] });
  series.changeRepeat('03-15', { weekdays: [1, 4] });
  expect(series.listDays()).toEqual(['03-15', '03-22', '03-25']);
});

test.each([
  [{ frequency: 'fortnightly' }, ['03-15', '03-29']],
  [{ frequency: 'monthly', endDate: '2027-05-31' }, ['03-15', '04-15', '05-15']],
  [{ endDate: '2027-03-25' }, ['03-15', '03-22']],
])('a change to %j gives %j', async (changes, expectedDays) => {
  const series = await launchSeries();
  series.changeRepeat('03-15', changes);
  expect(series.listDays()).toEqual(expectedDays);
});

describe('stopping the repeat', () => {
  test('keeps this occurrence and completed ones', async () => {
    const series = await launchSeries();
    series.completeOccurrence('04-05');
    series.changeRepeat('03-22', null);
    expect(series.listDays()).toEqual(['03-15', '03-22', '04-05']);
  });

  test('makes this occurrence a single assignment', async () => {
    const series = await launchSeries();
    series.changeRepeat('03-22', null);
    expect(series.listDays(({ seriesId }) => !seriesId)).toEqual(['03-22']);
  });
});

describe('extending', () => {
  test('adds twelve from the template when the last one is an exam', async () => {
    const series = await launchSeries();
    series.editOccurrence('04-05', { title: 'End of term test', type: 'exam', dueTime: '13:00' });
    series.extendFrom('04-05');
    expect(series.phone.tables.assignments.slice(4)).toMatchObject(
      Array(12).fill({ title: 'Spelling', type: 'homework', dueTime: null }),
    );
  });

  test('does not repeat the week of a last occurrence that was moved earlier', async () => {
    const series = await launchSeries(FRIDAYS);
    series.moveOccurrence('04-09', '04-08');
    series.extendFrom('04-08');
    expect(series.listDays().slice(4, 6)).toEqual(['04-08', '04-16']);
  });

  test('adds nothing before today', async () => {
    const series = await launchSeries({ ...FRIDAYS, lastDay: '03-19' });
    await series.phone.waitUntilIdle();
    series.phone.killApp();
    await series.phone.advanceTo('2027-04-20T16:00');
    await series.phone.launchApp();
    series.extendFrom('03-19');
    expect(series.listDays().slice(0, 3)).toEqual(['03-12', '03-19', '04-23']);
  });

  test('does not bring back a deleted last occurrence', async () => {
    const series = await launchSeries();
    series.deleteOccurrence('04-05');
    series.extendFrom('03-29');
    expect(series.listDays().slice(2, 4)).toEqual(['03-29', '04-12']);
  });

  test('keeps the day of a monthly series after a short month', async () => {
    const series = await launchSeries({ frequency: 'monthly', firstDay: '03-31', lastDay: '04-30' });
    series.extendFrom('04-30');
    expect(series.listDays()).toEqual(['03-31', '04-30', '05-31', '06-30']);
  });
});

describe('the announcement', () => {
  test('says what is added, moved and removed', async () => {
    const series = await launchSeries();
    const plan = series.planChange('03-15', { weekdays: [2, 4], endDate: '2027-03-26' });
    expect(describeRepeatPlan(plan, series.phone.state.formatter)).toEqual([
      'Adds 2, due Thu 18 Mar and Thu 25 Mar.',
      'Moves 2 within their weeks, starting with Mon 15 Mar to Tue 16 Mar.',
      'Removes 2, due Mon 29 Mar and Mon 5 Apr.',
    ]);
  });

  test('names a step date that only one occurrence has', async () => {
    const step = buildStep('Read', { date: '2027-03-14' });
    const series = await launchSeries({ steps: [step] });
    series.editOccurrence('03-29', { steps: [{ ...step, date: '2027-03-25' }] });
    const { removed } = series.planChange('03-15', null);
    expect(describeLostOverrides(removed, series.row, series.phone.state.formatter)).toEqual([
      'Mon 29 Mar: its own steps',
    ]);
  });

  test('names own notes and ticked steps, but not what every occurrence has', async () => {
    const series = await launchSeries({
      notes: 'Shared',
      steps: [buildStep('Read')],
    });
    series.editOccurrence('03-29', { notes: 'Unit 7' });
    const { id, steps } = series.getOccurrence('03-29');
    series.actions.toggleStep(id, steps[0].id);
    const { removed } = series.planChange('03-15', null);
    expect(describeLostOverrides(removed, series.row, series.phone.state.formatter)).toEqual([
      'Mon 29 Mar: your note “Unit 7” and ticked steps',
    ]);
  });
});
