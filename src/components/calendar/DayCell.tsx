import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Subject } from '@/domain/schema';

import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_DOT_COUNT = 3;

interface DayCellProps {
  date: string;
  spokenDate: string;
  /** The subjects that have work due on this day. */
  subjects: Subject[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

export function DayCell({
  date,
  spokenDate,
  subjects,
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const label = [spokenDate, ...subjects.map((subject) => subject.name)].join(', ');
  const outlineClass = isToday ? 'border-accentInk' : 'border-page';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      className="flex-1 items-center py-1"
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full border ${isSelected ? 'border-accent bg-accent' : outlineClass}`}
      >
        <Text
          variant="detail"
          weight={isToday || isSelected ? 'bold' : 'regular'}
          tone={isSelected ? 'onAccent' : 'ink'}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View className="h-3 flex-row items-center gap-0.5">
        {subjects.slice(0, MAX_DOT_COUNT).map(({ id, color }) => (
          <ColorDot key={id} color={color} size={6} />
        ))}
        {subjects.length > MAX_DOT_COUNT && <Icon name="add" size={11} />}
      </View>
    </Touchable>
  );
}
