import { MINUTE_MS } from '@/domain/dates';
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
    // One millisecond into the minute, because an item is overdue only after its due moment.
    const nextMinute = now - (now % MINUTE_MS) + MINUTE_MS + 1;
    const countdownEnd = getCountdownEnd(findCurrentSession(tables.sessions), now) ?? Infinity;
    timer.start(handleTick, Math.min(nextMinute, countdownEnd) - now);

    const completedSessions = completeElapsedSessions(tables.sessions, now);
    if (completedSessions.length > 0)
      updateTables(({ sessions }) => ({ sessions: upsertRows(sessions, completedSessions) }));
    else store.setState({ now });
  }

  store.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground || state.tables.sessions !== previous.tables.sessions)
      handleTick();
  });
}
