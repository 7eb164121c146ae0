import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DaySummary } from '@/domain/assignments/daySummary';
import type { Formatter } from '@/formatting/formatter';
import { describeDay } from '@/formatting/listDescriptions';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayStatusIcon } from './DayStatusIcon';

const MAX_DOT_COUNT = 3;

// A month has up to a hundred dots, so they skip NativeWind's wrapper.
const styles = StyleSheet.create({
  dots: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2, paddingTop: 2 },
  dot: { width: 7, height: 7, borderRadius: 3.5, borderWidth: 1.5 },
});

interface DayCellProps {
  date: string;
  /** Undefined on a day with no work. */
  summary: DaySummary | undefined;
  isToday: boolean;
  isSelected: boolean;
  formatter: Formatter;
  onSelect: (date: string) => void;
}

function getNumberClass({ summary, isToday, isSelected }: DayCellProps): string {
  const shapeClass = summary?.hasExam ? 'rounded-md' : 'rounded-row';
  if (isSelected) return `${shapeClass} border-accent bg-accent`;
  if (summary?.hasExam) return `${shapeClass} border-accentInk bg-raised`;
  return `${shapeClass} bg-page ${isToday ? 'border-accentInk' : 'border-page'}`;
}

/** An exam squares the number, a badge marks a late or finished day, and a finished subject's dot is hollow. */
export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, summary, isToday, isSelected, formatter, onSelect } = props;
  return (
    <Touchable
      role="radio"
      label={describeDay(date, summary, formatter)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      className={`flex-1 items-center pt-1 ${summary ? 'pb-1' : 'pb-4'}`}
    >
      <Text
        variant="detail"
        weight={isToday || isSelected ? 'bold' : 'regular'}
        tone={isSelected ? 'onAccent' : 'ink'}
        className={`min-w-8 overflow-hidden border py-[4.5px] text-center ${getNumberClass(props)}`}
      >
        {Number(date.slice(8))}
      </Text>
      {summary && (
        <View cssInterop={false} style={styles.dots}>
          {summary.subjects.slice(0, MAX_DOT_COUNT).map(({ subject: { id, color }, hasOpenWork }) => (
            <View
              key={id}
              cssInterop={false}
              style={[styles.dot, { borderColor: color, backgroundColor: hasOpenWork ? color : undefined }]}
            />
          ))}
          {summary.subjects.length > MAX_DOT_COUNT && <Icon name="add" size={11} />}
        </View>
      )}
      {summary && summary.status !== 'open' && (
        <View className="absolute left-1/2 top-0.5 ml-1.5 rounded-full bg-page">
          <DayStatusIcon status={summary.status} />
        </View>
      )}
    </Touchable>
  );
});
