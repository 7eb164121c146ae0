import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { createEntryDraft, type QuickAddEntry } from '@/domain/quickAdd/entry';
import type { QuickAddResult } from '@/domain/quickAdd/parseQuickAdd';
import { MAX_TITLE_LENGTH } from '@/domain/schema';
import { useTable } from '@/hooks/usePlanner';
import { useReminderForecast } from '@/hooks/useReminderForecast';
import { t } from '@/locales/i18n';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function ReminderForecast({ draft }: { draft: AssignmentDraft }): ReactNode {
  const { text, isWarning, onPress } = useReminderForecast(draft);
  const tone = isWarning ? 'warning' : 'muted';
  const line = (
    <View className="max-w-full flex-row items-center gap-1 pt-1">
      <Icon name={isWarning ? 'notifications-off-outline' : 'notifications-outline'} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {isWarning ? text : t('quickAdd.firstReminder', { time: text })}
      </Text>
      {onPress && (
        <Text variant="caption" weight="semibold" tone="accentInk" className="ml-1 shrink">
          {t('permission.openSettings')}
        </Text>
      )}
    </View>
  );

  if (!onPress) return line;
  return (
    <Touchable label={`${text}. ${t('permission.openSettings')}`} onPress={onPress} className="max-w-full">
      {line}
    </Touchable>
  );
}

/** The title that the line gives, where it differs, and when the student will first hear about the work. */
export function QuickAddSummary({
  entry,
  result,
}: {
  entry: QuickAddEntry;
  result: QuickAddResult;
}): ReactNode {
  const draft = createEntryDraft(entry, result, useTable('settings').defaultOffsets);
  const { title } = result;
  const isShortened = title.length > MAX_TITLE_LENGTH;

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {(isShortened || title !== entry.text.trim()) && (
        <Text variant="caption" tone="muted" numberOfLines={1} className="pt-1">
          {isShortened ? t('quickAdd.longTitle') : t('quickAdd.title', { title })}
        </Text>
      )}
      {draft && <ReminderForecast draft={draft} />}
    </View>
  );
}
