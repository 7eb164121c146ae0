import { buildAssignment, buildBackup } from '../support/builders';
import { FakePhone, launchPhone } from '../support/FakePhone';

const TABLES = { assignments: [buildAssignment()] };

/** Copies what Android's direct transfer does to a phone that has not been asked for permission. */
async function transferToNewPhone(oldPhone) {
  const newPhone = new FakePhone({ platform: 'android' });
  newPhone.scheduler.state.setState({ permission: 'undetermined' });
  newPhone.storage.values = new Map(oldPhone.storage.values);
  newPhone.lastGoodCopy = oldPhone.lastGoodCopy;
  await newPhone.launchApp();
  return newPhone;
}

let oldPhone;

beforeEach(async () => {
  oldPhone = await launchPhone(TABLES, { platform: 'android' });
});

test('a transferred store requests permission and schedules its reminders', async () => {
  const newPhone = await transferToNewPhone(oldPhone);
  expect(newPhone.pending).toMatchObject([{ assignmentId: 'algebra' }]);
});

test('a store that was erased and refilled before the transfer requests permission too', async () => {
  await oldPhone.actions.eraseAllData();
  await oldPhone.importBackup(buildBackup(TABLES));
  const newPhone = await transferToNewPhone(oldPhone);
  expect(newPhone.pending).toMatchObject([{ assignmentId: 'algebra' }]);
});

test('a restart on the same phone keeps the device state', async () => {
  await oldPhone.actions.exportBackup('directory');
  const expectedDevice = oldPhone.state.device;
  await oldPhone.restartApp();
  expect(oldPhone.state.device).toEqual(expectedDevice);
});
