import { type ReactNode, useState } from 'react';

import { listFollowingOccurrences, type Occurrence } from '@/domain/assignments/series';
import { findById } from '@/domain/tables';
import { describeRepeat } from '@/formatting/repeatDescriptions';
import { useActions, useFormatter, useTable } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { ValueRow } from '../ValueRow';
import { SeriesRepeatSheet } from './SeriesRepeatSheet';

/** The repeat of a stored series. Its sheet saves by itself, apart from the form. */
export function SeriesRepeatRow({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { extendSeries } = useActions();
  const formatter = useFormatter();
  const assignments = useTable('assignments');
  const series = findById(useTable('series'), occurrence.seriesId);
  const [isOpen, setIsOpen] = useState(false);
  if (!series) return null;
  const sentence = describeRepeat(series, series.startDate, formatter);
  const precedesRule = occurrence.ruleDate < series.startDate;

  return (
    <>
      <ValueRow
        icon="repeat"
        label={t('series.repeat')}
        valueText={
          precedesRule
            ? t('series.startsLater', { sentence, date: formatter.formatDayAndMonth(series.startDate) })
            : sentence
        }
        onPress={() => setIsOpen(true)}
      />
      {listFollowingOccurrences(assignments, occurrence).length === 0 && (
        <ChipGroup>
          <Text variant="detail" tone="warning">
            {t('series.isLast')}
          </Text>
          <Chip text={t('series.extend')} onPress={() => extendSeries(occurrence.id)} />
        </ChipGroup>
      )}
      {isOpen && (
        <SeriesRepeatSheet
          target={{ series, anchor: occurrence, assignments }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
