import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SubjectMarks } from '@/domain/marks';
import { describeArchiveLabel, describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';

import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SubjectAverageRowProps extends SubjectMarks {
  averageText: string;
  countText: string;
  onPress: () => void;
}

/** Always two lines high, with the end of the second left free: `SparklineColumn` relies on both. */
export function SubjectAverageRow({
  subject,
  marks,
  averageText,
  countText,
  onPress,
}: SubjectAverageRowProps): ReactNode {
  return (
    <Touchable
      label={joinDetails([describeSubject(subject), countText, marks.length > 0 && averageText])}
      onPress={onPress}
      className="mb-2 rounded-row border border-raised px-4 py-3"
    >
      <View className="flex-row items-center gap-2.5">
        <ColorDot color={subject.color} size={14} />
        <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle" className="flex-1">
          {subject.name}
        </Text>
        <Text variant="heading" tone={marks.length > 0 ? 'ink' : 'muted'}>
          {averageText}
        </Text>
      </View>
      <Text variant="caption" tone="muted" numberOfLines={1} className="ml-6 mr-16">
        {joinDetails([subject.archived && describeArchiveLabel(subject), countText])}
      </Text>
    </Touchable>
  );
}
