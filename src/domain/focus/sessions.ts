import * as z from 'zod';

import { HOUR_MS, MINUTE_MS, SECOND_MS, toDateString, toInstant } from '../dates';
import { decimalTextSchema } from '../decimal';
import { type FocusSession, type TimerLengths, timerMinutesSchema, type WriteContext } from '../schema';

const MIN_COUNTED_SECONDS = 60;
const BREAK_OFFER_DURATION_MS = HOUR_MS;

export const TIMER_PRESETS = [
  { focusMinutes: 25, breakMinutes: 5 },
  { focusMinutes: 50, breakMinutes: 10 },
] as const satisfies TimerLengths[];

const minutesTextSchema = decimalTextSchema.pipe(timerMinutesSchema);
export const timerLengthsFormSchema = z.object({
  focusMinutes: minutesTextSchema,
  breakMinutes: minutesTextSchema,
});

export type FocusPhase = 'idle' | 'running' | 'paused' | 'finished' | 'break';

export function startSession(
  lengths: TimerLengths,
  subjectId: string | null,
  { now, createId }: WriteContext,
): FocusSession {
  return {
    id: createId(),
    subjectId,
    plannedMinutes: lengths.focusMinutes,
    actualSeconds: 0,
    startedAt: now.toISOString(),
    endedAt: null,
    state: 'running',
    breakMinutes: lengths.breakMinutes,
  };
}

function getIntervalStart(session: FocusSession): number {
  return Date.parse(session.resumedAt ?? session.startedAt);
}

/** When a running session reaches its planned length. */
export function getSessionEnd(session: FocusSession): number {
  return getIntervalStart(session) + session.plannedMinutes * MINUTE_MS - session.actualSeconds * SECOND_MS;
}

function getElapsedSeconds(session: FocusSession, now: number): number {
  if (session.state !== 'running') return session.actualSeconds;
  // The device clock can be set back while a session runs.
  const intervalSeconds = Math.max(0, Math.floor((now - getIntervalStart(session)) / SECOND_MS));
  return Math.min(session.plannedMinutes * 60, session.actualSeconds + intervalSeconds);
}

export function isSessionActive({ state }: FocusSession): boolean {
  return state === 'running' || state === 'paused';
}

export function pauseSession(session: FocusSession, now: number): FocusSession {
  if (session.state !== 'running') return session;
  return { ...session, state: 'paused', actualSeconds: getElapsedSeconds(session, now) };
}

export function resumeSession(session: FocusSession, now: number): FocusSession {
  return session.state === 'paused' ? { ...session, state: 'running', resumedAt: toInstant(now) } : session;
}

export function stopSession(session: FocusSession, now: number): FocusSession {
  if (!isSessionActive(session)) return session;
  const actualSeconds = getElapsedSeconds(session, now);
  const state = actualSeconds < MIN_COUNTED_SECONDS ? 'abandoned' : 'completed';
  return { ...session, state, actualSeconds, endedAt: toInstant(now), resumedAt: undefined };
}

/** Running sessions whose time is up, completed as of their planned end. */
export function completeElapsedSessions(sessions: FocusSession[], now: number): FocusSession[] {
  return sessions
    .filter((session) => session.state === 'running' && getSessionEnd(session) <= now)
    .map((session) => stopSession(session, getSessionEnd(session)));
}

export function startBreak(session: FocusSession, now: number): FocusSession {
  if (!session.breakMinutes) return session;
  return { ...session, breakEndsAt: toInstant(now + session.breakMinutes * MINUTE_MS) };
}

export function skipBreak(session: FocusSession): FocusSession {
  return { ...session, breakMinutes: undefined, breakEndsAt: undefined };
}

export function findCurrentSession(sessions: FocusSession[]): FocusSession | undefined {
  return sessions.find(isSessionActive) ?? sessions.at(-1);
}

export function getFocusPhase(session: FocusSession | undefined, now: number): FocusPhase {
  if (!session || session.state === 'abandoned') return 'idle';
  if (session.state !== 'completed') return session.state;
  if (session.breakEndsAt) return Date.parse(session.breakEndsAt) > now ? 'break' : 'idle';
  const endedRecently =
    session.endedAt !== null && now - Date.parse(session.endedAt) < BREAK_OFFER_DURATION_MS;
  return session.breakMinutes && endedRecently ? 'finished' : 'idle';
}

/** When the running session or break ends, or null if nothing counts down. */
export function getCountdownEnd(session: FocusSession | undefined, now: number): number | null {
  if (session?.state === 'running') return getSessionEnd(session);
  const breakEnd = session?.breakEndsAt ? Date.parse(session.breakEndsAt) : null;
  return breakEnd !== null && breakEnd > now ? breakEnd : null;
}

/** When the running interval or the break began. */
function getCountdownStart(session: FocusSession, countdownEnd: number): number {
  return session.state === 'running'
    ? getIntervalStart(session)
    : countdownEnd - (session.breakMinutes ?? 0) * MINUTE_MS;
}

/**
 * Moves a countdown back with a device clock that was set back, so that the time left never grows.
 * `observedAt` is the clock's last reading during this countdown. Returns `session` if nothing moves.
 */
export function compensateClockChange(session: FocusSession, now: number, observedAt = now): FocusSession {
  const countdownEnd = getCountdownEnd(session, now);
  if (countdownEnd === null) return session;
  const countdownStart = getCountdownStart(session, countdownEnd);
  const shiftMs = now - Math.max(countdownStart, observedAt);
  if (shiftMs >= 0) return session;
  return session.state === 'running'
    ? { ...session, resumedAt: toInstant(countdownStart + shiftMs) }
    : { ...session, breakEndsAt: toInstant(countdownEnd + shiftMs) };
}

/** The seconds that the timer shows: the time left, or the length of what starts next. */
export function getDisplayedSeconds(
  session: FocusSession | undefined,
  lengths: TimerLengths,
  now: number,
): number {
  const countdownEnd = getCountdownEnd(session && compensateClockChange(session, now), now);
  if (countdownEnd !== null) return Math.max(0, Math.ceil((countdownEnd - now) / SECOND_MS));
  if (session?.state === 'paused') return Math.max(0, session.plannedMinutes * 60 - session.actualSeconds);
  if (session?.breakMinutes && getFocusPhase(session, now) === 'finished') return session.breakMinutes * 60;
  return lengths.focusMinutes * 60;
}

/** A session counts on the day when it would have ended without pauses. */
export function countSessionsOn(sessions: FocusSession[], date: string): number {
  return sessions.filter(
    ({ state, startedAt, actualSeconds }) =>
      state === 'completed' && toDateString(Date.parse(startedAt) + actualSeconds * SECOND_MS) === date,
  ).length;
}
