import { launchPhone } from '../support/FakePhone';

async function changeTimeZone(phone) {
  await phone.setForeground(false);
  phone.hasTimeZoneChanged = true;
  await phone.setForeground(true);
}

test('the app reloads once on return from another zone', async () => {
  const phone = await launchPhone();
  await changeTimeZone(phone);
  expect(phone.reloadCount).toBe(1);
});

test('the reload waits for an open form to close', async () => {
  const phone = await launchPhone();
  const closeForm = phone.actions.registerOpenForm();
  await changeTimeZone(phone);
  expect(phone.reloadCount).toBe(0);

  closeForm();
  await phone.waitUntilIdle();
  expect(phone.reloadCount).toBe(1);
});

test('the app does not reload over an unsaved change', async () => {
  const phone = await launchPhone();
  phone.storage.failOperations('write');
  phone.actions.updateSettings({ theme: 'dark' });
  await changeTimeZone(phone);
  expect(phone.reloadCount).toBe(0);
});
