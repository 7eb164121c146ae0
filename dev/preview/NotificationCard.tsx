import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { t } from '@/locales/i18n';

import type { MemoryScheduler } from '../standIns/memoryScheduler';

/** Shows the latest delivered notification, as a phone's banner would. */
export function NotificationCard({ scheduler }: { scheduler: MemoryScheduler }): ReactNode {
  const delivered = useStore(scheduler.state, (state) => state.delivered);
  const notification = delivered.at(-1);
  if (!notification) return null;

  return (
    <section className="notifications" aria-label="Notification">
      <div className="notification">
        <button className="content" onClick={() => scheduler.respond(notification, 'open')}>
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
        {notification.assignmentId &&
          (['done', 'snooze'] as const).map((action) => (
            <button key={action} className="action" onClick={() => scheduler.respond(notification, action)}>
              {t(`notification.button.${action}`)}
            </button>
          ))}
        <button className="action" onClick={() => scheduler.state.setState({ delivered: [] })}>
          {delivered.length > 1 ? `Dismiss all ${delivered.length}` : 'Dismiss'}
        </button>
      </div>
    </section>
  );
}
