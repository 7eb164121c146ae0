import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedNotification } from '@/domain/reminders/planReminders';
import { isAfterDeadline } from '@/domain/reminders/reminderTimes';
import { describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';
import { describeNotification } from '@/formatting/notificationDescriptions';
import { useFormatter } from '@/hooks/usePlanner';

import { SettingRow } from '../ui/SettingRow';

interface UpcomingRowProps {
  notification: PlannedNotification;
  /** False while the device has no slot for it. */
  isScheduled: boolean;
}

export function UpcomingRow({ notification, isScheduled }: UpcomingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const moment = formatter.formatMoment(notification.fireAt);
  const slotNote = !isScheduled && t('upcoming.waiting');

  if (notification.kind === 'assignment') {
    const { title, subject, assignmentId, fireAt } = notification;
    const deadlineNote = isAfterDeadline(notification, Date.parse(fireAt)) && t('reminders.afterDeadline');
    return (
      <SettingRow
        icon="notifications-outline"
        label={title}
        detail={joinDetails([moment, describeSubject(subject), deadlineNote, slotNote])}
        onPress={() => navigation.navigate('AssignmentEdit', { assignmentId })}
      />
    );
  }

  const { title, body } = describeNotification(notification, formatter);
  if (notification.kind !== 'summary')
    return <SettingRow icon="timer-outline" label={title} detail={moment} />;
  const heading = joinDetails([moment, t('homeworkTime.summary'), slotNote]);
  return <SettingRow icon="today-outline" label={title} detail={`${heading}\n${body}`} />;
}
