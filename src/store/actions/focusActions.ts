import {
  findCurrentSession,
  isSessionActive,
  pauseSession,
  resumeSession,
  skipBreak,
  startBreak,
  startSession,
  stopSession,
} from '@/domain/focus/sessions';
import type { FocusSession, TimerLengths } from '@/domain/schema';
import { findById, upsertRows } from '@/domain/tables';

import type { StoreContext } from '../context';

export interface FocusActions {
  startSession(lengths: TimerLengths, subjectId: string | null): void;
  pauseSession(): void;
  resumeSession(): void;
  stopSession(): void;
  startBreak(): void;
  skipBreak(): void;
}

export function createFocusActions({ updateTables }: StoreContext): FocusActions {
  function updateCurrentSession(transition: (session: FocusSession, now: number) => FocusSession): void {
    updateTables(({ sessions }, { now }) => {
      const session = findCurrentSession(sessions);
      return session ? { sessions: upsertRows(sessions, [transition(session, now.getTime())]) } : {};
    });
  }

  return {
    startSession: (lengths, subjectId) =>
      updateTables(({ sessions, subjects }, write) => {
        if (sessions.some(isSessionActive)) return {};
        return {
          sessions: [...sessions, startSession(lengths, findById(subjects, subjectId)?.id ?? null, write)],
        };
      }),
    pauseSession: () => updateCurrentSession(pauseSession),
    resumeSession: () => updateCurrentSession(resumeSession),
    stopSession: () => updateCurrentSession(stopSession),
    startBreak: () => updateCurrentSession(startBreak),
    skipBreak: () => updateCurrentSession(skipBreak),
  };
}
