import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWithTables();
  await app.openTab('Calendar');
});

test('the arrows and Today move between months', async ({ app }) => {
  await app.tapButton('Next month');
  await expect(app.getByRole('heading', 'April 2027')).toBeVisible();
  await app.tapButton('Today');
  await expect(app.getByRole('heading', 'March 2027')).toBeVisible();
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
