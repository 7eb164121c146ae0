import { act, screen } from '@testing-library/react-native';

import { toDraft } from '@/domain/assignments/draft';

import { buildAssignment } from '../support/builders';
import { pressControl, renderApp } from './renderApp';

describe('a new weekday that falls after the end', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp();
    const repeat = { frequency: 'weekly', weekdays: [5], endDate: '2027-03-19' };
    await act(async () => phone.actions.addAssignment({ ...toDraft(buildAssignment()), repeat }));
    await pressControl(/^Algebra sheet, .*12 Mar/);
    await pressControl(/^Repeat: /);
    await pressControl('Saturday', 'checkbox');
    await pressControl('Friday', 'checkbox');
  });

  test('moves the end that the sheet shows', () => {
    expect(screen.getByRole('button', { name: 'Until: Sat 20 Mar' })).toBeTruthy();
  });

  test('saves that end', async () => {
    await pressControl('Save repeat');
    expect(phone.tables.series).toMatchObject([{ endDate: '2027-03-20' }]);
  });
});
