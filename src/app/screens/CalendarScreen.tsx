import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AssignmentList } from '@/components/assignments/AssignmentList';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthLegend } from '@/components/calendar/MonthLegend';
import { MonthSwitcher } from '@/components/calendar/MonthSwitcher';
import { Chip } from '@/components/ui/Chip';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { summarizeDays } from '@/domain/assignments/daySummary';
import { compareByDue } from '@/domain/assignments/grouping';
import { toListItem } from '@/domain/assignments/listItems';
import { useToday } from '@/hooks/useClock';
import { useGroupingTimestamp } from '@/hooks/useGroupingTimestamp';
import { useFormatter, usePlannerState } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';
import { getListedAssignments } from '@/store/tickHold';

/** The height of the tabs, the month and the day's heading. */
const LIST_TOP_OFFSET = 530;

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const selectedDate = pickedDate ?? today;

  const yearAndMonth = selectedDate.slice(0, 7);
  const assignments = usePlannerState(getListedAssignments);
  const monthAssignments = useMemo(
    () => assignments.filter(({ dueDate }) => dueDate.startsWith(yearAndMonth)),
    [assignments, yearAndMonth],
  );
  const subjects = useSubjects();
  const now = useGroupingTimestamp(monthAssignments);
  const summaries = useMemo(
    () => summarizeDays(monthAssignments, subjects, now),
    [monthAssignments, subjects, now],
  );
  const items = monthAssignments
    .filter(({ dueDate }) => dueDate === selectedDate)
    .sort(compareByDue)
    .map(toListItem);

  return (
    <Screen isTab isScrollable={false}>
      <AssignmentList
        items={items}
        selection={selectedDate}
        topOffset={LIST_TOP_OFFSET}
        header={
          <>
            <MonthSwitcher date={selectedDate} onChange={setPickedDate} />
            <MonthGrid selectedDate={selectedDate} summaries={summaries} onSelect={setPickedDate} />
            {/* Today is on the left, where the floating button cannot cover it. */}
            <View className="flex-row items-center gap-2">
              <Chip text={t('common.today')} onPress={() => setPickedDate(null)} />
              <MonthLegend summaries={summaries} />
            </View>
            <Text role="heading" variant="heading" className="py-2">
              {formatDate(selectedDate, 'longDay')}
            </Text>
            {items.length === 0 && (
              <Text variant="detail" tone="muted" className="pr-16">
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
