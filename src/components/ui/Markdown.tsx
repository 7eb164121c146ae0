import type { ReactNode } from 'react';
import MarkdownDisplay, { type RenderRules } from 'react-native-markdown-display';

import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES, TEXT_SIZES } from '@/theme/typography';

import { Text } from './Text';

const RULES: RenderRules = {
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" className="mb-1 mt-4">
      {children}
    </Text>
  ),
};

export function Markdown({ source }: { source: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <MarkdownDisplay
      rules={RULES}
      style={{
        body: { ...TEXT_SIZES.body, fontFamily: FONT_FAMILIES.regular, color: colors.ink },
        heading2: { ...TEXT_SIZES.heading, fontFamily: FONT_FAMILIES.semibold },
        strong: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
        paragraph: { marginTop: 4, marginBottom: 8 },
        list_item: { marginVertical: 4 },
        blockquote: {
          backgroundColor: colors.raised,
          borderLeftWidth: 0,
          borderRadius: 16,
          marginLeft: 0,
          marginTop: 16,
          paddingHorizontal: 16,
          paddingVertical: 8,
        },
      }}
    >
      {source}
    </MarkdownDisplay>
  );
}
