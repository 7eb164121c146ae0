import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';

import { launchPhone } from '../support/FakePhone';

/** Stores `tables` on a fake phone, then starts the whole app on it. */
export async function renderApp(tables = {}, preparePhone = () => undefined) {
  const phone = await launchPhone(tables);
  phone.killApp();
  await preparePhone(phone);
  await phone.launchApp();
  render(<App planner={phone.planner} />);
  await act(() => phone.waitUntilIdle());
  await screen.findAllByRole('heading');
  return phone;
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}
