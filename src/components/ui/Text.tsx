import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { memoizeStyle } from '@/theme/memoizeStyle';
import { FONT_FAMILIES, MAX_TITLE_SCALE, TEXT_SIZES } from '@/theme/typography';

type Variant = keyof typeof TEXT_SIZES;
type Weight = keyof typeof FONT_FAMILIES;
export type Tone = 'ink' | 'muted' | 'accentInk' | 'onAccent' | 'danger' | 'warning' | 'success';

const DEFAULT_WEIGHTS: Record<Variant, Weight> = {
  title: 'bold',
  subtitle: 'bold',
  heading: 'semibold',
  body: 'regular',
  detail: 'regular',
  caption: 'regular',
};

// NativeWind resolves a component's classes again whenever its `style` changes identity.
const getTextStyle = memoizeStyle((variant: Variant, weight: Weight, color: string) => ({
  ...TEXT_SIZES[variant],
  fontFamily: FONT_FAMILIES[weight],
  color,
  minWidth: 0,
  maxWidth: '100%',
}));

interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: Weight;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  tone = 'ink',
  style,
  ...props
}: TextProps): ReactNode {
  const textStyle = getTextStyle(variant, weight, useTheme().colors[tone]);
  return (
    <NativeText
      cssInterop={props.className !== undefined}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      style={style ? [textStyle, style] : textStyle}
      {...props}
    />
  );
}
