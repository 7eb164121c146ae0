import { buildAssignment, buildCalendar, buildCanvasTerm } from '../support/builders';
import { readCalendarFixture } from '../support/imports';
import { expect, test } from './support/fixtures';

const CANVAS_TEXT = readCalendarFixture('canvas');

async function pickCalendar(app, text) {
  await app.openFromMore('Import a school calendar');
  await app.pickFile('Choose a calendar file', text);
}

test('a term of 80 deadlines goes into an empty app with one tap', async ({ app }) => {
  await app.launchEmpty();
  await app.tapButton('Import a school calendar');
  await app.pickFile('Choose a calendar file', buildCanvasTerm(80));
  await app.tapButton('Import 80 items');
  await expect(app.getByRole('heading', 'Later, 74')).toBeVisible();
});

test('each course goes to an existing subject or a renamed new one', async ({ app }) => {
  await app.launchWithTables();
  await pickCalendar(app, CANVAS_TEXT);
  await app.tapButton('Subject for MATH 120: New subject');
  await app.tapButton('Maths');
  await app.fillField('Short name for CHEM 101', 'Chemistry');
  await app.tapButton('Import 2 items');
  await expect(app.getRow('Problem set 4 (part b)')).toContainText('Maths');
  await expect(app.getRow('Lab report')).toContainText('Chemistry');
});

test('other events are folded away and unticked', async ({ app }) => {
  await app.launchEmpty();
  await pickCalendar(app, CANVAS_TEXT);
  await app.tapButton(/^1 past or other event/);
  await expect(app.getByRole('checkbox', /^Drop-in help/)).not.toBeChecked();
});

test('a newer export offers a moved date and no duplicate', async ({ app }) => {
  await app.launchEmpty();
  await pickCalendar(app, CANVAS_TEXT);
  await app.tapButton('Import 2 items');
  await pickCalendar(app, CANVAS_TEXT.replaceAll('20270318', '20270325'));
  await expect(app.getText('Moved from Thu 18 Mar, 16:00')).toBeVisible();
  await app.tapButton('Import 1 item');
  await expect(app.getRow('Lab report')).toHaveText([/Thu 25 Mar, 16:00/]);
});

test('a calendar of unknown shape starts unticked, with Select all', async ({ app }) => {
  await app.launchEmpty();
  await pickCalendar(
    app,
    buildCalendar('-//Google Inc//EN', [['UID:1', 'SUMMARY:Science fair', 'DTSTART;VALUE=DATE:20270320']]),
  );
  await expect(app.getByRole('checkbox', /^Science fair/)).not.toBeChecked();
  await app.tapButton('Select all');
  await app.tapButton('Import 1 item');
  await expect(app.getRow('Science fair')).toBeVisible();
});

test('any other file gets a message that names the cause', async ({ app, page }) => {
  await app.launchEmpty();
  await pickCalendar(app, '<html>Sign in</html>');
  await expect(page.getByRole('dialog')).toContainText('This is a web page, not a calendar.');
});

test('Back from "Nothing new" links typed work, so that a later move finds it', async ({ app }) => {
  const buildFile = (date) =>
    buildCalendar('Canvas', [['UID:event-assignment-1', 'SUMMARY:Algebra sheet [Maths]', `DTSTART:${date}`]]);
  await app.launchWithTables({ assignments: [buildAssignment()] });
  await app.openFile(buildFile('20270312'));
  await expect(app.getByRole('heading', 'Nothing new')).toBeVisible();
  await app.tapButton('Back');
  await app.openFile(buildFile('20270319'));
  await app.tapButton('Import 1 item');
  await expect(app.getRow('Algebra sheet')).toHaveText([/19 Mar/]);
});

test('a cancelled deadline can be deleted from the review', async ({ app }) => {
  await app.launchEmpty();
  await app.openFile(CANVAS_TEXT);
  await app.tapButton('Import 2 items');
  await app.openFile(CANVAS_TEXT.replace('SUMMARY:Lab report', 'STATUS:CANCELLED\r\n$&'));
  await app.tapCheckbox(/^Lab report.*Cancelled by your school/);
  await app.tapButton('Delete 1 item');
  await expect(app.getRow('Problem set 4 (part b)')).toBeVisible();
  await expect(app.getRow('Lab report')).toHaveCount(0);
});

test('Back asks before it drops the student’s choices', async ({ app }) => {
  await app.launchEmpty();
  await pickCalendar(app, CANVAS_TEXT);
  await app.tapCheckbox(/^Lab report/);
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await expect(app.getByRole('checkbox', /^Lab report/)).not.toBeChecked();
});

test('the review names an event that could not be read', async ({ app }) => {
  await app.launchEmpty();
  await pickCalendar(
    app,
    CANVAS_TEXT.replace('DTSTART:20270318T140000Z', 'DTSTART;TZID=Mars:20270318T140000'),
  );
  await expect(app.getText('Its time zone couldn’t be read: Mars').locator('..')).toContainText('Lab report');
});

test('a file that starts a new install opens the review', async ({ app, page }) => {
  await app.launch();
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate((text) => window.preview.launchWithFile(text), CANVAS_TEXT),
  ]);
  await app.tapButton('Import 2 items');
  await expect(app.getRow('Lab report')).toBeVisible();
});

test('a file opened over a form returns to that form', async ({ app }) => {
  await app.launchWithTables({ assignments: [buildAssignment()] });
  await app.tapLocator(app.getRow('Algebra sheet'));
  await app.fillField('Title', 'Half typed');
  await app.openFile(CANVAS_TEXT);
  await app.tapButton('Import 2 items');
  await expect(app.getByRole('textbox', 'Title')).toHaveValue('Half typed');
});

test('a review of 500 events mounts only the rows near the screen', async ({ app, page }) => {
  await app.launchEmpty();
  await app.openFile(buildCanvasTerm(500));
  await expect(app.getByRole('button', 'Import 500 items')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);
});

test('scrolling a long review reaches its last row', async ({ app, page }) => {
  await app.launchEmpty();
  await app.openFile(buildCanvasTerm(80));
  await page.getByRole('checkbox').first().hover();
  async function scrollAndCountLastRow() {
    await page.mouse.wheel(0, 1200);
    return app.getByRole('checkbox', /^Coursework 80 /).count();
  }
  await expect.poll(scrollAndCountLastRow, { intervals: [100], timeout: 0 }).toBe(1);
});
