import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLessonWeekdays, type TimetableWeek } from '@/domain/lessons';
import type { Subject, WeekParity } from '@/domain/schema';
import { useActions, useFormatter } from '@/hooks/usePlanner';

import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface LessonRowProps {
  subject: Subject;
  weekdays: number[];
  week: TimetableWeek;
  weekAParity?: WeekParity;
}

/** One subject's days. They wrap under its name where both do not fit. */
export const LessonRow = memo(function LessonRow({
  subject,
  weekdays,
  week,
  weekAParity,
}: LessonRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { toggleLessonDay } = useActions();
  const lessonWeekdays = getLessonWeekdays(subject, week, weekAParity);
  // Seven 44 dp targets need part of the gutter on a 320 dp screen.
  const marginClass = weekdays.length === 7 ? '-mx-2.5' : '-mx-0.5';

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 border-b border-raised py-1">
      <View className="grow-[100] basis-28 flex-row items-center gap-2 py-1">
        <ColorDot color={subject.color} />
        <Text variant="detail" weight="semibold" numberOfLines={2} className="flex-1">
          {subject.name}
        </Text>
      </View>
      <View className={`shrink grow flex-row flex-wrap ${marginClass}`}>
        {weekdays.map((weekday) => {
          const hasLesson = lessonWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              label={t('lessons.cell', { subject: subject.name, day: formatWeekday(weekday, 'longWeekday') })}
              aria-checked={hasLesson}
              onPress={() => toggleLessonDay(subject.id, weekday, week)}
              className="grow p-0.5"
            >
              <View
                className={`min-h-10 items-center justify-center rounded-field px-1 ${hasLesson ? 'bg-accent' : 'bg-raised'}`}
              >
                <Text
                  variant="caption"
                  weight={hasLesson ? 'bold' : 'regular'}
                  tone={hasLesson ? 'onAccent' : 'muted'}
                >
                  {formatWeekday(weekday, 'weekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});
