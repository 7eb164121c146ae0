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

test('a title that is too long is refused and the text is kept', async ({ app }) => {
  const text = `Maths ${'x'.repeat(100)} fri`;
  await app.launchWithTables();
  await app.quickAdd(text);
  await expect(app.getText('Use 100 characters or fewer.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Quick add')).toHaveValue(text);
});
