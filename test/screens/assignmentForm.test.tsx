import { act, fireEvent, screen } from '@testing-library/react-native';

import { TextInput } from '@/components/ui/TextInput';

import { buildAssignment, buildStep } from '../support/builders';
import { pressControl, renderApp } from './renderApp';

jest.mock('@/components/ui/TextInput', () => ({
  TextInput: jest.fn(jest.requireActual('@/components/ui/TextInput').TextInput),
}));

const steps = ['Outline', 'Draft', 'Proofread'].map((title) => buildStep(title));
const listRenderedLabels = () => TextInput.mock.calls.map(([{ label }]) => label);

beforeEach(async () => {
  await renderApp({ assignments: [buildAssignment({ steps })] });
  TextInput.mockClear();
  await pressControl(/^Algebra sheet/);
});

test('opening the form renders each step once', () => {
  expect(listRenderedLabels().filter((label) => label.startsWith('Step'))).toEqual([
    'Step 1',
    'Step 2',
    'Step 3',
  ]);
});

test('a keystroke in one step renders no other input', async () => {
  TextInput.mockClear();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Step 2'), 'Drafts'));
  expect(new Set(listRenderedLabels())).toEqual(new Set(['Step 2']));
});

test('work that a new term closed shows no finishing time', async () => {
  await renderApp({ assignments: [buildAssignment({ status: 'completed', completedAt: null })] });
  await pressControl('Completed, 1');
  await pressControl(/^Algebra sheet, /);
  expect(screen.getByText('Marked done')).toBeOnTheScreen();
});
