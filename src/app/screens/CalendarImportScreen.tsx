import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarReviewForm } from '@/components/calendarImport/CalendarReviewForm';
import { ReviewSummary } from '@/components/calendarImport/ReviewSummary';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FileErrorDialog } from '@/components/ui/FileErrorDialog';
import { Markdown } from '@/components/ui/Markdown';
import { Screen } from '@/components/ui/Screen';
import { CALENDAR_EXPORT_HELP } from '@/content/calendarExportHelp';
import type { CalendarReview, ReviewCourse } from '@/domain/schoolCalendar/review';
import { useActions } from '@/hooks/usePlanner';
import type { PickResult } from '@/store/actions/readPickedFile';

import type { ScreenProps } from '../navigation/routes';

export function CalendarImportScreen({ navigation }: ScreenProps<'CalendarImport'>): ReactNode {
  const { t } = useTranslation();
  const { pickCalendar, importCourses } = useActions();
  const [result, setResult] = useState<PickResult<CalendarReview> | null>(null);
  const clearResult = (): void => setResult(null);

  function importAndClose(courses: ReviewCourse[], review: CalendarReview): void {
    // A second tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    importCourses(courses, review);
    navigation.popTo('Tabs', { screen: 'Assignments' });
  }

  if (result?.status === 'read' && result.content.courses.length > 0) {
    return (
      <CalendarReviewForm
        review={result.content}
        onImport={(courses) => importAndClose(courses, result.content)}
      />
    );
  }
  return (
    <Screen
      title={t('calendarImport.title')}
      footer={
        <Button
          icon="document-outline"
          label={t('calendarImport.pickFile')}
          onPress={async () => setResult(await pickCalendar())}
        />
      }
    >
      <Markdown source={CALENDAR_EXPORT_HELP} />
      {result?.status === 'failed' && (
        <FileErrorDialog
          title={t('calendarImport.unreadable')}
          reason={result.reason}
          onClose={clearResult}
        />
      )}
      {result?.status === 'read' && (
        <Dialog title={t('calendarImport.nothingNew')} closeLabel={t('common.close')} onClose={clearResult}>
          <ReviewSummary review={result.content} />
        </Dialog>
      )}
    </Screen>
  );
}
