import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonGrid } from '@/components/lessons/LessonGrid';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useActiveSubjects } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

export function LessonDaysScreen({ navigation }: ScreenProps<'LessonDays'>): ReactNode {
  const { t } = useTranslation();
  const subjects = useActiveSubjects();
  return (
    <Screen
      title={t('lessons.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <LessonGrid subjects={subjects} />
    </Screen>
  );
}
