import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findTargetError, findTargetSubject, type GroupTarget } from '@/domain/deadlineImport/groups';
import type { ReviewGroup } from '@/domain/deadlineImport/review';
import { findById } from '@/domain/tables';
import { describeValidationError } from '@/formatting/descriptions';
import { useActiveSubjects } from '@/hooks/useSubjects';

import { SubjectRadioChips } from '../subjects/SubjectRadioChips';
import { SubjectSheet } from '../subjects/SubjectSheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

/** With more characters than this in their names, the subjects would push the deadlines off the screen. */
const MAX_INLINE_NAMES_LENGTH = 140;

interface ReviewGroupHeaderProps {
  name: string;
  group: ReviewGroup;
  onChange: (target: GroupTarget) => void;
}

/** A group's name, and the subject that its items go to. */
export function ReviewGroupHeader({ name, group, onChange }: ReviewGroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const subjects = useActiveSubjects();
  const [isChoosing, setIsChoosing] = useState(false);
  const { target, items } = group;
  const subject = findById(subjects, target.subjectId);
  const targetName = subject?.name ?? t('subjects.new');
  const targetLabel = t('importReview.subjectFor', { course: name, subject: targetName });
  const error = describeValidationError(findTargetError(target));
  const storedCount = items.filter(({ status }) => status === 'stored').length;
  const selectSubject = (subjectId: string | null): void => onChange({ ...target, subjectId });
  const namesLength = subjects.reduce((length, other) => length + other.name.length, 0);
  // The source gives no subject for this group, so choosing one is the expected step and takes one tap.
  const showsAllSubjects = group.name === '' && namesLength > 0 && namesLength <= MAX_INLINE_NAMES_LENGTH;

  return (
    <View className="mt-3 gap-1 border-t border-raised pb-1 pt-4">
      <Text role="heading" variant="heading" numberOfLines={3}>
        {name}
      </Text>
      {group.name === '' && (
        <Text variant="detail" tone="muted">
          {t('importReview.whichSubject')}
        </Text>
      )}
      {showsAllSubjects ? (
        <ChipGroup role="radiogroup" aria-label={targetLabel}>
          <SubjectRadioChips subjects={subjects} value={target.subjectId} onChange={selectSubject} />
          <Chip
            role="radio"
            icon="add"
            text={t('subjects.new')}
            isSelected={!subject}
            onPress={() => selectSubject(null)}
          />
        </ChipGroup>
      ) : (
        <ChipGroup>
          <Chip
            text={targetName}
            label={targetLabel}
            dotColor={subject?.color}
            trailingIcon="chevron-down"
            onPress={() => setIsChoosing(true)}
          />
        </ChipGroup>
      )}
      {!subject && (
        <View className="flex-row items-center gap-3 pb-1">
          <Text variant="detail" weight="semibold" tone="muted">
            {t('subjects.name')}
          </Text>
          <TextInput
            label={t('importReview.nameFor', { course: name })}
            value={target.newName}
            hasError={error !== undefined}
            onChangeText={(newName) => onChange({ subjectId: null, newName })}
            className="flex-1"
          />
        </View>
      )}
      {error !== undefined && <FieldError message={error} />}
      {!subject && findTargetSubject(subjects, target) && (
        <Text variant="detail" tone="warning">
          {t('importReview.nameExists')}
        </Text>
      )}
      {storedCount > 0 && (
        <Text variant="detail" tone="muted">
          {t('importReview.storedInGroup', { count: storedCount })}
        </Text>
      )}
      {isChoosing && (
        <SubjectSheet
          nullChoice={{ label: t('subjects.new'), icon: 'add' }}
          onSelect={selectSubject}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
