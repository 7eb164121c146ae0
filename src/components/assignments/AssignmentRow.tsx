import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Assignment } from '@/domain/schema';
import { describeRow, type RowSource } from '@/formatting/listDescriptions';
import { t } from '@/locales/i18n';

import { type SwipeAction, SwipeableRow } from '../ui/SwipeableRow';
import { Touchable } from '../ui/Touchable';
import { AssignmentSummary } from './AssignmentSummary';
import { TickCheckbox } from './TickCheckbox';

/** Each takes the id of the row's assignment. */
export type RowHandlers = Record<'onOpen' | 'onShowActions' | 'onToggle' | 'onDelete', (id: string) => void>;

interface AssignmentRowProps extends RowSource {
  isExiting: boolean;
  handlers: RowHandlers;
}

function getSurfaceClass({ status, type }: Assignment): string {
  if (status === 'open' && type === 'exam') return 'border-accentInk bg-raised';
  if (status === 'open' && type === 'assessment') return 'border-accentInk bg-page';
  return 'border-raised bg-page';
}

/** Calls no hook, not even for translation: rows mount by the dozen, so the list subscribes for all of them. */
export const AssignmentRow = memo(function AssignmentRow({
  isExiting,
  handlers,
  ...source
}: AssignmentRowProps): ReactNode {
  const { assignment, subject } = source;
  const { id, title } = assignment;
  const isCompleted = assignment.status === 'completed';
  const text = describeRow(source);

  const deleteAction: SwipeAction = {
    label: t('common.delete'),
    icon: 'trash-outline',
    onCommit: () => handlers.onDelete(id),
  };
  const toggleAction: SwipeAction = {
    label: t(isCompleted ? 'assignments.reopen' : 'common.done'),
    icon: isCompleted ? 'arrow-undo-outline' : 'checkmark',
    onCommit: () => handlers.onToggle(id),
  };

  return (
    <SwipeableRow itemId={id} leftSwipe={deleteAction} rightSwipe={toggleAction} isExiting={isExiting}>
      <View className={`flex-row rounded-row border ${getSurfaceClass(assignment)}`}>
        <TickCheckbox assignment={assignment} label={t('assignments.tick', { title })} />
        <Touchable
          label={text.spokenLabel}
          onPress={() => handlers.onOpen(id)}
          onLongPress={() => handlers.onShowActions(id)}
          accessibilityActions={[
            { name: 'quickActions', label: t('quickActions.open') },
            { name: 'delete', label: deleteAction.label },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? handlers.onDelete(id) : handlers.onShowActions(id)
          }
          className="flex-1 gap-0.5 py-3 pr-3"
        >
          <AssignmentSummary assignment={assignment} subjectColor={subject?.color} text={text} />
        </Touchable>
      </View>
    </SwipeableRow>
  );
});
