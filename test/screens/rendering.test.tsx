import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/domain/dates';

import { buildAssignment, buildAssignments, buildSubjects } from '../support/builders';
import { openTab, pressControl, renderApp } from './renderApp';

// Every row and screen contains text, so counting renders of Text shows what rendered.
jest.mock('@/components/ui/Text', () => ({ Text: jest.fn(jest.requireActual('@/components/ui/Text').Text) }));

const DUE_SOON = buildAssignment({ dueDate: '2027-03-10', dueTime: '10:30' });

async function listRenderedTexts(runChange) {
  Text.mockClear();
  await runChange();
  return Text.mock.calls.map(([props]) => String(props.children));
}

test('a tick renders no row', async () => {
  await renderApp({ assignments: buildAssignments(6) });
  const texts = await listRenderedTexts(() => pressControl('Done: Item 2', 'checkbox'));
  expect(screen.getByRole('checkbox', { name: 'Done: Item 2' })).toBeChecked();
  expect(texts.filter((text) => text.startsWith('Item'))).toEqual([]);
});

test('a ticked row leaves without rendering another row', async () => {
  const phone = await renderApp({ assignments: buildAssignments(6) });
  await pressControl('Done: Item 2', 'checkbox');
  const texts = await listRenderedTexts(() => act(() => phone.clock.advance(1000)));
  expect(screen.queryByText('Item 2')).toBeNull();
  expect(texts.filter((text) => /^Item [^2]/.test(text))).toEqual([]);
});

test('a minute renders only the countdowns', async () => {
  const phone = await renderApp({ assignments: [DUE_SOON, ...buildAssignments(1)] });
  expect(await listRenderedTexts(() => act(() => phone.clock.advance(MINUTE_MS + 1)))).toEqual([
    '29 min left',
    'In 2 days',
  ]);
});

test('a filter reuses the mounted rows', async () => {
  await renderApp({
    subjects: buildSubjects('Maths', 'Art'),
    assignments: buildAssignments(2, (index) => ({ subjectId: index === 0 ? 'maths' : 'art' })),
  });
  const firstTitle = screen.getByText('Item 0');
  await pressControl('Art', 'checkbox');
  expect(firstTitle).toHaveTextContent('Item 1');
});

test('a write renders only the calendar day that it changes', async () => {
  const phone = await renderApp({
    assignments: buildAssignments(3, (index) => ({ dueDate: `2027-03-2${index}` })),
  });
  await openTab('Calendar');
  const texts = await listRenderedTexts(() => act(async () => phone.actions.deleteAssignments(['item-1'])));
  expect(texts.filter((text) => /^2\d$/.test(text))).toEqual(['21']);
});

test('opening an assignment renders its controls once', async () => {
  await renderApp({ assignments: [buildAssignment()] });
  const texts = await listRenderedTexts(() => pressControl(/^Algebra sheet, /));
  expect(texts.filter((text) => text === 'Save')).toHaveLength(1);
});

test('the focus clock renders nothing but itself', async () => {
  const phone = await renderApp();
  await openTab('Focus');
  await pressControl('Start');
  await act(() => phone.waitUntilIdle());
  expect(await listRenderedTexts(() => act(() => phone.clock.advance(1000)))).toEqual([]);
  expect(screen.getByRole('timer')).toHaveAccessibleName('24:59');
});

test('no timeout of the app runs in the background', async () => {
  const phone = await renderApp({ assignments: [DUE_SOON] });
  await openTab('Focus');
  await pressControl('Start');
  await act(() => phone.setForeground(false));
  // The stand-in scheduler holds one timeout for each pending notification.
  expect(phone.clock.timeouts.size).toBe(phone.pending.length);
});
