import { buildAssignment, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWithTables({
    subjects: buildSubjects('Maths', 'Art', 'French'),
    assignments: [buildAssignment()],
  });
  await app.openFromMore('Subjects');
});

test('a duplicate name is refused', async ({ app }) => {
  await app.tapButton('Add subject');
  await app.fillField('Name', ' maths ');
  await app.tapButton('Save');
  await expect(app.getText('You already have a subject with this name.')).toBeVisible();
});

test('Undo reverts an edit', async ({ app }) => {
  await app.tapButton('Maths');
  await app.fillField('Name', 'Algebra');
  await app.tapButton('Save');
  await app.tapButton('Undo');
  await expect(app.getByRole('button', 'Maths')).toBeVisible();
});

test('a drag reorders the subjects', async ({ app, page }) => {
  const handle = page.getByTestId('drag-handle').first();
  // The list ignores touches until it has measured its rows and positioned each one absolutely.
  await expect(handle.locator('xpath=ancestor::*[contains(@style, "position: absolute")][1]')).toHaveText(
    /^Maths\W*$/,
  );
  await app.holdTouch(handle, async (moveFinger) => {
    await page.waitForTimeout(400);
    await moveFinger(0, 150);
  });
  await app.restart();
  await expect(app.getByRole('checkbox', /^(Maths|Art|French)$/)).toHaveText(['Art', 'French', 'Maths']);
});

test.describe('an archived subject', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Maths');
    await app.getByRole('switch', 'Archived').tap();
    await app.tapButton('Save');
    await app.restart();
  });

  test('keeps its chip while it has open work', async ({ app }) => {
    await expect(app.getByRole('checkbox', /^Maths/)).toBeVisible();
  });

  test('is not offered for new work', async ({ app }) => {
    await app.tapButton('Add assignment');
    await app.tapButton(/^Subject: /);
    await expect(app.getByRole('radiogroup', 'Subject').getByRole('radio')).toHaveText(['Art', 'French']);
  });
});

test.describe('deleting a subject', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Maths');
    await app.tapButton('Delete subject');
  });

  test('can move its items', async ({ app }) => {
    await app.tapRadio('French');
    await app.tapButton('Move its items');
    await app.restart();
    await expect(app.getRow('Algebra sheet')).toContainText('French');
  });

  test('can delete its items', async ({ app }) => {
    await app.tapButton('Delete its items too');
    await app.restart();
    await expect(app.getText('No assignments yet')).toBeVisible();
  });
});
