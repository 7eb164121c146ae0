import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingCell } from '@/components/assignments/RecyclingCell';

beforeEach(() => {
  render(
    <RecyclingCell item={{ kind: 'assignment' }}>
      <Text>Algebra sheet</Text>
    </RecyclingCell>,
  );
  screen.rerender(<RecyclingCell item={{ kind: 'idleSlot' }} />);
});

test('an idle cell hides its previous row from screen readers', () => {
  expect(screen.getByText('Algebra sheet', { includeHiddenElements: true })).not.toBeVisible();
});

test('an idle cell takes no space', () => {
  expect(screen.root).toHaveStyle({ height: 0, overflow: 'hidden' });
});

test('an idle cell avoids display: none, which unbinds its gesture on iOS', () => {
  expect(screen.root).not.toHaveStyle({ display: 'none' });
});
