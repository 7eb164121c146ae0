import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { hasLessonDays } from '@/domain/lessons';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';
import type { RequiredField } from '@/hooks/useQuickAdd';
import { useSubject } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { DateShortcutChips } from '../assignmentForm/DateShortcutChips';
import { SubjectChips } from '../subjects/SubjectChips';
import { Chip, ChipGroup } from '../ui/Chip';
import { DateTimeTrigger } from '../ui/DateTimeTrigger';
import { Text } from '../ui/Text';
import type { QuickAddViewProps } from './QuickAddChips';

/** The answers scroll only when they need more of the window than this. */
const MAX_WINDOW_FRACTION = 0.55;

function DateAnswers({ model, result }: QuickAddViewProps): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { subjectId, suggestedDate } = result;
  const subject = useSubject(subjectId);
  const submitDate = (date: string): void => model.submitAnswer('dueDate', date);

  return (
    <>
      {suggestedDate !== null && (
        <Chip role="radio" text={formatDate(suggestedDate)} onPress={model.submitSuggestedDate} />
      )}
      <DateShortcutChips subjectId={subjectId} onChange={submitDate} />
      <DateTimeTrigger mode="date" label={t('assignmentForm.dueDate')} value={today} onChange={submitDate}>
        {(openPicker) => <Chip icon="calendar-outline" text={t('quickAdd.pickDate')} onPress={openPicker} />}
      </DateTimeTrigger>
      {!hasLessonDays(subject) && (
        <Chip
          icon="grid-outline"
          text={t('lessons.offer')}
          onPress={() => navigation.navigate('LessonDays')}
        />
      )}
    </>
  );
}

export function MissingFieldPrompt({
  field,
  model,
  result,
}: QuickAddViewProps & { field: RequiredField }): ReactNode {
  const { height } = useWindowDimensions();
  const question = t(`quickAdd.question.${field}`);
  useAnnouncement(question);

  return (
    <View className="mb-1 border-b border-raised px-4 py-2">
      <Text variant="detail" weight="semibold" tone="accentInk" className="px-1">
        {question}
      </Text>
      <ScrollView
        key={field}
        keyboardShouldPersistTaps="always"
        keyboardDismissMode="on-drag"
        style={{ maxHeight: height * MAX_WINDOW_FRACTION }}
      >
        <ChipGroup role="radiogroup" aria-label={question}>
          {field === 'subjectId' ? (
            <SubjectChips onChange={(subjectId) => model.submitAnswer(field, subjectId)} />
          ) : (
            <DateAnswers model={model} result={result} />
          )}
        </ChipGroup>
      </ScrollView>
    </View>
  );
}
