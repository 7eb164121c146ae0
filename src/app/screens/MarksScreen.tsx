import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageCard } from '@/components/marks/AverageCard';
import { SubjectAverageRow } from '@/components/marks/SubjectAverageRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getOverallAverage, listSubjectMarks } from '@/domain/marks';
import { useTable } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

export function MarksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marks = useTable('marks');
  const rows = useSubjects()
    .map((subject) => ({ subject, marks: listSubjectMarks(marks, subject.id) }))
    .filter((row) => !row.subject.archived || row.marks.length > 0);

  return (
    <Screen isTab isScrollable={false}>
      <List
        data={rows}
        keyExtractor={({ subject }) => subject.id}
        renderItem={({ item }) => <SubjectAverageRow {...item} />}
        ListHeaderComponent={
          <>
            <AverageCard average={getOverallAverage(marks)} markCount={marks.length} />
            {rows.length > 0 && (
              <Text role="heading" variant="heading" className="px-1 pb-2">
                {t('subjects.title')}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState icon="ribbon-outline" title={t('marks.emptyTitle')} message={t('marks.emptyMessage')} />
        }
      />
      <FloatingAddButton label={t('marks.add')} onPress={() => navigation.navigate('MarkEdit', {})} />
    </Screen>
  );
}
