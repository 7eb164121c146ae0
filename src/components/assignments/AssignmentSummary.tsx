import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Assignment } from '@/domain/schema';
import type { RowText } from '@/formatting/listDescriptions';

import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';

/** On a narrow screen, a longer title pushes the countdown onto its own line. */
const MAX_SHORT_TITLE_LENGTH = 32;

/** The style of the view that holds an `AssignmentSummary`. */
export const SUMMARY_LAYOUT: ViewStyle = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'flex-end',
  columnGap: 6,
};

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  longTitle: { minWidth: 180 },
  completedTitle: { textDecorationLine: 'line-through' },
  detailLine: { width: '100%', marginTop: 2, flexDirection: 'row', gap: 6 },
  dot: { marginTop: 4 },
  details: { flex: 1 },
  dueStep: { width: '100%', marginTop: 2 },
});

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
      {type === 'exam' && <Icon name="school" size={18} tone={typeTone} />}
      {type === 'assessment' && <Icon name="school-outline" size={18} tone={typeTone} />}
      <Text
        weight="semibold"
        tone={isCompleted ? 'muted' : 'ink'}
        numberOfLines={3}
        style={[
          styles.title,
          title.length > MAX_SHORT_TITLE_LENGTH && styles.longTitle,
          isCompleted && styles.completedTitle,
        ]}
      >
        {title}
      </Text>
      {!isCompleted && <Countdown assignment={assignment} />}
      <View cssInterop={false} style={styles.detailLine}>
        {subjectColor && <ColorDot color={subjectColor} style={styles.dot} />}
        <Text variant="caption" tone="muted" style={styles.details}>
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
        <Text variant="caption" weight="semibold" tone="accentInk" numberOfLines={2} style={styles.dueStep}>
          {text.dueStep}
        </Text>
      )}
    </>
  );
}
