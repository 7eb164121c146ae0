import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';

import { openTab, pressControl, renderApp } from './renderApp';

describe('Touchable', () => {
  let timestamp = 0;
  beforeEach(() => {
    timestamp += 10_000;
  });

  function tapButton(name, { delayMs = 0, pageY = 100 } = {}) {
    timestamp += delayMs;
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { timestamp, pageX: 100, pageY } });
  }

  function renderButtons(props = {}) {
    const onPress = jest.fn();
    render(
      <>
        <TextInput label="Title" />
        <Touchable label="First" onPress={jest.fn()} />
        <Touchable label="Second" onPress={onPress} {...props} />
      </>,
    );
    return onPress;
  }

  test.each([
    [120, 100, 0],
    [450, 110, 0],
    [500, 100, 1],
    [60, 144, 1],
  ])('a tap %i ms after one at y = 100, at y = %i, makes %i presses', (delayMs, pageY, expectedCount) => {
    const onPress = renderButtons();
    tapButton('First');
    tapButton('Second', { delayMs, pageY });
    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('an ignored tap does not extend the interval', () => {
    const onPress = renderButtons();
    for (const delayMs of [0, 300, 300]) tapButton('Second', { delayMs });
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('typing between two taps on one point makes both count', () => {
    const onPress = renderButtons();
    tapButton('Second');
    fireEvent.changeText(screen.getByLabelText('Title'), 'a');
    tapButton('Second', { delayMs: 300 });
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('a repeatable control handles each of its own taps', () => {
    const onPress = renderButtons({ isRepeatable: true });
    for (const delayMs of [0, 100, 100]) tapButton('Second', { delayMs });
    expect(onPress).toHaveBeenCalledTimes(3);
  });

  test('a repeatable control ignores a double tap that began on another control', () => {
    const onPress = renderButtons({ isRepeatable: true });
    tapButton('First');
    tapButton('Second', { delayMs: 100 });
    expect(onPress).not.toHaveBeenCalled();
  });

  test.each([
    ['TalkBack', 'press'],
    ['VoiceOver', 'accessibilityTap'],
  ])('%s activates a control straight after a tap', (_screenReader, eventName) => {
    const onPress = renderButtons();
    tapButton('First');
    fireEvent(screen.getByRole('button', { name: 'Second' }), eventName, { nativeEvent: {} });
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a dialog', () => {
  const getDialogView = () =>
    screen.root.find((node) => typeof node.type === 'string' && node.props.role === 'dialog');

  beforeEach(async () => {
    await renderApp();
    await openTab('Focus');
    await pressControl('Custom', 'radio');
  });

  test('is a modal native view, which Fabric does not flatten', () => {
    expect(getDialogView()).toHaveProp('accessibilityViewIsModal', true);
  });

  test('closes on VoiceOver’s escape gesture', async () => {
    await act(async () => fireEvent(getDialogView(), 'accessibilityEscape'));
    expect(screen.queryByLabelText('Focus minutes')).toBeNull();
  });
});

test.each([
  ['Dark', 'light'],
  ['Light', 'dark'],
])('the %s theme sets %s navigation buttons', async (themeName, expectedStyle) => {
  await renderApp({ settings: { theme: expectedStyle } });
  await openTab('More');
  await pressControl('Settings');
  await pressControl(themeName, 'radio');
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});
