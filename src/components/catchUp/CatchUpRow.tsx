import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeRow, type RowSource } from '@/formatting/listDescriptions';

import { AssignmentSummary, SUMMARY_LAYOUT } from '../assignments/AssignmentSummary';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CatchUpRowProps extends RowSource {
  isSelected: boolean;
  onToggle: (id: string) => void;
}

/** Its box is square, because a ticked circle means finished. */
export const CatchUpRow = memo(function CatchUpRow({
  isSelected,
  onToggle,
  ...source
}: CatchUpRowProps): ReactNode {
  const { assignment, subject } = source;
  const text = describeRow(source);
  return (
    <Touchable
      role="checkbox"
      label={text.spokenLabel}
      aria-checked={isSelected}
      onPress={() => onToggle(assignment.id)}
      className={`mb-2 flex-row items-center gap-3 rounded-row border p-3 ${isSelected ? 'border-accentInk' : 'border-raised'}`}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isSelected ? 'accentInk' : 'controlOutline'}
      />
      <View style={SUMMARY_LAYOUT}>
        <AssignmentSummary assignment={assignment} subjectColor={subject?.color} text={text} />
      </View>
    </Touchable>
  );
});
