import { memo, type ReactNode } from 'react';

import { useActions, usePlannerState } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { DismissibleNote } from './DismissibleNote';

/** Shown until it is dismissed, or until a row has been swiped or held. */
export const GestureHint = memo(function GestureHint(): ReactNode {
  const { dismissGestureHint } = useActions();
  if (usePlannerState(({ device }) => device.isGestureHintDismissed)) return null;
  return (
    <DismissibleNote
      icon="hand-left-outline"
      text={t('assignments.gestureHint')}
      dismissLabel={t('assignments.hideHint')}
      onDismiss={dismissGestureHint}
    />
  );
});
