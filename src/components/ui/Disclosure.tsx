import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DisclosureProps {
  text: string;
  /** Tells screen readers what the rows belong to. */
  owner: string;
  isExpanded: boolean;
  onToggle: () => void;
}

/** A list row that shows or hides the rows after it. */
export function Disclosure({ text, owner, isExpanded, onToggle }: DisclosureProps): ReactNode {
  return (
    <Touchable
      label={`${text}, ${owner}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="flex-row items-center gap-1 pb-2 pl-12"
    >
      <Text variant="detail" weight="semibold" tone="accentInk" className="shrink">
        {text}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="accentInk" />
    </Touchable>
  );
}
