import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Returns a function that creates each distinct style once. Views that mount by the dozen use it with
 * `cssInterop={false}`, because NativeWind's wrapper costs a component and six hooks on a phone.
 */
export function memoizeStyle<Args extends (string | number | boolean)[], Style extends TextStyle>(
  createStyle: (...args: Args) => Style,
): (...args: Args) => Style {
  const styles: Record<string, Style> = {};
  return (...args) => (styles[args.join()] ??= StyleSheet.create({ style: createStyle(...args) }).style);
}
