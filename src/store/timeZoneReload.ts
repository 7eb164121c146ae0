import type { StoreContext } from './context';
import type { Persistence } from './persistence/persistence';
import type { PlannerState } from './state';

function canReload(state: PlannerState): boolean {
  const hasTransientState =
    state.openFormCount > 0 || state.undoStack.length > 0 || state.navigationRequest !== null;
  return state.status === 'ready' && state.isForeground && !state.hasSaveFailed && !hasTransientState;
}

/**
 * Hermes caches the zone offset, so only a new runtime sees a time-zone change.
 * This reloads the app as soon as doing so loses nothing.
 */
export function reloadOnTimeZoneChange(
  { store, services: { system, clock } }: StoreContext,
  persistence: Persistence,
): void {
  let needsReload = false;

  async function reloadIfSafe(): Promise<void> {
    const { tables } = store.getState();
    const isSaved = await persistence.flush();
    const state = store.getState();
    if (!needsReload || !isSaved || state.tables !== tables || !canReload(state)) return;
    needsReload = false;
    await system.reloadApp();
  }

  store.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) needsReload = system.hasTimeZoneChanged();
    if (needsReload && canReload(state)) clock.setTimeout(reloadIfSafe, 0);
  });
}
