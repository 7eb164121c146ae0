import { memo, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import type { Assignment } from '@/domain/schema';
import { describeRow, type RowSource } from '@/formatting/listDescriptions';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/locales/i18n';
import type { ThemeColors } from '@/theme/colors';
import { memoizeStyle } from '@/theme/memoizeStyle';
import { RADII } from '@/theme/radii';

import { type SwipeAction, SwipeableRow } from '../ui/SwipeableRow';
import { Touchable } from '../ui/Touchable';
import { AssignmentSummary, SUMMARY_LAYOUT } from './AssignmentSummary';
import { TickCheckbox } from './TickCheckbox';

/** Each takes the id of the row's assignment. */
export type RowHandlers = Record<'onOpen' | 'onShowActions' | 'onToggle' | 'onDelete', (id: string) => void>;

interface AssignmentRowProps extends RowSource {
  isExiting: boolean;
  handlers: RowHandlers;
}

const styles = StyleSheet.create({ summary: { ...SUMMARY_LAYOUT, paddingVertical: 12, paddingRight: 12 } });

const getSurfaceStyle = memoizeStyle((borderColor: string, backgroundColor: string) => ({
  flexDirection: 'row',
  borderRadius: RADII.row,
  borderWidth: 1,
  borderColor,
  backgroundColor,
}));

function pickSurfaceStyle({ status, type }: Assignment, colors: ThemeColors): ViewStyle {
  if (status === 'open' && type === 'exam') return getSurfaceStyle(colors.accentInk, colors.raised);
  if (status === 'open' && type === 'assessment') return getSurfaceStyle(colors.accentInk, colors.page);
  return getSurfaceStyle(colors.raised, colors.page);
}

/** Does not read the store: rows mount by the dozen, so the list subscribes for all of them. */
export const AssignmentRow = memo(function AssignmentRow({
  isExiting,
  handlers,
  ...source
}: AssignmentRowProps): ReactNode {
  const { colors } = useTheme();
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
    <SwipeableRow
      itemId={id}
      leftSwipe={deleteAction}
      rightSwipe={toggleAction}
      isExiting={isExiting}
      style={pickSurfaceStyle(assignment, colors)}
    >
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
        style={styles.summary}
      >
        <AssignmentSummary assignment={assignment} subjectColor={subject?.color} text={text} />
      </Touchable>
    </SwipeableRow>
  );
});
