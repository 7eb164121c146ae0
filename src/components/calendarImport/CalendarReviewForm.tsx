import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { toggleItem } from '@/domain/collections';
import {
  type CalendarReview,
  findTargetError,
  isCollapsedByDefault,
  isSelectedByDefault,
  type ReviewCourse,
  type ReviewItem,
} from '@/domain/schoolCalendar/review';
import { useActions } from '@/hooks/usePlanner';
import { useReloadGuard } from '@/hooks/useReloadGuard';

import { Button } from '../ui/Button';
import { Chip, ChipGroup } from '../ui/Chip';
import { Disclosure } from '../ui/Disclosure';
import { List } from '../ui/List';
import { KEYBOARD_CLEARANCE, Screen } from '../ui/Screen';
import { CourseHeader } from './CourseHeader';
import { ReviewItemRow } from './ReviewItemRow';
import { ReviewSummary } from './ReviewSummary';

type Row = { kind: 'header' | 'disclosure'; course: ReviewCourse } | { kind: 'item'; item: ReviewItem };

function listCourseRows(course: ReviewCourse, isExpanded: boolean): Row[] {
  const toRow = (item: ReviewItem): Row => ({ kind: 'item', item });
  const collapsedItems = course.items.filter(isCollapsedByDefault);
  const rows: Row[] = [
    { kind: 'header', course },
    ...course.items.filter((item) => !isCollapsedByDefault(item)).map(toRow),
  ];
  if (collapsedItems.length > 0) rows.push({ kind: 'disclosure', course });
  return isExpanded ? [...rows, ...collapsedItems.map(toRow)] : rows;
}

function getRowKey(row: Row): string {
  return `${row.kind}:${row.kind === 'item' ? row.item.event.uid : row.course.course}`;
}

function ReviewScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

interface CalendarReviewFormProps {
  review: CalendarReview;
  /** Receives the courses with only their selected items. */
  onImport: (courses: ReviewCourse[]) => void;
}

export function CalendarReviewForm({ review, onImport }: CalendarReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const { showNotice } = useActions();
  const allItems = review.courses.flatMap((course) => course.items);
  const [courses, setCourses] = useState(review.courses);
  const [selectedItems, setSelectedItems] = useState(() => new Set(allItems.filter(isSelectedByDefault)));
  const [expandedCourses, setExpandedCourses] = useState<string[]>([]);
  useReloadGuard();

  const rows = courses.flatMap((course) => listCourseRows(course, expandedCourses.includes(course.course)));
  const visibleItems = rows.flatMap((row) => (row.kind === 'item' ? [row.item] : []));
  const isAllSelected = visibleItems.every((item) => selectedItems.has(item));

  function importSelection(): void {
    const selectedCourses = courses
      .map((course) => ({ ...course, items: course.items.filter((item) => selectedItems.has(item)) }))
      .filter((course) => course.items.length > 0);
    if (selectedCourses.some(({ target }) => findTargetError(target))) showNotice(t('form.invalid'));
    else onImport(selectedCourses);
  }

  const renderRow: ListRenderItem<Row> = ({ item: row }) => {
    if (row.kind === 'item') {
      return (
        <ReviewItemRow
          item={row.item}
          isSelected={selectedItems.has(row.item)}
          onToggle={() => setSelectedItems(new Set(toggleItem([...selectedItems], row.item)))}
        />
      );
    }
    const { course, target, items } = row.course;
    const courseName = course || t('calendarImport.noCourse');
    if (row.kind === 'header') {
      return (
        <CourseHeader
          courseName={courseName}
          target={target}
          onChange={(newTarget) =>
            setCourses(
              courses.map((other) => (other === row.course ? { ...other, target: newTarget } : other)),
            )
          }
        />
      );
    }
    return (
      <Disclosure
        text={t('calendarImport.collapsed', { count: items.filter(isCollapsedByDefault).length })}
        owner={courseName}
        isExpanded={expandedCourses.includes(course)}
        onToggle={() => setExpandedCourses(toggleItem(expandedCourses, course))}
      />
    );
  };

  return (
    <Screen
      title={t('calendarImport.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('calendarImport.import', { count: selectedItems.size })}
          disabled={selectedItems.size === 0}
          onPress={importSelection}
        />
      }
    >
      <List
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.kind}
        renderScrollComponent={ReviewScrollView}
        ListHeaderComponent={
          <>
            <ReviewSummary review={review} />
            {visibleItems.length > 0 && (
              <ChipGroup>
                <Chip
                  text={t(isAllSelected ? 'calendarImport.selectNone' : 'calendarImport.selectAll')}
                  onPress={() =>
                    setSelectedItems(new Set(isAllSelected ? [] : [...selectedItems, ...visibleItems]))
                  }
                />
              </ChipGroup>
            )}
          </>
        }
      />
    </Screen>
  );
}
