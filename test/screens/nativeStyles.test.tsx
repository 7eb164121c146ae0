import { execFileSync } from 'node:child_process';

import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { THEME_COLORS } from '@/theme/colors';

import { buildAssignment } from '../support/builders';
import { openTab, pressControl, renderApp } from './renderApp';

// On a phone, class names go through NativeWind's own compiler and runtime, which a browser never runs.
const nativeCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
    encoding: 'utf8',
  },
);

beforeEach(async () => {
  setupAllComponents();
  registerCSS(nativeCss, { inlineRem: 16 });
  await renderApp({ assignments: [buildAssignment()], settings: { theme: 'dark' } });
});

test('text gets its font, size and theme colour', () => {
  expect(screen.getByText('Algebra sheet')).toHaveStyle({
    fontFamily: 'Poppins_600SemiBold',
    fontSize: 16,
    lineHeight: 24,
    color: THEME_COLORS.dark.ink,
  });
});

describe.each([
  ['class names', 'button', 'Search'],
  ['a style', 'checkbox', 'Done: Algebra sheet'],
])('a control with %s', (_styling, role, name) => {
  test('is at least 44 dp', () => {
    expect(screen.getByRole(role, { name })).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });

  test('dims while it is pressed', () => {
    fireEvent(screen.getByRole(role, { name }), 'responderGrant', { persist: jest.fn(), nativeEvent: {} });
    expect(screen.getByRole(role, { name })).toHaveStyle({ opacity: expect.closeTo(0.6) });
  });
});

test('a theme change reaches mounted text', async () => {
  await openTab('More');
  await pressControl('Settings');
  await pressControl('Light', 'radio');
  expect(screen.getByText('Display')).toHaveStyle({ color: THEME_COLORS.light.ink });
});

test('an icon gets the icon font and a theme colour', () => {
  const glyph = within(screen.getByRole('button', { name: 'Search' })).getByText(/./, {
    includeHiddenElements: true,
  });
  expect(glyph).toHaveStyle({ fontFamily: 'ionicons', color: THEME_COLORS.dark.ink });
});
