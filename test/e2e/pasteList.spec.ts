import { buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

const SYLLABUS = Array.from(
  { length: 12 },
  (_, index) => `Sheet ${index + 1} - due ${index + 11} March`,
).join('\n');
const SHORT_LIST = 'Essay - due 16 March\nPoster - due 23 March';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
test.beforeEach(({ app }) => app.launchWithTables({ subjects: buildSubjects('Maths', 'History') }));

/** Takes three taps. */
async function pasteList(app, text) {
  await app.page.evaluate((copiedText) => navigator.clipboard.writeText(copiedText), text);
  await app.openFromMore('Paste a list');
  await app.tapButton('Paste');
}

test('a syllabus of twelve goes into a subject in five taps', async ({ app }) => {
  await pasteList(app, SYLLABUS);
  await app.tapRadio('History');
  await app.tapButton('Import 12 items');
  await expect(app.getRow('Sheet 1')).toContainText('History');
});

test('a title, date and subject can be corrected before the import', async ({ app, page }) => {
  await pasteList(app, SHORT_LIST);
  await app.tapButton('Edit Essay');
  await app.fillField('Title', 'Castles essay');
  await app.pickDateOrTime('Due date', '2027-03-18');
  await app.tapLocator(page.getByRole('dialog').getByRole('radio', { name: 'History' }));
  await app.tapButton('Save');
  await app.tapButton('Import 2 items');
  await expect(app.getRow('Castles essay')).toHaveText([/History.*18 Mar/]);
});

test.describe('a new subject in a correction', () => {
  test.beforeEach(async ({ app, page }) => {
    await pasteList(app, SHORT_LIST);
    await app.tapButton('Edit Essay');
    await app.tapLocator(page.getByRole('dialog').getByRole('radio', { name: 'New subject' }));
    await app.fillField('Name', 'Drama');
    await app.tapButton('Save');
  });

  test('can be chosen for another item', async ({ app }) => {
    await app.tapButton('Edit Poster');
    await app.tapRadio('Drama');
    await app.tapButton('Save');
    await app.tapButton('Import 2 items');
    await expect(app.getRow('Poster')).toContainText('Drama');
  });

  test('is removed by Undo', async ({ app }) => {
    await app.tapButton('Import 2 items');
    await app.tapButton('Undo');
    await pasteList(app, SHORT_LIST);
    await expect(app.getByRole('radio', 'History')).toBeVisible();
    await expect(app.getByRole('radio', 'Drama')).toHaveCount(0);
  });
});

test('the same list again says "Nothing new"', async ({ app }) => {
  await pasteList(app, SHORT_LIST);
  await app.tapButton('Import 2 items');
  await pasteList(app, SHORT_LIST);
  await expect(app.getByRole('heading', 'Nothing new')).toBeVisible();
});

test('one Undo takes the whole list back', async ({ app }) => {
  await pasteList(app, SHORT_LIST);
  await app.tapButton('Import 2 items');
  await app.tapButton('Undo');
  await expect(app.getText('No assignments yet')).toBeVisible();
});

test('the review shows a line that could not be read', async ({ app }) => {
  await pasteList(app, `${SHORT_LIST}\nTalk - date to be announced`);
  await expect(app.getText('Talk - date to be announced')).toBeVisible();
});

test('a list without dates gets a message and stays in the field', async ({ app, page }) => {
  await pasteList(app, 'Essay\nPoster');
  await expect(page.getByRole('alert')).toContainText(/dates?/);
  await expect(app.getByRole('textbox', 'Your list')).toHaveValue('Essay\nPoster');
});
