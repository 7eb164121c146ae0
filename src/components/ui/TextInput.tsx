import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TEXT_SIZES } from '@/theme/typography';

import { resetDoubleTap } from './doubleTap';

// No line height: it shifts the text of a single-line input off centre on iOS.
const INPUT_STYLE = { fontSize: TEXT_SIZES.body.fontSize, includeFontPadding: false };

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  hasError?: boolean;
  /** For text that is edited in place, in a row of a list. */
  isBorderless?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  hasError = false,
  isBorderless = false,
  className = '',
  onChangeText,
  ...props
}: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const borderClass = hasError
    ? 'border-danger focus:border-danger'
    : 'border-controlOutline focus:border-accentInk';
  const boxClass = isBorderless
    ? 'min-h-11 px-0 py-2.5'
    : `min-h-12 rounded-field border px-3 py-[11px] ${borderClass}`;

  function handleChangeText(text: string): void {
    // Two taps with typing between them are two actions.
    resetDoubleTap();
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentInk}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={INPUT_STYLE}
      className={`min-w-0 font-regular text-ink ${boxClass} ${className}`}
      onChangeText={handleChangeText}
      {...props}
    />
  );
}
