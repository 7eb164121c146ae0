import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';

import { DateShortcutChips } from '../assignmentForm/DateShortcutChips';
import { SubjectChips } from '../subjects/SubjectChips';
import { Chip, ChipScroller } from '../ui/Chip';
import { DateTimeTrigger } from '../ui/DateTimeTrigger';
import { Text } from '../ui/Text';

interface MissingFieldPromptProps {
  field: 'subjectId' | 'dueDate';
  onAnswer: (value: string) => void;
}

export function MissingFieldPrompt({ field, onAnswer }: MissingFieldPromptProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const question = t(`quickAdd.question.${field}`);
  useAnnouncement(question);

  return (
    <View role="radiogroup" aria-label={question} className="mb-1 border-b border-raised py-2">
      <Text variant="detail" weight="semibold" tone="accentInk" className="px-5">
        {question}
      </Text>
      <ChipScroller key={field}>
        {field === 'subjectId' ? (
          <SubjectChips onChange={onAnswer} />
        ) : (
          <>
            <DateShortcutChips onChange={onAnswer} />
            <DateTimeTrigger
              mode="date"
              label={t('assignmentForm.dueDate')}
              value={today}
              onChange={onAnswer}
            >
              {(openPicker) => (
                <Chip icon="calendar-outline" text={t('quickAdd.pickDate')} onPress={openPicker} />
              )}
            </DateTimeTrigger>
          </>
        )}
      </ChipScroller>
    </View>
  );
}
