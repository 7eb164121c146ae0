import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the panel loads a sample term and moves the clock to the next reminder', async ({ app }) => {
  await app.launch();
  await app.tapButton('Replace with a sample term');
  await app.tapButton('To next reminder');
  await expect(app.getNotification()).toContainText('Due soon: Algebra sheet');
});
