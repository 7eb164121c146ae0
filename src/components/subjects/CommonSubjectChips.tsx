import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findSubjectByName } from '@/domain/subjects';
import { useTable } from '@/hooks/usePlanner';

import { Chip, ChipGroup } from '../ui/Chip';
import { Text } from '../ui/Text';

interface CommonSubjectChipsProps {
  tickedNames: string[];
  onToggle: (name: string) => void;
}

export function CommonSubjectChips({ tickedNames, onToggle }: CommonSubjectChipsProps): ReactNode {
  const { t } = useTranslation();
  const subjects = useTable('subjects');
  const names = t('subjects.commonNames', { returnObjects: true }).filter(
    (name) => !findSubjectByName(subjects, name),
  );

  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {t('subjects.tickCommon')}
      </Text>
      <ChipGroup role="group" aria-label={t('subjects.tickCommon')}>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            text={name}
            icon={tickedNames.includes(name) ? 'checkmark' : 'add'}
            isSelected={tickedNames.includes(name)}
            onPress={() => onToggle(name)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
