import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDueTimestamp } from '@/domain/assignments/due';
import { listLastOccurrenceIds } from '@/domain/assignments/series';
import type { Assignment } from '@/domain/schema';
import { useActions, useFormatter, usePlannerState } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';
import { joinDetails } from '@/locales/descriptions';

import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { type SwipeAction, SwipeableRow } from '../ui/SwipeableRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Countdown } from './Countdown';
import { TickCheckbox } from './TickCheckbox';

interface AssignmentRowProps {
  assignment: Assignment;
  onShowActions: (assignment: Assignment) => void;
}

export const AssignmentRow = memo(function AssignmentRow({
  assignment,
  onShowActions,
}: AssignmentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toggleCompleted, deleteAssignment } = useActions();
  const { formatDue } = useFormatter();
  const subject = useSubject(assignment.subjectId);
  const isLast = usePlannerState(
    (state) =>
      assignment.seriesId !== undefined && listLastOccurrenceIds(state.tables.assignments).has(assignment.id),
  );

  const dueTimestamp = getDueTimestamp(assignment);
  const isPastDue = usePlannerState((state) => dueTimestamp < state.now);

  const { id, title, priority, seriesId, steps = [] } = assignment;
  const isCompleted = assignment.status === 'completed';
  const stepProgress = steps.length > 0 && {
    done: steps.filter((step) => step.done).length,
    total: steps.length,
  };
  const details = joinDetails([
    subject?.name,
    t(`type.${assignment.type}`),
    formatDue(assignment),
    isLast && t('series.last'),
  ]);
  const spokenDetails = joinDetails([
    details,
    isPastDue && !isCompleted && t('group.overdue'),
    priority !== 'normal' && t(`priorityLabel.${priority}`),
    stepProgress && t('steps.spokenProgress', stepProgress),
  ]);

  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    onCommit: () => deleteAssignment(id, 'single'),
  };
  const toggleAction: SwipeAction = {
    label: t(isCompleted ? 'assignments.reopen' : 'common.done'),
    icon: isCompleted ? 'arrow-undo-outline' : 'checkmark',
    onCommit: () => toggleCompleted(id),
  };

  return (
    <SwipeableRow leftSwipe={deleteAction} rightSwipe={toggleAction}>
      <View className="flex-row rounded-row border border-raised bg-page">
        <TickCheckbox assignment={assignment} />
        <Touchable
          label={`${title}, ${spokenDetails}`}
          onPress={() => navigation.navigate('AssignmentEdit', { assignmentId: id })}
          onLongPress={() => onShowActions(assignment)}
          accessibilityActions={[
            { name: 'quickActions', label: t('quickActions.open') },
            { name: 'delete', label: deleteAction.label },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? deleteAction.onCommit() : onShowActions(assignment)
          }
          className="flex-1 gap-0.5 py-3 pr-3"
        >
          <View className="flex-row flex-wrap items-center justify-end gap-x-2">
            <View className="grow basis-3/5 flex-row items-center gap-1.5">
              <Text
                weight="semibold"
                tone={isCompleted ? 'muted' : 'ink'}
                numberOfLines={3}
                className={`shrink ${isCompleted ? 'line-through' : 'no-underline'}`}
              >
                {title}
              </Text>
              {priority === 'high' && <Icon name="flag" size={14} tone="danger" />}
              {priority === 'low' && <Icon name="arrow-down" size={14} tone="muted" />}
              {seriesId && <Icon name="repeat" size={16} tone="muted" />}
            </View>
            {!isCompleted && <Countdown assignment={assignment} />}
          </View>
          <View className="flex-row gap-1.5">
            <View className="pt-1">{subject && <ColorDot color={subject.color} />}</View>
            <Text variant="caption" tone="muted" className="flex-1">
              {details}
            </Text>
            {stepProgress && (
              <Text variant="caption" weight="semibold" tone="accentInk">
                {t('steps.progress', stepProgress)}
              </Text>
            )}
          </View>
        </Touchable>
      </View>
    </SwipeableRow>
  );
});
