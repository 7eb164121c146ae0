import { useEffect } from 'react';

import { useActions } from './usePlanner';

/** Keeps the app from reloading, which would discard typed text, while `isOpen` is true. */
export function useReloadGuard(isOpen = true): void {
  const { registerOpenForm } = useActions();
  useEffect(() => (isOpen ? registerOpenForm() : undefined), [isOpen, registerOpenForm]);
}
