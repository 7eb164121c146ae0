import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { ArchiveHeader } from '@/components/subjects/ArchiveHeader';
import { SubjectRow } from '@/components/subjects/SubjectRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHapticFeedback } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { SettingRow } from '@/components/ui/SettingRow';
import type { Subject } from '@/domain/schema';
import { listActiveSubjects } from '@/domain/subjects';
import { useActions } from '@/hooks/usePlanner';
import { useSubjects } from '@/hooks/useSubjects';

import type { ScreenProps } from '../navigation/routes';

const renderSubject: SortableGridRenderItem<Subject> = ({ item }) => <SubjectRow subject={item} />;

export function SubjectsScreen({ navigation }: ScreenProps<'Subjects'>): ReactNode {
  const { t } = useTranslation();
  const { moveSubject } = useActions();
  const subjects = useSubjects();
  const activeSubjects = useMemo(() => listActiveSubjects(subjects), [subjects]);
  const archivedSubjects = subjects.filter((subject) => subject.archived);
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen
      title={t('subjects.title')}
      isScrollable={false}
      footer={
        <>
          {activeSubjects.length > 0 && (
            <Button
              variant="secondary"
              icon="school-outline"
              label={t('newTerm.title')}
              onPress={() => navigation.navigate('NewTerm')}
            />
          )}
          <Button
            icon="add"
            label={t('subjects.add')}
            onPress={() => navigation.navigate('SubjectEdit', {})}
          />
        </>
      }
    >
      <Animated.ScrollView ref={scrollRef}>
        <View className="gap-2 px-4 pb-6 pt-2">
          {activeSubjects.length > 0 ? (
            <SettingRow
              icon="grid-outline"
              label={t('lessons.title')}
              detail={t('lessons.detail')}
              onPress={() => navigation.navigate('LessonDays')}
            />
          ) : (
            <EmptyState
              icon="library-outline"
              title={t('subjects.emptyTitle')}
              message={t('subjects.emptyMessage')}
            />
          )}
          <Sortable.Grid
            customHandle
            data={activeSubjects}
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
          {archivedSubjects.length > 0 && (
            <ArchiveHeader
              summary={t('count.subjects', { count: archivedSubjects.length })}
              isExpanded={isArchiveExpanded}
              onToggle={() => setIsArchiveExpanded(!isArchiveExpanded)}
            />
          )}
          {isArchiveExpanded &&
            archivedSubjects.map((subject) => <SubjectRow key={subject.id} subject={subject} />)}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}
