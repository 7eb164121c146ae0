import { MINUTE_MS } from '@/domain/dates';

import { buildAssignment, buildMark } from '../support/builders';
import { expect, test } from './support/fixtures';

const ONE_ITEM = { assignments: [buildAssignment()] };

async function addAlgebraSheet(app, { deselectedOffset } = {}) {
  await app.tapButton('Add assignment');
  await app.fillField('Title', 'Algebra sheet');
  await app.tapRadio('Tomorrow');
  if (deselectedOffset) {
    await app.tapButton(/^Reminders: /);
    await app.tapCheckbox(deselectedOffset);
    await app.tapButton('Use these reminders');
  }
  await app.tapButton('Save');
}

async function openCalculator(app) {
  await app.launchEmpty();
  await app.openTab('Marks');
  await app.tapButton('Finals Calculator');
}

test('a new student adds work, is reminded, ticks it off and finds it after a restart', async ({ app }) => {
  await app.launch();
  await app.tapButton('Add your first subject');
  await app.fillField('Name', 'Maths');
  await app.tapButton('Save');
  await addAlgebraSheet(app);

  await app.advanceClock(7 * 60 * MINUTE_MS);
  await app.tapButton('1 for tomorrow Algebra sheet');
  await app.advanceClock(14 * 60 * MINUTE_MS);
  await app.tapButton('Due soon: Algebra sheet Maths · today');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Algebra sheet');
  await app.tapButton('Back');
  await app.tapCheckbox('Done: Algebra sheet');

  await app.restart();
  await app.tapButton('Completed, 1');
  await expect(app.getRow('Algebra sheet')).toContainText('Maths');
});

test('1. a fresh install is empty', async ({ app }) => {
  await app.launchEmpty();
  await expect(app.getText('No assignments yet')).toBeVisible();
  await app.openTab('Marks');
  await expect(app.getText('No marks yet')).toBeVisible();
  await app.openFromMore('Subjects');
  await expect(app.getText('No subjects yet')).toBeVisible();
});

for (const [time, expectedTimes] of [
  ['07:00', ['2027-03-10 08:00']],
  ['10:00', []],
]) {
  test(`2. at ${time}, an item due tomorrow gets ${expectedTimes.length} reminder a day before`, async ({
    app,
  }) => {
    await app.launchWithTables({}, `2027-03-10T${time}:00+02:00`);
    await addAlgebraSheet(app, { deselectedOffset: '1 hour' });
    await expect(app.getByRole('heading', 'This week, 1')).toBeVisible();
    await app.expectPendingTimes(expectedTimes);
  });
}

test('3. a swipe right completes an item and cancels its reminders', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.expectPendingTimes(['2027-03-11 08:00']);
  await app.drag(app.getRow('Algebra sheet'), 150);
  await expect(app.getByRole('button', 'Completed, 1')).toBeVisible();
  await app.expectPendingTimes([]);
});

test('4. a swipe left and Undo restore the item and its reminder', async ({ app }) => {
  await app.launchWithTables(ONE_ITEM);
  await app.drag(app.getRow('Algebra sheet'), -150);
  await app.expectPendingTimes([]);
  await app.tapButton('Undo');
  await expect(app.getRow('Algebra sheet')).toBeVisible();
  await app.expectPendingTimes(['2027-03-11 08:00']);
});

test('5. the calendar has dots on both days and lists only the tapped one', async ({ app }) => {
  const assignments = [
    buildAssignment({ id: 'early', title: 'Fractions', dueDate: '2027-03-03' }),
    buildAssignment({ dueDate: '2027-03-10' }),
  ];
  await app.launchWithTables({ assignments }, '2027-03-03T10:00:00+02:00');
  await app.openTab('Calendar');
  await app.tapRadio('Wednesday 10 March, Maths');
  await expect(app.getByRole('radio', /, Maths$/)).toHaveText(['3', '10']);
  await expect(app.getRow('Algebra sheet')).toBeVisible();
  await expect(app.getRow('Fractions')).toBeHidden();
});

test('6. the weighted average is 65.0%', async ({ app, page }) => {
  await app.launchWithTables({
    marks: [buildMark(), buildMark({ id: 'test', score: 30, maxScore: 50, weight: 3 })],
  });
  await app.openTab('Marks');
  await app.tapButton(/^Maths/);
  await expect(page.getByText('65.0%Weighted average')).toBeVisible();
});

test('7. the required score is 82.5%', async ({ app }) => {
  await openCalculator(app);
  await app.calculateFinals({ average: '70', target: '75', finalWeight: '40' });
  await expect(app.getText('82.5%')).toBeVisible();
});

test('8. an impossible target names the maximum', async ({ app }) => {
  await openCalculator(app);
  await app.calculateFinals({ average: '50', target: '90', finalWeight: '30' });
  await expect(app.getText('Not reachable: max possible is 65.0%')).toBeVisible();
});

test('9. a focus session ends in the background', async ({ app }) => {
  await app.launchEmpty();
  await app.openTab('Focus');
  await app.tapRadio('Custom');
  await app.fillField('Focus minutes', '1');
  await app.tapButton('Done');
  await app.tapButton('Start');

  await app.setForeground(false);
  await app.advanceClock(2 * MINUTE_MS);
  await expect(app.getNotification()).toContainText('Focus session finished');
  await app.setForeground(true);
  await expect(app.getText('1 session today')).toBeVisible();
});

test('10. the first assignment unlocks First Step with an animation', async ({ app, page }) => {
  await app.launchWithTables();
  await addAlgebraSheet(app);
  await expect(page.getByRole('status').filter({ hasText: 'First Step' }).locator('canvas')).toBeVisible();
});

test('11. with permission denied, the item saves and the banner appears', async ({ app }) => {
  await app.launchWithTables();
  await app.setPermission('denied');
  await expect(app.getText('Open settings')).toBeHidden();
  await addAlgebraSheet(app);
  await expect(app.getRow('Algebra sheet')).toBeVisible();
  await expect(app.getText('Open settings')).toBeVisible();
});

test('12. the dark theme persists on every screen after a restart', async ({ app, page }) => {
  const expectDarkScreen = async () => {
    // A switch's thumb is white in both themes.
    const backgrounds = await page
      .locator('div:visible')
      .evaluateAll((views) =>
        views.filter((view) => view.offsetWidth > 24).map((view) => getComputedStyle(view).backgroundColor),
      );
    expect(backgrounds).toContain('rgb(24, 23, 39)');
    expect(backgrounds.filter((color) => /^rgb\(2[2-5]\d, 2[2-5]\d, 2[2-5]\d\)/.test(color))).toEqual([]);
  };
  await app.launchWithTables(ONE_ITEM);
  await app.openFromMore('Settings');
  await app.tapRadio('Dark');
  await app.restart();

  for (const tabName of ['Assignments', 'Calendar', 'Marks', 'Focus', 'More']) {
    await app.openTab(tabName);
    await expectDarkScreen();
  }
  for (const screenName of [
    'Subjects',
    'Import a school calendar',
    'Achievements',
    'Study Tips',
    'Settings',
    'Privacy',
  ]) {
    await app.tapButton(screenName);
    await expectDarkScreen();
    await app.tapButton('Back');
  }
});
