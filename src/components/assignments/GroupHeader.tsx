import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { GroupName } from '@/domain/assignments/grouping';
import { t } from '@/locales/i18n';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const HEADER_CLASSES = 'flex-row items-center gap-2 px-1 py-2';

interface GroupHeaderProps {
  name: GroupName;
  count: number;
  isExpanded: boolean;
  onToggle: (name: GroupName) => void;
  onCatchUp: () => void;
}

/** Completed can be collapsed, and Overdue leads to Catch up. */
export const GroupHeader = memo(function GroupHeader({
  name,
  count,
  isExpanded,
  onToggle,
  onCatchUp,
}: GroupHeaderProps): ReactNode {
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

  if (name === 'completed') {
    return (
      <Touchable
        label={label}
        aria-expanded={isExpanded}
        onPress={() => onToggle(name)}
        className={HEADER_CLASSES}
      >
        {content}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Touchable>
    );
  }

  const heading = (
    <View accessible role="heading" aria-label={label} className={HEADER_CLASSES}>
      {content}
    </View>
  );
  if (name !== 'overdue') return heading;
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      {heading}
      <Touchable
        label={t('catchUp.title')}
        onPress={onCatchUp}
        className="flex-row items-center gap-0.5 px-1"
      >
        <Text variant="detail" weight="semibold" tone="accentInk">
          {t('catchUp.title')}
        </Text>
        <Icon name="chevron-forward" size={16} tone="accentInk" />
      </Touchable>
    </View>
  );
});
