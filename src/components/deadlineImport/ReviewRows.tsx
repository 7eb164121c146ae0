import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Cancellation, Correction, ReviewItem } from '@/domain/deadlineImport/review';
import type { UnreadEntry } from '@/domain/deadlineImport/source';
import { describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';
import { useFormatter } from '@/hooks/usePlanner';
import { useSubject } from '@/hooks/useSubjects';

import { IconButton } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { Text, type Tone } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SelectableRowProps {
  title: string;
  detail: string;
  remarks: string;
  remarkTone?: Tone;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function SelectableRow({
  title,
  detail,
  remarks,
  remarkTone = 'warning',
  isSelected,
  ...props
}: SelectableRowProps): ReactNode {
  return (
    <Checkbox label={joinDetails([title, detail, remarks])} isChecked={isSelected} {...props}>
      <View className="flex-1 py-2">
        <Text numberOfLines={2}>{title}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
        {remarks !== '' && (
          <Text variant="caption" tone={remarkTone}>
            {remarks}
          </Text>
        )}
      </View>
    </Checkbox>
  );
}

interface ReviewItemRowProps {
  item: ReviewItem;
  isSelected: boolean;
  onSelect: (items: ReviewItem[], isSelected: boolean) => void;
  onEdit: (item: ReviewItem) => void;
  onCorrect: (item: ReviewItem, correction: Correction) => void;
}

export const ReviewItemRow = memo(function ReviewItemRow({
  item,
  isSelected,
  onSelect,
  onEdit,
  onCorrect,
}: ReviewItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDue } = useFormatter();
  const { deadline, status, match, correction } = item;
  // Other rows go to the subject in their group's header.
  const subject = useSubject(match?.assignment.subjectId ?? correction?.target?.subjectId ?? undefined);
  const subjectName = subject ? describeSubject(subject) : correction?.target?.newName;
  const title = match?.assignment.title ?? item.title;
  const remarks = match
    ? [
        status === 'moved'
          ? t('importReview.movedFrom', { due: formatDue(match.assignment) })
          : t('importReview.stored'),
      ]
    : [
        status === 'past' && t('importReview.past'),
        deadline.isDamaged && t('importReview.damaged'),
        deadline.isTitleShortened && t('importReview.titleShortened'),
        deadline.areNotesShortened && t('importReview.notesShortened'),
      ];

  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1">
          <SelectableRow
            title={title}
            detail={joinDetails([subjectName, formatDue(item.due)])}
            remarks={joinDetails(remarks)}
            isSelected={isSelected}
            disabled={status === 'stored'}
            onPress={() => onSelect([item], !isSelected)}
          />
        </View>
        {(!match || correction) && (
          <IconButton
            variant="plain"
            icon="create-outline"
            label={t('importReview.edit', { title })}
            onPress={() => onEdit(item)}
          />
        )}
      </View>
      {match?.isCertain === false && (
        <Touchable
          label={`${t('importReview.addSeparately')}, ${title}`}
          onPress={() => onCorrect(item, { isSeparate: true })}
          className="justify-center pb-2 pl-12"
        >
          <Text variant="detail" weight="semibold" tone="accentInk">
            {t('importReview.addSeparately')}
          </Text>
        </Touchable>
      )}
    </View>
  );
});

interface CancellationRowProps extends Cancellation {
  isSelected: boolean;
  onToggle: (assignmentId: string) => void;
}

export function CancellationRow({
  assignment,
  isExplicit,
  isSelected,
  onToggle,
}: CancellationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDue } = useFormatter();
  const subject = useSubject(assignment.subjectId);
  return (
    <SelectableRow
      title={assignment.title}
      detail={joinDetails([subject && describeSubject(subject), formatDue(assignment)])}
      remarks={joinDetails([
        t(isExplicit ? 'importReview.cancelled' : 'importReview.missing'),
        isSelected && t('importReview.willBeDeleted'),
      ])}
      remarkTone={isSelected ? 'danger' : 'warning'}
      isSelected={isSelected}
      onPress={() => onToggle(assignment.id)}
    />
  );
}

export function UnreadRow({ text, error }: UnreadEntry): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row gap-3 px-3 py-2">
      <Icon name="help-circle-outline" size={24} tone="muted" />
      <View className="flex-1 justify-center">
        <Text selectable variant="detail" numberOfLines={6}>
          {text}
        </Text>
        {error && (
          <Text variant="caption" tone="warning">
            {t(`importReview.eventError.${error.code}`, { detail: error.detail })}
          </Text>
        )}
      </View>
    </View>
  );
}
