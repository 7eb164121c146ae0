import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type NewTermDraft, SUBJECT_OUTCOMES } from '@/domain/newTerm';
import { useSubject } from '@/hooks/useSubjects';

import { ColorDot } from '../ui/ColorDot';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

/** One entry of the surrounding form's `choices`. */
export function SubjectOutcomeField({ subjectId, index }: { subjectId: string; index: number }): ReactNode {
  const { t } = useTranslation();
  const subject = useSubject(subjectId);
  const { field } = useController<NewTermDraft, `choices.${number}.outcome`>({
    name: `choices.${index}.outcome`,
  });
  if (!subject) return null;

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2 px-1">
        <ColorDot color={subject.color} size={14} />
        <Text weight="semibold" className="flex-1">
          {subject.name}
        </Text>
      </View>
      <SegmentedControl
        label={subject.name}
        options={SUBJECT_OUTCOMES}
        value={field.value}
        getOptionLabel={(outcome) => t(`newTerm.subjectOutcome.${outcome}.label`)}
        onChange={field.onChange}
      />
    </View>
  );
}
