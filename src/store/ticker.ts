import { getMinuteTick, MINUTE_MS } from '@/domain/dates';
import { completeElapsedSessions, findCurrentSession, getCountdownEnd } from '@/domain/focus/sessions';
import { upsertRows } from '@/domain/tables';

import type { StoreContext } from './context';
import { createTimer } from './timer';

/** Advances `state.now` every minute and when the focus timer ends. It rests in the background. */
export function startTicker({ store, services: { clock }, updateTables }: StoreContext): void {
  const timer = createTimer(clock);

  function handleTick(): void {
    const { isForeground, tables } = store.getState();
    if (!isForeground) return timer.cancel();

    const now = clock.now().getTime();
    const nextMinute = getMinuteTick(now) + MINUTE_MS;
    const countdownEnd = getCountdownEnd(findCurrentSession(tables.sessions), now) ?? Infinity;
    timer.start(handleTick, Math.min(nextMinute, countdownEnd) - now);

    const completedSessions = completeElapsedSessions(tables.sessions, now);
    if (completedSessions.length > 0)
      updateTables(({ sessions }) => ({ sessions: upsertRows(sessions, completedSessions) }));
    else store.setState({ now: Math.max(now, getMinuteTick(now)) });
  }

  store.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground || state.tables.sessions !== previous.tables.sessions)
      handleTick();
  });
}
