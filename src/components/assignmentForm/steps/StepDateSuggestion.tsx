import type { ReactNode } from 'react';

import { toDateString } from '@/domain/dates';
import { findDeadline } from '@/domain/parsing/findDeadline';
import { removeSpans } from '@/domain/parsing/spans';
import type { Step } from '@/domain/schema';
import { collapseWhitespace } from '@/domain/text';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Chip, ChipGroup } from '../../ui/Chip';

interface StepDateSuggestionProps {
  title: string;
  dueDate: string;
  onAccept: (changes: Pick<Step, 'title' | 'date'>) => void;
}

/** Offers a day that was typed into a step, as in "Outline on friday". */
export function StepDateSuggestion({ title, dueDate, onAccept }: StepDateSuggestionProps): ReactNode {
  const { formatDate, isDayFirst } = useFormatter();
  const now = new Date(useCurrentMinute());
  const line = collapseWhitespace(title);
  const {
    dueDate: certainDate,
    dateSpans,
    dateSuggestion,
  } = findDeadline(line, { now, dayFirst: isDayFirst() });
  const match = certainDate ? { value: certainDate, spans: dateSpans } : dateSuggestion;
  if (!match || match.value < toDateString(now) || match.value > dueDate) return null;
  return (
    <ChipGroup>
      <Chip
        icon="calendar-outline"
        text={t('steps.planFor', { date: formatDate(match.value) })}
        onPress={() => onAccept({ title: removeSpans(line, match.spans) || line, date: match.value })}
      />
    </ChipGroup>
  );
}
