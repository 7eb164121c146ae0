import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useReloadGuard } from './useReloadGuard';

export interface FormExit {
  isConfirmingDiscard: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /**
   * Runs `commit` and leaves without asking. If it returns false, the store refused the change and the form
   * stays open. Calls after a commit do nothing, because the screen takes input while it closes.
   */
  commitAndClose(commit: () => boolean, closeScreen?: () => void): void;
}

/** Intercepts every way of leaving a form screen while it has unsaved changes. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasCommitted = useRef(false);
  useReloadGuard();

  usePreventRemove(isDirty, ({ data }) => {
    if (hasCommitted.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    commitAndClose(commit, closeScreen = () => navigation.goBack()) {
      if (hasCommitted.current) return;
      hasCommitted.current = commit();
      if (hasCommitted.current) closeScreen();
    },
  };
}
