import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addDays, listWeekdays } from '@/domain/dates';
import { getTimetableWeekStart, getWeekParity, TIMETABLE_WEEKS, type TimetableWeek } from '@/domain/lessons';
import type { Subject } from '@/domain/schema';
import { useToday } from '@/hooks/useClock';
import { useActions, useFormatter, useTable } from '@/hooks/usePlanner';

import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { LessonRow } from './LessonRow';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

function hasWeekendLesson({ lessonDays }: Subject): boolean {
  const weekdays = lessonDays ? [...lessonDays.even, ...lessonDays.odd] : [];
  return weekdays.some((weekday) => !MONDAY_TO_FRIDAY.includes(weekday));
}

export function LessonGrid({ subjects }: { subjects: Subject[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatter();
  const { toggleTwoWeekTimetable, swapTimetableWeeks } = useActions();
  const { weekAParity } = useTable('settings');
  const today = useToday();
  const weekStart = getTimetableWeekStart(today);
  const isThisWeekA = weekAParity === undefined || weekAParity === getWeekParity(today);
  const [week, setWeek] = useState<TimetableWeek>(isThisWeekA ? 'A' : 'B');

  // A weekend lesson sets deadlines, so its column cannot be hidden.
  const isWeekendRequired = subjects.some(hasWeekendLesson);
  const [isWeekendEnabled, setIsWeekendEnabled] = useState(isWeekendRequired);
  const showsWeekend = isWeekendRequired || isWeekendEnabled;
  const weekdays = useMemo(
    () => (showsWeekend ? listWeekdays(locale.firstWeekday) : MONDAY_TO_FRIDAY),
    [showsWeekend, locale.firstWeekday],
  );

  return (
    <>
      <Text variant="detail" tone="muted">
        {t('lessons.intro')}
      </Text>
      <SwitchRow
        label={t('lessons.twoWeeks')}
        detail={t('lessons.twoWeeksDetail')}
        value={weekAParity !== undefined}
        onChange={toggleTwoWeekTimetable}
      />
      {weekAParity && (
        <>
          <SwitchRow
            label={t('lessons.thisWeekIsA')}
            detail={t('lessons.thisWeekDetail', {
              start: formatDate(weekStart),
              end: formatDate(addDays(weekStart, 6)),
              week: isThisWeekA ? 'A' : 'B',
            })}
            value={isThisWeekA}
            onChange={swapTimetableWeeks}
          />
          <SegmentedControl
            label={t('lessons.weeks')}
            options={TIMETABLE_WEEKS}
            value={week}
            getOptionLabel={(option) => t('lessons.week', { week: option })}
            onChange={setWeek}
          />
        </>
      )}
      <View>
        {subjects.map((subject) => (
          <LessonRow
            key={subject.id}
            subject={subject}
            weekdays={weekdays}
            week={week}
            weekAParity={weekAParity}
          />
        ))}
      </View>
      {!isWeekendRequired && (
        <SwitchRow label={t('lessons.showWeekend')} value={isWeekendEnabled} onChange={setIsWeekendEnabled} />
      )}
    </>
  );
}
