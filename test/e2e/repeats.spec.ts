import { expect, test } from './support/fixtures';

/** A new form, due Thursday 11 March, with the repeat sheet open on "every week until 2 April". */
async function startWeeklyRepeat(app) {
  await app.launchWithTables();
  await app.tapButton('Add assignment');
  await app.fillField('Title', 'Spelling');
  await app.tapButton('Repeat: Never');
  await app.tapRadio('Every week');
  await app.pickDateOrTime('Until', '2027-04-02');
}

async function addWeeklySeries(app) {
  await startWeeklyRepeat(app);
  await app.tapButton('Set repeat');
  await app.tapButton('Save');
  await app.dismissToasts();
}

const openOccurrence = (app, day) => app.tapButton(new RegExp(`^Spelling, .*${day}`));

async function writeOwnNote(app, day) {
  await openOccurrence(app, day);
  await app.fillField('Notes', 'List 7');
  await app.tapButton('Save');
  await app.tapButton('This one');
  await app.dismissToasts();
}

test('the form describes the repeat in a sentence', async ({ app }) => {
  await startWeeklyRepeat(app);
  await app.tapCheckbox('Tuesday');
  await app.tapButton('Set repeat');
  await expect(app.getText('Every Tuesday and Thursday until 2 April')).toBeVisible();
});

test('ticking only Monday moves the first date to Monday', async ({ app }) => {
  await startWeeklyRepeat(app);
  await app.tapCheckbox('Monday');
  await app.tapCheckbox('Thursday');
  await app.tapButton('Set repeat');
  await expect(app.getByRole('button', 'Due date: Mon 15 Mar')).toBeVisible();
});

test('the end stays when the first date changes', async ({ app }) => {
  await startWeeklyRepeat(app);
  await app.tapButton('Set repeat');
  await app.pickDateOrTime('Due date', '2027-03-16');
  await expect(app.getText('Every Tuesday until 2 April')).toBeVisible();
});

for (const [scope, expectedCount] of [
  ['This one', 1],
  ['This and following', 3],
]) {
  test(`"${scope}" renames ${expectedCount}`, async ({ app }) => {
    await addWeeklySeries(app);
    await openOccurrence(app, '18 Mar');
    await app.fillField('Title', 'Vocabulary');
    await app.tapButton('Save');
    await app.tapButton(scope);
    await app.tapButton(/^2 more like this/);
    await expect(app.getRow('Vocabulary')).toHaveCount(expectedCount);
  });

  test(`"${scope}" deletes ${expectedCount}`, async ({ app }) => {
    await addWeeklySeries(app);
    await app.tapButton(/^2 more like this/);
    await openOccurrence(app, '18 Mar');
    await app.tapButton('Delete assignment');
    await app.tapButton(scope);
    await expect(app.getRow('Spelling')).toHaveCount(4 - expectedCount);
  });
}

test('only the final date counts, and the scope is asked', async ({ app }) => {
  await startWeeklyRepeat(app);
  for (const weekday of ['Monday', 'Wednesday', 'Thursday']) await app.tapCheckbox(weekday);
  await app.tapButton('Set repeat');
  await app.tapButton('Save');
  await app.dismissToasts();
  await openOccurrence(app, '15 Mar');
  await app.tapRadio('Today');
  await app.tapRadio('Tomorrow');
  await app.tapButton('Save');
  await app.tapButton('This one');
  await openOccurrence(app, 'Thu 11 Mar');
  await expect(app.getText('Every Monday and Wednesday until 2 April')).toBeVisible();
});

test('a new weekday is announced, saved by the sheet and shown in the open form', async ({ app }) => {
  await addWeeklySeries(app);
  await openOccurrence(app, '18 Mar');
  await app.tapButton(/^Repeat: /);
  await app.tapCheckbox('Tuesday');
  await app.tapCheckbox('Thursday');
  await expect(app.getText(/^Moves 3 .*Thu 18 Mar to Tue 16 Mar/)).toBeVisible();
  await app.tapButton('Save repeat');
  await expect(app.getByRole('button', 'Due date: Tue 16 Mar')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getByRole('button', /^Spelling, .*Tue 16 Mar/)).toBeVisible();
});

test('the announcement is in view on a small screen', async ({ app, page }) => {
  await addWeeklySeries(app);
  await openOccurrence(app, '18 Mar');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.tapButton(/^Repeat: /);
  await app.tapCheckbox('Tuesday');
  await expect(app.getText(/^Adds 2/)).toBeInViewport({ ratio: 1 });
});

test('Start focus asks the scope of unsaved edits, then opens the timer', async ({ app }) => {
  await addWeeklySeries(app);
  await openOccurrence(app, '18 Mar');
  await app.fillField('Notes', 'List 7');
  await app.tapButton('Start focus');
  await app.tapButton('This one');
  await expect(app.getByRole('button', 'Start')).toBeVisible();
});

test('removing the weekday of the open occurrence closes its form', async ({ app }) => {
  await startWeeklyRepeat(app);
  await app.tapCheckbox('Monday');
  await app.tapButton('Set repeat');
  await app.tapButton('Save');
  await app.dismissToasts();
  await openOccurrence(app, '15 Mar');
  await app.tapButton(/^Repeat: /);
  await app.tapCheckbox('Monday');
  await app.tapButton('Save and remove 3');
  await expect(app.getByRole('button', /^Spelling, .*Thu 11 Mar/)).toBeVisible();
});

test('the sheet names an own note that stopping would remove', async ({ app }) => {
  await addWeeklySeries(app);
  await writeOwnNote(app, '18 Mar');
  await openOccurrence(app, '11 Mar');
  await app.tapButton(/^Repeat: /);
  await app.tapRadio('Never');
  await expect(app.getText('Thu 18 Mar: your note “List 7”')).toBeVisible();
});

test('removing an own note is confirmed, and Undo brings it back', async ({ app }) => {
  await addWeeklySeries(app);
  await writeOwnNote(app, '18 Mar');
  await openOccurrence(app, '11 Mar');
  await app.tapButton(/^Repeat: /);
  await app.tapRadio('Never');
  await app.tapButton('Save and remove 3');
  await app.tapButton('Remove');
  await expect(app.getByRole('button', 'Repeat: Never')).toBeVisible();
  await app.tapButton('Undo');
  await app.tapButton('Back');
  await openOccurrence(app, '18 Mar');
  await expect(app.getByRole('textbox', 'Notes')).toHaveValue('List 7');
});

test('Delete names an own note of a following occurrence', async ({ app }) => {
  await addWeeklySeries(app);
  await writeOwnNote(app, '18 Mar');
  await openOccurrence(app, '11 Mar');
  await app.tapButton('Delete assignment');
  await expect(app.getText('Thu 18 Mar: your note “List 7”')).toBeVisible();
});

test('the last occurrence says so and can be extended', async ({ app }) => {
  await addWeeklySeries(app);
  await app.tapButton(/^2 more like this/);
  await app.tapButton(/1 Apr.*Last one/);
  await app.tapButton('Extend by 12 weeks');
  await app.tapButton('Back');
  await expect(app.getByRole('heading', 'Later, 15')).toBeVisible();
});
