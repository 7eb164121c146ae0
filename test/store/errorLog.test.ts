import { buildAssignment } from '../support/builders';
import { launchPhone } from '../support/FakePhone';

test('an uncaught error is logged without the student’s text', async () => {
  const phone = await launchPhone({ assignments: [buildAssignment()] });
  phone.appProcess.reportUncaughtError(new RangeError('No layout: row=Algebra sheet'));
  expect(phone.errorLog.listEntries()).toEqual([
    expect.stringContaining('uncaught\nRangeError: No layout: row=<text>'),
  ]);
});
