import { buildAssignment, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

test('one line makes an item with the default reminders', async ({ app }) => {
  await app.launchWithTables();
  await app.quickAdd('Maths worksheet fri 5pm');
  await expect(app.getRow('Maths worksheet')).toContainText('Fri 12 Mar, 17:00');
  await app.expectPendingTimes(['2027-03-11 17:00', '2027-03-12 16:00']);
});

test('the field stays ready for the next item', async ({ app, page }) => {
  await app.launchWithTables();
  await app.quickAdd('Maths worksheet fri');
  await page.keyboard.type('Maths quiz mon\n');
  await expect(app.getByRole('heading', 'This week, 2')).toBeVisible();
});

test('in an empty app it asks for the subject, then the date', async ({ app }) => {
  await app.launchEmpty();
  await app.quickAdd('The Sun Also Rises');
  await app.tapButton('New subject');
  await app.fillField('Name', 'English');
  await app.tapButton('Add subject');
  await app.tapRadio('Tomorrow');
  await expect(app.getRow('The Sun Also Rises')).toContainText('English · Homework · Thu 11 Mar');
});

test('rejecting a chip gives its words back', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths puzzle friday');
  await app.tapButton('Remove Fri 12 Mar');
  await app.tapButton('Add this');
  await app.tapRadio('Next week');
  await expect(app.getRow('Maths puzzle friday')).toContainText('Wed 17 Mar');
});

test('next Wednesday is one tap away', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths essay wed');
  await app.tapButton('Or Wed 17 Mar');
  await app.tapButton('Add this');
  await expect(app.getRow('Maths essay')).toContainText('Wed 17 Mar');
});

test('an item with no reminder can get one this evening', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths essay today');
  await expect(app.getText('No reminder')).toBeVisible();
  await app.tapCheckbox('Remind me this evening');
  await app.tapButton('Add this');
  await app.expectPendingTimes(['2027-03-10 18:00']);
});

test('a line that is too long is refused and the text is kept', async ({ app }) => {
  const text = `Maths ${'x'.repeat(2000)} fri`;
  await app.launchWithTables();
  await app.quickAdd(text);
  await expect(app.getText('Use 2,000 characters or fewer.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Quick add')).toHaveValue(text);
});

test('Undo removes what was just added', async ({ app }) => {
  await app.launchWithTables();
  await app.quickAdd('Maths sheet fri');
  await app.tapButton('Undo');
  await expect(app.getRow('Maths sheet')).toBeHidden();
});

test('the other half of the day is one tap away', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths sheet fri at 8');
  await app.tapButton('Or 20:00');
  await app.tapButton('Add this');
  await expect(app.getRow('Maths sheet')).toContainText('20:00');
});

test('a doubtful date is the first answer', async ({ app }) => {
  await app.launchWithTables();
  await app.quickAdd('Maths midterm 24/3');
  await app.tapLocator(app.getByRole('radiogroup', 'When is it due?').getByRole('radio').first());
  await expect(app.getText('Added Maths midterm, due Wed 24 Mar')).toBeVisible();
});

test('Enter after midnight saves the day that the chip showed', async ({ app, page }) => {
  await app.launchWithTables({}, '2027-03-10T23:55:00+02:00');
  await app.fillField('Quick add', 'Maths sheet tomorrow');
  await app.advanceClock(6 * 60_000);
  await page.keyboard.press('Enter');
  await expect(app.getText('Added Maths sheet, due Thu 11 Mar')).toBeVisible();
});

test('the chips take at most two rows', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths quiz next fri at 8 !');
  const chips = app.getByRole('button', /^(Remove|Or) /);
  await expect(chips).toHaveCount(7);
  const tops = await chips.evaluateAll((elements) =>
    elements.map((chip) => chip.getBoundingClientRect().top),
  );
  expect(new Set(tops).size).toBe(2);
});

test('"Which subject?" shows ten subjects at once', async ({ app }) => {
  const names = 'Maths English Biology Chemistry Physics History Geography French Music Drama'.split(' ');
  await app.launchWithTables({ subjects: buildSubjects(...names) });
  await app.quickAdd('Poster fri');
  for (const name of names) await expect(app.getByRole('radio', name)).toBeInViewport({ ratio: 1 });
});

test.describe('with the Maths filter on', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchWithTables({ subjects: buildSubjects('Maths', 'Art'), assignments: [buildAssignment()] });
    await app.tapLocator(app.page.getByLabel('Maths', { exact: true }));
  });

  test('a line without a subject goes to Maths', async ({ app }) => {
    await app.quickAdd('Poster fri');
    await expect(app.getRow('Poster')).toContainText('Maths');
  });

  test('work added to another subject is shown', async ({ app }) => {
    await app.quickAdd('Art poster fri');
    await expect(app.getRow('Art poster')).toBeVisible();
  });
});

test('one pasted line with a trailing line break stays in the field', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths sheet fri\n');
  await expect(app.getByRole('textbox', 'Quick add')).toHaveValue('Maths sheet fri');
});

test('several pasted lines open as a list', async ({ app }) => {
  await app.launchWithTables();
  await app.fillField('Quick add', 'Maths sheet due 16 March\nMaths essay due 23 March');
  await expect(app.getByRole('button', 'Import 2 items')).toBeVisible();
});
