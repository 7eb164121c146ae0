import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SubjectRow } from '@/components/subjects/SubjectRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHapticFeedback } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import type { Subject } from '@/domain/schema';
import { useActions } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

const renderSubject: SortableGridRenderItem<Subject> = ({ item }) => <SubjectRow subject={item} />;

export function SubjectsScreen({ navigation }: ScreenProps<'Subjects'>): ReactNode {
  const { t } = useTranslation();
  const { moveSubject } = useActions();
  const subjects = useSubjects();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen
      title={t('subjects.title')}
      isScrollable={false}
      footer={
        <Button icon="add" label={t('subjects.add')} onPress={() => navigation.navigate('SubjectEdit', {})} />
      }
    >
      <Animated.ScrollView ref={scrollRef}>
        <View className="px-4 pb-6 pt-2">
          {subjects.length === 0 && (
            <EmptyState
              icon="library-outline"
              title={t('subjects.emptyTitle')}
              message={t('subjects.emptyMessage')}
            />
          )}
          <Sortable.Grid
            customHandle
            data={subjects}
            renderItem={renderSubject}
            rowGap={8}
            overDrag="vertical"
            activeItemScale={1.02}
            dragActivationDelay={0}
            dragActivationFailOffset={40}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            onDragStart={playHapticFeedback}
            onDragEnd={({ fromIndex, toIndex }) => moveSubject(fromIndex, toIndex)}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
