import { expect, test } from './support/fixtures';

const COMMON_NAMES = 'Maths English Biology Chemistry Physics History French Art Music PE'.split(' ');

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tapButton('Add your first subject');
});

async function expectSubjects(app, names) {
  await app.openFromMore('Subjects');
  await expect(app.getByRole('button', new RegExp(`^(${names.join('|')})$`))).toHaveText(names);
}

test('ten common subjects take twelve taps, and end on the list', async ({ app }) => {
  for (const name of COMMON_NAMES) await app.tapCheckbox(name);
  await app.tapButton('Save');
  await expect(app.getText('No assignments yet')).toBeVisible();
  await expectSubjects(app, COMMON_NAMES);
});

test('"Save and add another" keeps the cursor in an empty name field', async ({ app, page }) => {
  await app.tapLocator(app.getByRole('textbox', 'Name'));
  for (const name of ['Latin', 'Greek', 'Law']) {
    await page.keyboard.type(name);
    await app.tapButton('Save and add another');
    await expect(app.getByRole('textbox', 'Name')).toBeEmpty();
    await expect(app.getByRole('textbox', 'Name')).toBeFocused();
  }
  await app.tapButton('Save');
  await expectSubjects(app, ['Latin', 'Greek', 'Law']);
});

test('a name that is both ticked and typed gives one subject', async ({ app }) => {
  await app.tapCheckbox('Maths');
  await app.fillField('Name', 'Maths');
  await app.tapButton('Save');
  await expectSubjects(app, ['Maths']);
});

test('saving with nothing ticked or typed asks for a name', async ({ app }) => {
  await app.tapButton('Save');
  await expect(app.getText('Enter a name.')).toBeVisible();
});

test('leaving with ticked subjects asks first', async ({ app }) => {
  await app.tapCheckbox('Maths');
  await app.tapButton('Back');
  await expect(app.getText('Discard your changes?')).toBeVisible();
});
