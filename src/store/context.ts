import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { evaluateAchievements, retainDeletedCredits } from '@/domain/achievements';
import { localizeDueInstants } from '@/domain/assignments/due';
import { createErrorReport } from '@/domain/errorReport';
import { alignLinkedMarks } from '@/domain/markLinks';
import type { DeviceState, Tables, WriteContext } from '@/domain/schema';
import { assertValidChange } from '@/domain/validation';
import { describeAchievement, describeRefusedChange } from '@/formatting/descriptions';
import type { Services } from '@/services';

import { createInitialState, type PlannerState, type PlannerStore } from './state';
import { createTimer } from './timer';
import { pruneUndoStack, pushUndoEntry, type UndoLabel } from './undoStack';

const NOTICE_DURATION_MS = 4000;

/** What actions and followers share. */
export interface StoreContext {
  store: PlannerStore;
  services: Services;
  /**
   * Applies a change to any number of tables as one state update, and offers to undo it if `undoLabel`
   * is given. Returns false, with a notice and no change, if the result would be invalid.
   */
  updateTables(
    getChanges: (tables: Tables, write: WriteContext) => Partial<Tables>,
    undoLabel?: UndoLabel,
  ): boolean;
  /** Replaces every table with validated ones, as a load, restore or erase does, and makes the app ready. */
  replaceTables(tables: Tables, options?: { device?: DeviceState; undoLabel?: UndoLabel }): void;
  updateDevice(changes: DeviceState): void;
  createWriteContext(): WriteContext;
  showNotice(message: string, noticeLink?: PlannerState['noticeLink']): void;
  logError(operation: string, error: unknown): void;
}

export function createStoreContext(services: Services): StoreContext {
  const store = createStore<PlannerState>(() => createInitialState(services));
  const noticeTimer = createTimer(services.clock);

  function createWriteContext(): WriteContext {
    return { now: services.clock.now(), createId: services.system.createId };
  }

  function showNotice(message: string, noticeLink: PlannerState['noticeLink'] = null): void {
    store.setState({ notice: message, noticeLink });
    noticeTimer.start(() => store.setState({ notice: null }), NOTICE_DURATION_MS);
  }

  function logError(operation: string, error: unknown): void {
    const report = createErrorReport(error, store.getState().tables);
    services.errorLog.appendEntry(`${services.clock.now().toISOString()} ${operation}\n${report}`);
  }

  return {
    store,
    services,
    createWriteContext,
    showNotice,
    logError,

    updateTables(getChanges, undoLabel) {
      const write = createWriteContext();
      const now = write.now.getTime();
      const { tables: before, undoStack } = store.getState();
      const requested = { ...before, ...getChanges(before, write) };
      if (shallow(before, requested)) return true;
      const after = retainDeletedCredits(before, alignLinkedMarks(before, requested));
      try {
        assertValidChange(before, after);
      } catch (error) {
        logError('updateTables', error);
        showNotice(describeRefusedChange(error));
        return false;
      }
      store.setState({
        tables: after,
        now,
        undoStack: undoLabel
          ? pushUndoEntry(undoStack, undoLabel, { before, after }, now)
          : pruneUndoStack(undoStack, after, now),
      });
      return true;
    },

    replaceTables(newTables, { device = store.getState().device, undoLabel } = {}) {
      const now = services.clock.now();
      const tables = { ...newTables, assignments: localizeDueInstants(newTables.assignments) };
      // Evaluated here, so that what the data had already earned unlocks without an animation.
      const { achievements } = evaluateAchievements(tables, now, describeAchievement);
      const change = { before: store.getState().tables, after: { ...tables, achievements } };
      store.setState({
        status: 'ready',
        tables: change.after,
        device,
        now: now.getTime(),
        undoStack: undoLabel ? pushUndoEntry([], undoLabel, change, now.getTime()) : [],
        pendingUnlocks: [],
        recovery: null,
      });
    },

    updateDevice(changes) {
      store.setState(({ device }) => ({ device: { ...device, ...changes } }));
    },
  };
}
