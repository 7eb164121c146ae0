import type { StoreContext } from '../context';
import type { NavigationRequest } from '../state';

export interface UiActions {
  showNotice(message: string): void;
  setNavigationRequest(request: NavigationRequest | null): void;
  dismissUnlock(): void;
  /** Postpones an app reload until the returned function is called. */
  registerOpenForm(): () => void;
}

export function createUiActions({ store, showNotice }: StoreContext): UiActions {
  return {
    showNotice,
    setNavigationRequest: (navigationRequest) => store.setState({ navigationRequest }),
    dismissUnlock: () =>
      store.setState(({ pendingUnlocks }) => ({ pendingUnlocks: pendingUnlocks.slice(1) })),
    registerOpenForm() {
      store.setState(({ openFormCount }) => ({ openFormCount: openFormCount + 1 }));
      return () => store.setState(({ openFormCount }) => ({ openFormCount: openFormCount - 1 }));
    },
  };
}
