import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CourseTarget, findTargetError } from '@/domain/schoolCalendar/review';
import { useSubject } from '@/hooks/useSubjects';
import { describeValidationError } from '@/locales/descriptions';

import { SubjectSheet } from '../subjects/SubjectSheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

interface CourseHeaderProps {
  courseName: string;
  target: CourseTarget;
  onChange: (target: CourseTarget) => void;
}

/** A course's name, and the subject that its items go to. */
export function CourseHeader({ courseName, target, onChange }: CourseHeaderProps): ReactNode {
  const { t } = useTranslation();
  const subject = useSubject(target.subjectId);
  const [isChoosing, setIsChoosing] = useState(false);
  const targetName = subject?.name ?? t('subjects.new');
  const error = describeValidationError(findTargetError(target));

  return (
    <View className="mt-3 gap-1 border-t border-raised pb-1 pt-4">
      <Text role="heading" variant="heading" numberOfLines={3}>
        {courseName}
      </Text>
      <ChipGroup>
        <Chip
          text={targetName}
          label={t('calendarImport.subjectFor', { course: courseName, subject: targetName })}
          dotColor={subject?.color}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosing(true)}
        />
        {!subject && (
          <TextInput
            label={t('calendarImport.nameFor', { course: courseName })}
            value={target.newName}
            hasError={error !== undefined}
            onChangeText={(newName) => onChange({ subjectId: null, newName })}
            className="grow basis-32"
          />
        )}
      </ChipGroup>
      {error !== undefined && <FieldError message={error} />}
      {isChoosing && (
        <SubjectSheet
          nullChoice={{ label: t('subjects.new'), icon: 'add' }}
          onSelect={(subjectId) => onChange({ ...target, subjectId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
