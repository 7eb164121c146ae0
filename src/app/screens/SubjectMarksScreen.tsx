import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageCard } from '@/components/marks/AverageCard';
import { MarkRow } from '@/components/marks/MarkRow';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { listSubjectMarks, weightedAverage } from '@/domain/marks';
import { describeSubject } from '@/formatting/describeSubject';
import { useTable } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

export function SubjectMarksScreen({ navigation, route }: ScreenProps<'SubjectMarks'>): ReactNode {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const subject = useSubject(subjectId);
  const marks = listSubjectMarks(useTable('marks'), subjectId).reverse();

  return (
    <Screen title={subject ? describeSubject(subject) : ''} isScrollable={false}>
      <List
        data={marks}
        keyExtractor={(mark) => mark.id}
        renderItem={({ item }) => <MarkRow mark={item} />}
        ListHeaderComponent={
          <AverageCard subjectId={subjectId} average={weightedAverage(marks)} markCount={marks.length} />
        }
      />
      {marks.length > 0 && (
        <FloatingAddButton
          label={t('marks.add')}
          onPress={() => navigation.navigate('MarkEdit', { subjectId })}
        />
      )}
    </Screen>
  );
}
