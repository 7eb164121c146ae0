import { memo, type ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import type { DaySummary } from '@/domain/assignments/daySummary';
import { isJsonEqual } from '@/domain/collections';
import type { Formatter } from '@/formatting/formatter';
import { describeDay } from '@/formatting/listDescriptions';
import { useTheme } from '@/hooks/useTheme';
import type { ThemeColors } from '@/theme/colors';
import { memoizeStyle } from '@/theme/memoizeStyle';
import { RADII } from '@/theme/radii';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayStatusIcon } from './DayStatusIcon';

const MAX_DOT_COUNT = 3;

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', paddingTop: 4, paddingBottom: 16 },
  dots: { position: 'absolute', bottom: 4, height: 10, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

const getNumberStyle = memoizeStyle((isSquare: boolean, borderColor: string, backgroundColor: string) => ({
  minWidth: 32,
  paddingVertical: 4.5,
  textAlign: 'center',
  overflow: 'hidden',
  borderRadius: isSquare ? 6 : RADII.row,
  borderWidth: 1,
  borderColor,
  backgroundColor,
}));

const getDotStyle = memoizeStyle((color: string, isFilled: boolean) => ({
  width: 7,
  height: 7,
  borderRadius: 3.5,
  ...(isFilled ? { backgroundColor: color } : { borderWidth: 1.5, borderColor: color }),
}));

const getBadgeStyle = memoizeStyle((backgroundColor: string) => ({
  position: 'absolute',
  top: 2,
  left: '50%',
  marginLeft: 6,
  overflow: 'hidden',
  borderRadius: 7,
  backgroundColor,
}));

interface DayCellProps {
  date: string;
  /** Undefined on a day with no work. */
  summary: DaySummary | undefined;
  isToday: boolean;
  isSelected: boolean;
  formatter: Formatter;
  onSelect: (date: string) => void;
}

function pickNumberStyle({ summary, isToday, isSelected }: DayCellProps, colors: ThemeColors): TextStyle {
  const hasExam = summary?.hasExam ?? false;
  if (isSelected) return getNumberStyle(hasExam, colors.accent, colors.accent);
  if (hasExam) return getNumberStyle(hasExam, colors.accentInk, colors.raised);
  return getNumberStyle(hasExam, isToday ? colors.accentInk : colors.page, colors.page);
}

/** Every write rebuilds the month's summaries, also while another tab is shown. */
function arePropsEqual(
  { summary: previousSummary, ...previous }: DayCellProps,
  { summary, ...next }: DayCellProps,
): boolean {
  return shallow(previous, next) && isJsonEqual(previousSummary, summary);
}

/** An exam squares the number, a badge marks a late or finished day, and a finished subject's dot is hollow. */
export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, summary, isToday, isSelected, formatter, onSelect } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      label={describeDay(date, summary, formatter)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <Text
        variant="detail"
        weight={isToday || isSelected ? 'bold' : 'regular'}
        tone={isSelected ? 'onAccent' : 'ink'}
        style={pickNumberStyle(props, colors)}
      >
        {Number(date.slice(8))}
      </Text>
      {summary && (
        <View cssInterop={false} style={styles.dots}>
          {summary.subjects.slice(0, MAX_DOT_COUNT).map(({ subject: { color }, hasOpenWork }, index) => (
            <View key={index} cssInterop={false} style={getDotStyle(color, hasOpenWork)} />
          ))}
          {summary.subjects.length > MAX_DOT_COUNT && <Icon name="add" size={11} />}
        </View>
      )}
      {summary && summary.status !== 'open' && (
        <DayStatusIcon status={summary.status} style={getBadgeStyle(colors.page)} />
      )}
    </Touchable>
  );
}, arePropsEqual);
