import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssignmentList } from '@/components/assignments/AssignmentList';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthSwitcher } from '@/components/calendar/MonthSwitcher';
import { Chip } from '@/components/ui/Chip';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { compareByDue } from '@/domain/assignments/grouping';
import { toListItem } from '@/domain/assignments/listItems';
import { groupBy } from '@/domain/collections';
import { useToday } from '@/hooks/useClock';
import { useFormatter, useTable } from '@/hooks/usePlanner';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;

  const yearAndMonth = selectedDate.slice(0, 7);
  const assignments = useTable('assignments');
  const assignmentsByDate = useMemo(() => {
    const monthAssignments = assignments.filter(({ dueDate }) => dueDate.startsWith(yearAndMonth));
    return groupBy(monthAssignments, ({ dueDate }) => dueDate);
  }, [assignments, yearAndMonth]);

  // The grid is painted first, so a busy day opens as quickly as an empty one.
  const dayAssignments = useDeferredValue(assignmentsByDate.get(selectedDate) ?? null, null);
  const items = [...(dayAssignments ?? [])].sort(compareByDue).map(toListItem);

  return (
    <Screen isTab isScrollable={false}>
      <AssignmentList
        items={items}
        header={
          <>
            <MonthSwitcher date={selectedDate} onChange={setPickedDate} />
            <MonthGrid
              selectedDate={selectedDate}
              assignmentsByDate={assignmentsByDate}
              onSelect={setPickedDate}
            />
            <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2">
              <Text role="heading" variant="heading">
                {formatDate(selectedDate, 'longDay')}
              </Text>
              <Chip text={t('common.today')} onPress={() => setPickedDate(null)} />
            </View>
            {!assignmentsByDate.has(selectedDate) && (
              <Text variant="detail" tone="muted">
                {t('calendar.emptyDay')}
              </Text>
            )}
          </>
        }
      />
      <FloatingAddButton
        label={t('assignments.add')}
        onPress={() => navigation.navigate('AssignmentEdit', { dueDate: selectedDate })}
      />
    </Screen>
  );
}
