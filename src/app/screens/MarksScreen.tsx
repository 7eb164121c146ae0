import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AverageCard } from '@/components/marks/AverageCard';
import { MAX_GROUP_SIZE, SubjectAverageGroup } from '@/components/marks/SubjectAverageGroup';
import { ArchiveHeader } from '@/components/subjects/ArchiveHeader';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { splitIntoChunks } from '@/domain/collections';
import { summarizeMarks } from '@/domain/marks';
import { joinDetails } from '@/formatting/descriptions';
import { useFormatter, useTable } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

export function MarksScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPercent } = useFormatter();
  const { active, archived } = summarizeMarks(useSubjects(), useTable('marks'));
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);

  const header = (
    <>
      <AverageCard average={active.average} markCount={active.markCount} />
      {active.rows.length > 0 && (
        <Text role="heading" variant="heading" className="px-1 pb-2">
          {t('subjects.title')}
        </Text>
      )}
      {splitIntoChunks(active.rows, MAX_GROUP_SIZE).map((rows, index) => (
        <SubjectAverageGroup key={index} rows={rows} />
      ))}
      {archived.rows.length > 0 && (
        <ArchiveHeader
          summary={joinDetails([
            t('marks.averageValue', { percent: formatPercent(archived.average) }),
            t('count.marks', { count: archived.markCount }),
          ])}
          isExpanded={isArchiveExpanded}
          onToggle={() => setIsArchiveExpanded(!isArchiveExpanded)}
        />
      )}
    </>
  );

  return (
    <Screen isTab isScrollable={false}>
      <List
        data={isArchiveExpanded ? splitIntoChunks(archived.rows, MAX_GROUP_SIZE) : []}
        keyExtractor={([first]) => first?.subject.id ?? ''}
        renderItem={({ item }) => <SubjectAverageGroup rows={item} />}
        initialNumToRender={1}
        ListHeaderComponent={header}
      />
      {active.markCount > 0 && (
        <FloatingAddButton label={t('marks.add')} onPress={() => navigation.navigate('MarkEdit', {})} />
      )}
    </Screen>
  );
}
