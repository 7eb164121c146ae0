import { createStore } from 'zustand/vanilla';

import { evaluateAchievements } from '@/domain/achievements';
import { localizeDueInstants } from '@/domain/assignments/due';
import type { DeviceState, Tables, WriteContext } from '@/domain/schema';
import { describeAchievement } from '@/locales/descriptions';
import type { Services } from '@/services';

import { createInitialState, type PlannerState, type PlannerStore } from './state';
import { createTimer } from './timer';

const NOTICE_DURATION_MS = 4000;

/** What actions and followers share. */
export interface StoreContext {
  store: PlannerStore;
  services: Services;
  /** Applies a change to any number of tables as one state update. */
  updateTables(getChanges: (tables: Tables, write: WriteContext) => Partial<Tables>): void;
  /** Replaces every table, as a load, import or erase does, and makes the app ready. */
  replaceTables(tables: Tables, device?: DeviceState): void;
  updateDevice(changes: DeviceState): void;
  createWriteContext(): WriteContext;
  showNotice(message: string): void;
}

export function createStoreContext(services: Services): StoreContext {
  const store = createStore<PlannerState>(() => createInitialState(services));
  const noticeTimer = createTimer(services.clock);

  function createWriteContext(): WriteContext {
    return { now: services.clock.now(), createId: services.system.createId };
  }

  return {
    store,
    services,
    createWriteContext,

    updateTables(getChanges) {
      const write = createWriteContext();
      const { tables } = store.getState();
      store.setState({ tables: { ...tables, ...getChanges(tables, write) }, now: write.now.getTime() });
    },

    replaceTables(newTables, device = store.getState().device) {
      const now = services.clock.now();
      const tables = { ...newTables, assignments: localizeDueInstants(newTables.assignments) };
      // Evaluated here, so that what the data had already earned unlocks without an animation.
      const { achievements } = evaluateAchievements(tables, now, describeAchievement);
      store.setState({
        status: 'ready',
        tables: { ...tables, achievements },
        device,
        now: now.getTime(),
        deletions: [],
        pendingUnlocks: [],
        lastGoodCopy: null,
      });
    },

    updateDevice(changes) {
      store.setState(({ device }) => ({ device: { ...device, ...changes } }));
    },

    showNotice(message) {
      store.setState({ notice: message });
      noticeTimer.start(() => store.setState({ notice: null }), NOTICE_DURATION_MS);
    },
  };
}
