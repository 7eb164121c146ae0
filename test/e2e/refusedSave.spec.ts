import { buildBackup, buildMark, buildSubjects } from '../support/builders';
import { expect, test } from './support/fixtures';

const FORM_OPENERS = {
  assignment: (app) => app.tapButton('Add assignment'),
  async mark(app) {
    await app.openTab('Marks');
    await app.tapButton('Add mark');
    await app.fillField('Score', '7');
  },
};

for (const [formName, openForm] of Object.entries(FORM_OPENERS)) {
  test.describe(`the ${formName} form, saved after its subject was deleted`, () => {
    test.beforeEach(async ({ app, page }) => {
      await app.launchWithTables({ marks: [buildMark()] });
      await openForm(app);
      await app.fillField('Title', 'Sketch');
      await page.evaluate(
        (text) => window.preview.load(text),
        buildBackup({ subjects: buildSubjects('Art') }),
      );
      await app.dismissToasts();
      await app.tapButton('Save');
      await app.getText(/nothing has changed\. Choose a subject\.$/).waitFor();
    });

    test('stays open with the typed text', ({ app }) =>
      expect(app.getByRole('textbox', 'Title')).toHaveValue('Sketch'));

    test('saves once another subject is chosen', async ({ app }) => {
      if (formName === 'assignment') await app.tapButton(/^Subject: /);
      await app.tapRadio('Art');
      await app.tapButton('Save');
      await expect(app.getByRole('textbox', 'Title')).toBeHidden();
    });
  });
}
