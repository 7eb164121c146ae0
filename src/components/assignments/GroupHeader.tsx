import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupName } from '@/domain/assignments/grouping';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HEADER_CLASSES = 'flex-row items-center gap-2 px-1 py-2';

interface GroupHeaderProps {
  name: GroupName;
  count: number;
  isExpanded: boolean;
  /** Makes the group collapsible. */
  onToggle?: () => void;
}

export const GroupHeader = memo(function GroupHeader({
  name,
  count,
  isExpanded,
  onToggle,
}: GroupHeaderProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`group.${name}`);
  const label = `${title}, ${count}`;
  const content = (
    <>
      <Text variant="heading" tone={name === 'overdue' ? 'danger' : 'ink'} className="shrink">
        {title}
      </Text>
      <Text variant="detail" weight="semibold" tone="muted" className="grow">
        {count}
      </Text>
    </>
  );

  if (!onToggle)
    return (
      <View accessible role="heading" aria-label={label} className={HEADER_CLASSES}>
        {content}
      </View>
    );
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onToggle} className={HEADER_CLASSES}>
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
    </Touchable>
  );
});
