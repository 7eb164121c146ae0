import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { PlannerContext } from '@/hooks/usePlanner';
import { i18n } from '@/locales/i18n';

import { launchPhone } from '../support/FakePhone';
import { pressControl } from './renderApp';

const Content = jest.fn();

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  Content.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  const { planner } = await launchPhone();
  render(
    <PlannerContext value={planner}>
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary onError={(error) => planner.actions.logError('render', error)}>
          <Content />
        </ErrorBoundary>
      </I18nextProvider>
    </PlannerContext>,
  );
});

test('the error screen can try again', async () => {
  Content.mockImplementation(() => <Text>Recovered</Text>);
  await pressControl('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('the error screen shows the cause', async () => {
  await pressControl('Show details');
  expect(screen.getByText(/Injected render error/)).toBeOnTheScreen();
});
