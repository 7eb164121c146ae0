import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_TITLE_SCALE } from '@/theme/typography';

const WEIGHT_CLASSES = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  title: { sizeClass: 'text-title', weight: 'bold' },
  subtitle: { sizeClass: 'text-subtitle', weight: 'bold' },
  heading: { sizeClass: 'text-heading', weight: 'semibold' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  detail: { sizeClass: 'text-detail', weight: 'regular' },
  caption: { sizeClass: 'text-caption', weight: 'regular' },
} as const;

const TONE_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accentInk: 'text-accentInk',
  onAccent: 'text-onAccent',
  danger: 'text-danger',
  warning: 'text-warning',
  success: 'text-success',
};

export type Tone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  const weightClass = WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : undefined}
      className={`min-w-0 max-w-full ${VARIANTS[variant].sizeClass} ${weightClass} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
