import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DaySummary } from '@/domain/assignments/daySummary';
import { getMonthStart, listWeekdays } from '@/domain/dates';
import { buildMonthGrid } from '@/domain/monthGrid';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';

import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

interface MonthGridProps {
  selectedDate: string;
  summaries: Map<string, DaySummary>;
  onSelect: (date: string) => void;
}

export const MonthGrid = memo(function MonthGrid({
  selectedDate,
  summaries,
  onSelect,
}: MonthGridProps): ReactNode {
  const formatter = useFormatter();
  const { formatDate, formatWeekday, locale } = formatter;
  const today = useToday();

  function renderCell(date: string | null, columnIndex: number): ReactNode {
    if (!date) return <View key={columnIndex} className="flex-1" />;
    return (
      <DayCell
        key={columnIndex}
        date={date}
        summary={summaries.get(date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        formatter={formatter}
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
