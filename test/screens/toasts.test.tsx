import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { findToastOffset } from '@/components/shell/toastOffset';

import { buildAssignments } from '../support/builders';
import { renderApp } from './renderApp';

test('a second action with the same text is announced again', async () => {
  const { planner } = await renderApp({ assignments: buildAssignments(2, () => ({ title: 'Quiz' })) });
  for (const id of ['item-0', 'item-1']) await act(async () => planner.actions.toggleCompleted(id));
  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announcements.filter((message) => message === 'Finished Quiz')).toHaveLength(2);
});

describe('findToastOffset for a 50 dp toast', () => {
  const footer = { bottom: 0, top: 80 };

  test.each([
    ['is at the bottom of an empty screen', 0, [], 12],
    ['is above a footer', 0, [footer], 92],
    ['is between two ranges when it fits', 0, [footer, { bottom: 150, top: 250 }], 92],
    ['is above two ranges when it does not fit between them', 0, [footer, { bottom: 130, top: 250 }], 262],
    ['is on the keyboard when that hides the range', 300, [footer], 312],
    ['is above a footer on the keyboard', 300, [{ bottom: 300, top: 380 }], 392],
    ['stays on screen when nothing fits', 0, [{ bottom: 0, top: 600 }], 12],
  ])('%s', (_description, bottom, excludedRanges, expectedOffset) => {
    expect(findToastOffset(50, { bottom, top: 640 }, excludedRanges)).toBe(expectedOffset);
  });
});
