import { buildAssignments } from '../support/builders';
import { expect, test } from './support/fixtures';

const DAYS = [
  { dueDate: '2027-03-08', status: 'completed', completedAt: '2027-03-08T10:00:00Z' },
  { dueDate: '2027-03-09' },
  { dueDate: '2027-03-10' },
  { dueDate: '2027-03-11', type: 'exam' },
];

test.beforeEach(async ({ app }) => {
  await app.launchWithTables({ assignments: buildAssignments(DAYS.length, (index) => DAYS[index]) });
  await app.openTab('Calendar');
});

test('the arrows and Today move between months', async ({ app }) => {
  await app.tapButton('Next month');
  await expect(app.getByRole('heading', 'April 2027')).toBeVisible();
  await app.tapButton('Today');
  await expect(app.getByRole('heading', 'March 2027')).toBeVisible();
});

test('finished, late, open and exam days are told apart', async ({ app }) => {
  const days = app.getByRole('radio', /, Maths/);
  await expect(days).toHaveCount(4);
  expect(await days.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel))).toEqual([
    'Monday 8 March, Maths, Finished',
    'Tuesday 9 March, Maths, Late',
    'Wednesday 10 March, Maths',
    'Thursday 11 March, Maths, Exam',
  ]);
});

test('a tick finishes the day and keeps its row', async ({ app }) => {
  await app.tapCheckbox('Done: Item 2');
  await expect(app.getByRole('radio', 'Wednesday 10 March, Maths, Finished')).toBeVisible();
  await expect(app.getByRole('checkbox', 'Done: Item 2')).toBeChecked();
});

test('at 360 × 640, + cannot cover Today', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const today = await app.getByRole('button', 'Today').boundingBox();
  const addButton = await app.getByRole('button', 'Add assignment').boundingBox();
  expect(today.x + today.width).toBeLessThan(addButton.x);
});

test('adding from a day fills in that date', async ({ app }) => {
  await app.tapRadio('Tuesday 23 March');
  await app.tapButton('Add assignment');
  await app.fillField('Title', 'Poster');
  await app.tapButton('Save');
  await expect(app.getRow('Poster')).toContainText('Tue 23 Mar');
});

for (const [locale, expectedWeekdays] of [
  ['en-GB', /^MonTueWed/],
  ['en-US', /^SunMonTue/],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the week starts on the locale’s first weekday', async ({ app }) => {
      await expect(app.getByRole('radiogroup', 'March 2027')).toHaveText(expectedWeekdays);
    });
  });
}
