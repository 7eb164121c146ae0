import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/ui/Markdown';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TIPS } from '@/content/tips';
import { findById } from '@/domain/tables';

import type { ScreenProps } from '../navigation/routes';

export function TipScreen({ route }: ScreenProps<'Tip'>): ReactNode {
  const { t } = useTranslation();
  const tip = findById(TIPS, route.params.tipId);
  if (!tip) throw new Error(`Unknown tip: tipId=${route.params.tipId}`);

  return (
    <Screen title={t(`tips.${tip.category}`)}>
      <Text role="heading" variant="subtitle" tone="accentInk">
        {tip.title}
      </Text>
      <Markdown source={tip.bodyMarkdown} />
    </Screen>
  );
}
