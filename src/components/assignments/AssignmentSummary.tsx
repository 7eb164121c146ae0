import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Assignment } from '@/domain/schema';
import type { RowText } from '@/locales/listDescriptions';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';

interface AssignmentSummaryProps {
  assignment: Assignment;
  subjectColor: string | undefined;
  text: RowText;
}

/** The lines of an assignment's row. */
export function AssignmentSummary({ assignment, subjectColor, text }: AssignmentSummaryProps): ReactNode {
  const { title, type, priority, notes, seriesId } = assignment;
  const isCompleted = assignment.status === 'completed';
  const typeTone = isCompleted ? 'muted' : 'accentInk';

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="grow basis-3/5 flex-row items-center gap-1.5">
          {type === 'exam' && <Icon name="school" size={18} tone={typeTone} />}
          {type === 'assessment' && <Icon name="school-outline" size={18} tone={typeTone} />}
          <Text
            weight="semibold"
            tone={isCompleted ? 'muted' : 'ink'}
            numberOfLines={3}
            className={`shrink ${isCompleted ? 'line-through' : 'no-underline'}`}
          >
            {title}
          </Text>
        </View>
        {!isCompleted && <Countdown assignment={assignment} />}
      </View>
      <View className="flex-row gap-1.5">
        <View className="mt-1 h-2.5 w-2.5 rounded-full" style={{ backgroundColor: subjectColor }} />
        <Text variant="caption" tone="muted" className="flex-1">
          {text.details}
        </Text>
        {priority === 'high' && <Icon name="flag" size={16} tone="danger" />}
        {priority === 'low' && <Icon name="arrow-down" size={16} tone="muted" />}
        {seriesId !== undefined && <Icon name="repeat" size={16} tone="muted" />}
        {notes !== null && <Icon name="document-text-outline" size={16} tone="muted" />}
        {text.stepProgress !== null && (
          <Text variant="caption" weight="semibold" tone="accentInk">
            {text.stepProgress}
          </Text>
        )}
      </View>
      {text.dueStep !== null && (
        <Text variant="caption" weight="semibold" tone="accentInk" numberOfLines={2}>
          {text.dueStep}
        </Text>
      )}
    </>
  );
}
