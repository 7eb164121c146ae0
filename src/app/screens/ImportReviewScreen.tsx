import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewList } from '@/components/deadlineImport/ReviewList';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Screen } from '@/components/ui/Screen';
import { needsGroupSubject } from '@/domain/deadlineImport/applyImport';
import { findTargetError } from '@/domain/deadlineImport/groups';
import { hasNothingNew } from '@/domain/deadlineImport/review';
import type { Tables } from '@/domain/schema';
import { useFormExit } from '@/hooks/useFormExit';
import { useImportReview } from '@/hooks/useImportReview';
import { useActions, usePlannerState } from '@/hooks/usePlanner';

import type { ScreenProps, StackParams } from '../navigation/routes';

const ENTRY_ROUTES: (keyof StackParams)[] = ['Tabs', 'CalendarImport', 'PasteList'];

export function ImportReviewScreen({ navigation, route }: ScreenProps<'ImportReview'>): ReactNode {
  const { t } = useTranslation();
  const { importDeadlines, showNotice, dismissNotice } = useActions();
  // Without this, the screen would turn into "Nothing new" while it closes.
  const [tablesBeforeImport, setTablesBeforeImport] = useState<Tables | null>(null);
  const tables = usePlannerState((state) => tablesBeforeImport ?? state.tables);
  const state = useImportReview(route.params.source, tables);
  const { review, selection, isDirty } = state;
  const exit = useFormExit(isDirty);

  // Leaving "Nothing new" by any route still links typed work to its events.
  const linksOnLeave = !isDirty && !tablesBeforeImport && hasNothingNew(review);
  useEffect(() => {
    if (!linksOnLeave) return undefined;
    return navigation.addListener('beforeRemove', () => importDeadlines(review, selection));
  }, [importDeadlines, linksOnLeave, navigation, review, selection]);

  function closeReview(): void {
    setTablesBeforeImport(tables);
    // A file from another app can open the review over a form, which must stay open.
    const routesBelow = navigation.getState().routes.slice(0, -1);
    if (routesBelow.every(({ name }) => ENTRY_ROUTES.includes(name)))
      navigation.popTo('Tabs', { screen: 'Assignments' });
    else navigation.goBack();
  }

  function importSelection(): void {
    const hasInvalidName = review.groups.some(
      (group) => findTargetError(group.target) && needsGroupSubject(group, selection),
    );
    if (hasInvalidName) return showNotice(t('form.invalid'));
    dismissNotice();
    exit.commitAndClose(() => importDeadlines(review, selection), closeReview);
  }

  function getButtonLabel(): string {
    const count = selection.itemIds.size;
    const deletedCount = selection.deletedIds.length;
    if (deletedCount === 0) return count > 0 ? t('importReview.import', { count }) : t('common.done');
    return count > 0
      ? t('importReview.importAndDelete', { count, deletedCount })
      : t('importReview.delete', { count: deletedCount });
  }

  return (
    <Screen
      title={t('importReview.title')}
      isScrollable={false}
      footer={<Button label={getButtonLabel()} onPress={importSelection} />}
    >
      <ReviewList state={state} />
      <DiscardDialog exit={exit} />
    </Screen>
  );
}
