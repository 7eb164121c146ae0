import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { scheduleNotificationAsync } from 'expo-notifications';

import '../../index';
import { getLocalDate } from '../support/builders';
import { pressControl } from './renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => require('../support/expoNotificationsMock'));
jest.mock('expo-file-system', () => require('../support/expoFileSystemMock'));

const typeText = async (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('an assignment saved in the phone app reaches expo-notifications', async () => {
  jest.setSystemTime(getLocalDate());
  const [[RootComponent]] = registerRootComponent.mock.calls;
  render(<RootComponent />);

  await pressControl('Add your first subject');
  await typeText('Name', 'Maths');
  await pressControl('Save');
  await pressControl('Add assignment');
  await typeText('Title', 'Algebra sheet');
  await pressControl('Save');

  const listAssignmentRequests = () =>
    scheduleNotificationAsync.mock.calls.flat().filter(({ content }) => content.data.assignmentId);
  await waitFor(() =>
    expect(listAssignmentRequests()).toMatchObject([
      {
        content: { title: 'Due soon: Algebra sheet', body: 'Maths · today' },
        trigger: { date: getLocalDate('2027-03-11T07:00') },
      },
    ]),
  );
});
