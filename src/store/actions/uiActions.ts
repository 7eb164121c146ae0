import type { StoreContext } from '../context';
import type { NavigationRequest } from '../state';

export interface UiActions {
  showNotice(message: string): void;
  dismissNotice(): void;
  setNavigationRequest(request: NavigationRequest | null): void;
  logError(operation: string, error: unknown): void;
  dismissUnlock(): void;
  dismissLoadedCopy(): void;
  dismissGestureHint(): void;
  /** Postpones an app reload until the returned function is called. */
  registerOpenForm(): () => void;
}

export function createUiActions({ store, showNotice, logError, updateDevice }: StoreContext): UiActions {
  return {
    showNotice,
    dismissNotice() {
      if (store.getState().notice !== null) store.setState({ notice: null });
    },
    logError,
    dismissLoadedCopy: () => store.setState({ loadedCopySavedAt: null }),
    dismissGestureHint() {
      if (!store.getState().device.isGestureHintDismissed) updateDevice({ isGestureHintDismissed: true });
    },
    setNavigationRequest: (navigationRequest) => store.setState({ navigationRequest }),
    dismissUnlock: () =>
      store.setState(({ pendingUnlocks }) => ({ pendingUnlocks: pendingUnlocks.slice(1) })),
    registerOpenForm() {
      store.setState(({ openFormCount }) => ({ openFormCount: openFormCount + 1 }));
      return () => store.setState(({ openFormCount }) => ({ openFormCount: openFormCount - 1 }));
    },
  };
}
