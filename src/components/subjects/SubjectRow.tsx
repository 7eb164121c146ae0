import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { Subject } from '@/domain/schema';
import { describeArchiveLabel, describeSubject } from '@/formatting/describeSubject';
import { joinDetails } from '@/formatting/descriptions';
import { useActions } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SubjectRow({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { moveSubject } = useActions();
  const index = useSubjects().findIndex(({ id }) => id === subject.id);
  const details = joinDetails([subject.archived && describeArchiveLabel(subject), subject.note]);
  const moveActions = [
    { name: 'moveUp', label: t('common.moveUp') },
    { name: 'moveDown', label: t('common.moveDown') },
  ];

  return (
    <View className="flex-row items-center rounded-row border border-raised bg-page">
      <Touchable
        label={joinDetails([describeSubject(subject), subject.note])}
        onPress={() => navigation.navigate('SubjectEdit', { subjectId: subject.id })}
        accessibilityActions={subject.archived ? undefined : moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSubject(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        className={`flex-1 flex-row items-center gap-3 py-3 ${subject.archived ? 'px-4' : 'pl-4'}`}
      >
        <ColorDot color={subject.color} size={24} />
        <View className="flex-1">
          <Text weight="semibold" tone={subject.archived ? 'muted' : 'ink'}>
            {subject.name}
          </Text>
          {details !== '' && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
      </Touchable>
      {!subject.archived && (
        <Sortable.Handle>
          <View testID="drag-handle" className="h-14 w-14 items-center justify-center">
            <Icon name="reorder-three" size={26} tone="muted" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}
