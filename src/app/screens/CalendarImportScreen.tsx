import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FileErrorDialog } from '@/components/ui/FileErrorDialog';
import { Markdown } from '@/components/ui/Markdown';
import { Screen } from '@/components/ui/Screen';
import { CALENDAR_EXPORT_HELP } from '@/content/calendarExportHelp';
import { useActions } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

export function CalendarImportScreen({ navigation, route }: ScreenProps<'CalendarImport'>): ReactNode {
  const { t } = useTranslation();
  const { pickCalendar } = useActions();
  const [errorReason, setErrorReason] = useState(route.params?.errorReason);

  async function reviewFile(): Promise<void> {
    const result = await pickCalendar();
    if (result.status === 'read') navigation.navigate('ImportReview', { source: result.content });
    if (result.status === 'failed') setErrorReason(result.reason);
  }

  return (
    <Screen
      title={t('calendarImport.title')}
      footer={
        <>
          <Button icon="document-outline" label={t('calendarImport.pickFile')} onPress={reviewFile} />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('pasteList.title')}
            onPress={() => navigation.navigate('PasteList')}
          />
        </>
      }
    >
      <Markdown source={CALENDAR_EXPORT_HELP} />
      {errorReason !== undefined && (
        <FileErrorDialog
          title={t('calendarImport.unreadable')}
          reason={errorReason}
          onClose={() => setErrorReason(undefined)}
        />
      )}
    </Screen>
  );
}
