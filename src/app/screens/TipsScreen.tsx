import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TIP_CATEGORIES, TIPS } from '@/content/tips';

import type { ScreenProps } from '../navigation/routes';

const CATEGORY_ICONS = {
  planning: 'map-outline',
  focus: 'hourglass-outline',
  exams: 'school-outline',
  wellbeing: 'leaf-outline',
} as const;

export function TipsScreen({ navigation }: ScreenProps<'Tips'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tips.title')}>
      {TIP_CATEGORIES.map((category) => (
        <Section key={category} title={t(`tips.${category}`)}>
          {TIPS.filter((tip) => tip.category === category).map(({ id, title }) => (
            <Touchable
              key={id}
              label={title}
              onPress={() => navigation.navigate('Tip', { tipId: id })}
              className="flex-row items-center gap-3 rounded-row border border-raised p-4"
            >
              <Icon name={CATEGORY_ICONS[category]} tone="accentInk" />
              <Text className="flex-1">{title}</Text>
              <Icon name="chevron-forward" size={18} tone="muted" />
            </Touchable>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
