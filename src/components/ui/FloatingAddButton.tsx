import type { ReactNode } from 'react';

import { FLOATING_SHADOW } from '@/theme/colors';

import { IconButton } from './Button';
import { ToastExclusion } from './ToastExclusion';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <ToastExclusion className="absolute bottom-4 right-4">
      <IconButton
        isLarge
        variant="primary"
        icon="add"
        label={label}
        onPress={onPress}
        style={FLOATING_SHADOW}
      />
    </ToastExclusion>
  );
}
