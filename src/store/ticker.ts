import { getMinuteTick, MINUTE_MS } from '@/domain/dates';
import {
  compensateClockChange,
  completeElapsedSessions,
  findCurrentSession,
  getCountdownEnd,
} from '@/domain/focus/sessions';
import type { FocusSession } from '@/domain/schema';
import { upsertRows } from '@/domain/tables';

import type { StoreContext } from './context';
import { createTimer } from './timer';

/** Advances `state.now` every minute and when the focus timer ends. It rests in the background. */
export function startTicker({ store, services: { clock }, updateTables }: StoreContext): void {
  const timer = createTimer(clock);
  let lastTick: { session?: FocusSession; now?: number } = {};

  function handleTick(): void {
    const { isForeground, tables } = store.getState();
    const now = clock.now().getTime();
    const session = findCurrentSession(tables.sessions);
    const observedAt = lastTick.session === session ? lastTick.now : now;
    lastTick = { session, now };
    if (!isForeground) return timer.cancel();

    const nextMinute = getMinuteTick(now) + MINUTE_MS;
    const countdownEnd = getCountdownEnd(session, now) ?? Infinity;
    timer.start(handleTick, Math.min(nextMinute, countdownEnd) - now);

    const compensated = session && compensateClockChange(session, now, observedAt);
    const changedSessions =
      compensated && compensated !== session ? [compensated] : completeElapsedSessions(tables.sessions, now);
    if (changedSessions.length > 0)
      updateTables(({ sessions }) => ({ sessions: upsertRows(sessions, changedSessions) }));
    else store.setState({ now: Math.max(now, getMinuteTick(now)) });
  }

  store.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground || state.tables.sessions !== previous.tables.sessions)
      handleTick();
  });
}
