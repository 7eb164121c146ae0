import { launchWithAssignment } from '../support/FakePhone';

test('an uncaught error is logged without the student’s text', async () => {
  const phone = await launchWithAssignment();
  phone.appProcess.reportUncaughtError(new RangeError('No layout: row=Algebra sheet'));
  expect(phone.errorLog.listEntries()).toEqual([
    expect.stringContaining('uncaught\nRangeError: No layout: row=<text>'),
  ]);
});
