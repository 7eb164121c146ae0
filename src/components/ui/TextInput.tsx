import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { TEXT_SIZES } from '@/theme/typography';

// No line height: it shifts the text of a single-line input off centre on iOS.
const INPUT_STYLE = { fontSize: TEXT_SIZES.body.fontSize, includeFontPadding: false };

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, hasError = false, className = '', ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const borderClass = hasError
    ? 'border-danger focus:border-danger'
    : 'border-controlOutline focus:border-accentInk';
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentInk}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={INPUT_STYLE}
      className={`min-h-12 min-w-0 rounded-field border px-3 py-[11px] font-regular text-ink ${borderClass} ${className}`}
      {...props}
    />
  );
}
