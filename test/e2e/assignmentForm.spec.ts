import { buildAssignment } from '../support/builders';
import { expect, test } from './support/fixtures';

async function startAssignment(app, title) {
  await app.launchWithTables();
  await app.tapButton('Add assignment');
  await app.fillField('Title', title);
}

async function addWeeklySeries(app) {
  await startAssignment(app, 'Spelling');
  await app.tapButton('Repeat: Never');
  await app.tapButton('Every week');
  await app.pickDateOrTime('Until', '2027-04-03');
  await expect(app.getText('The last one is due Thu 1 Apr.')).toBeVisible();
  await app.tapButton('Save');
  await app.dismissToasts();
}

test('errors show at their fields', async ({ app }) => {
  await app.launchEmpty();
  await app.tapButton('Add assignment');
  await app.fillField('Notes', 'x'.repeat(2001));
  await app.tapButton('Save');
  for (const message of ['Enter a title.', 'Choose a subject.', 'Use 2,000 characters or fewer.'])
    await expect(app.getText(message)).toBeVisible();
});

test('every field is saved', async ({ app }) => {
  await startAssignment(app, '<b>Mock</b> & more');
  await app.pickDateOrTime('Due date', '2027-03-19');
  await app.pickDateOrTime('Due time', '13:30');
  await app.tapRadio('Exam');
  await app.tapRadio('High');
  await app.fillField('Notes', 'Bring a ruler');
  await app.tapButton('Save');
  await app.restart();
  await app.tapButton(/^<b>Mock<.b> & more, Maths · Exam · Fri 19 Mar, 13:30 · High priority/);
  await expect(app.getByRole('textbox', 'Notes')).toHaveValue('Bring a ruler');
});

test('a subject can be created without losing the form', async ({ app }) => {
  await startAssignment(app, 'Sketch');
  await app.tapButton('New subject');
  await app.fillField('Name', 'Art');
  await app.tapButton('Add subject');
  await app.tapButton('Save');
  await expect(app.getRow('Sketch')).toContainText('Art');
});

test('the form shows when each reminder fires, and says when none will', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await expect(app.getText(/^Thu 11 Mar, 0?7:00$/)).toBeVisible();
  await app.tapRadio('Today');
  await expect(app.getText(/^No reminder will be sent/)).toBeVisible();
});

test('two quick taps on Save make one item', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.getByRole('button', 'Save').evaluate((button) => [button.click(), button.click()]);
  await expect(app.getByRole('heading', 'This week, 1')).toBeVisible();
});

test('Keep editing keeps the typed text', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Essay');
});

test('Discard leaves without saving', async ({ app }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await expect(app.getText('No assignments yet')).toBeVisible();
});

test('Delete asks first', async ({ app }) => {
  await app.launchWithTables({ assignments: [buildAssignment()] });
  await app.getRow('Algebra sheet').tap();
  await app.tapButton('Delete assignment');
  await app.tapButton('Delete');
  await expect(app.getText('No assignments yet')).toBeVisible();
});

test('steps show their progress on the row', async ({ app, page }) => {
  await startAssignment(app, 'Essay');
  await app.tapButton('Add a step');
  for (const [index, title] of ['Outline', 'Draft', 'Proofread'].entries()) {
    await app.fillField(`Step ${index + 1}`, title);
    await page.keyboard.press('Enter');
  }
  await app.tapCheckbox('Done: Outline');
  await app.tapButton('Save');
  await expect(app.getRow('Essay')).toContainText('1/3');
});

test.describe('a series', () => {
  for (const [scope, expectedCount] of [
    ['This one', 1],
    ['This and following', 3],
  ]) {
    test(`"${scope}" renames ${expectedCount}`, async ({ app }) => {
      await addWeeklySeries(app);
      await app.tapButton(/^Spelling, .*18 Mar/);
      await app.fillField('Title', 'Vocabulary');
      await app.tapButton('Save');
      await app.tapButton(scope);
      await app.tapButton(/^2 more like this/);
      await expect(app.getRow('Vocabulary')).toHaveCount(expectedCount);
    });

    test(`"${scope}" deletes ${expectedCount}`, async ({ app }) => {
      await addWeeklySeries(app);
      await app.tapButton(/^Spelling, .*18 Mar/);
      await app.tapButton('Delete assignment');
      await app.tapButton(scope);
      await expect(app.getText(`${expectedCount} deleted`)).toBeVisible();
    });
  }

  test('its last occurrence says so and can be extended', async ({ app }) => {
    await addWeeklySeries(app);
    await app.tapButton(/^2 more like this/);
    await app.tapButton(/1 Apr · Last one/);
    await app.tapButton('Extend by 12 weeks');
    await app.tapButton('Save');
    await expect(app.getByRole('heading', 'Later, 15')).toBeVisible();
  });
});
