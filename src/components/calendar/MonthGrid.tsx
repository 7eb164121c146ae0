import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getMonthStart, listWeekdays } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import type { Assignment } from '@/domain/schema';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

interface MonthGridProps {
  selectedDate: string;
  assignmentsByDate: Map<string, Assignment[]>;
  onSelect: (date: string) => void;
}

export const MonthGrid = memo(function MonthGrid({
  selectedDate,
  assignmentsByDate,
  onSelect,
}: MonthGridProps): ReactNode {
  const { formatDate, formatWeekday, locale } = useFormatter();
  const subjects = useSubjects();
  const today = useToday();

  function renderCell(date: string | null, columnIndex: number): ReactNode {
    if (!date) return <View key={columnIndex} className="flex-1" />;
    const subjectIds = new Set(assignmentsByDate.get(date)?.map((assignment) => assignment.subjectId));
    return (
      <DayCell
        key={columnIndex}
        date={date}
        spokenDate={formatDate(date, 'longDay')}
        subjects={subjects.filter(({ id }) => subjectIds.has(id))}
        isToday={date === today}
        isSelected={date === selectedDate}
        onSelect={onSelect}
      />
    );
  }

  return (
    // The grid reaches into the gutters so that seven 44 dp targets fit a 320 dp screen.
    <View role="radiogroup" aria-label={formatDate(selectedDate, 'month')} className="-mx-2.5">
      <View aria-hidden className="flex-row py-1">
        {listWeekdays(locale.firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'weekday')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(getMonthStart(selectedDate), locale.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row border-t border-raised">
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
});
