import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tables } from '@/domain/schema';
import { hasWork } from '@/domain/tables';
import { describeTables } from '@/formatting/descriptions';
import { useActions, usePlannerState } from '@/hooks/usePlanner';
import type { PickResult } from '@/store/actions/readPickedFile';

import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { FileErrorDialog } from '../ui/FileErrorDialog';
import { Text } from '../ui/Text';

function ConfirmRestoreDialog({ backup, onClose }: { backup: Tables; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { restoreBackup } = useActions();
  const currentTables = usePlannerState((state) => (state.status === 'ready' ? state.tables : null));
  const recovery = usePlannerState((state) => state.recovery);
  const isEmpty = currentTables !== null && !hasWork(currentTables);

  function describeReplacedData(): string {
    if (currentTables) return isEmpty ? t('backup.nothingToReplace') : describeTables(currentTables);
    return recovery
      ? t('backup.recoverableData', { work: describeTables(recovery.tables) })
      : t('backup.unreadableData');
  }

  return (
    <Dialog
      title={t('backup.confirmTitle')}
      actions={[
        {
          label: t('backup.confirm'),
          variant: isEmpty ? 'primary' : 'danger',
          onPress: () => restoreBackup(backup),
        },
      ]}
      onClose={onClose}
    >
      <Field label={t('backup.holds')}>
        <Text>{describeTables(backup)}</Text>
      </Field>
      <Field label={t('backup.replaces')}>
        <Text>{describeReplacedData()}</Text>
      </Field>
    </Dialog>
  );
}

/** Connects any control to picking a backup, and to the confirmation or error that follows. */
export function RestoreBackupTrigger({
  children,
}: {
  children: (pickFile: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { pickBackup } = useActions();
  const [result, setResult] = useState<PickResult<Tables> | null>(null);
  const clearResult = (): void => setResult(null);

  return (
    <>
      {children(async () => setResult(await pickBackup()))}
      {result?.status === 'read' && <ConfirmRestoreDialog backup={result.content} onClose={clearResult} />}
      {result?.status === 'failed' && (
        <FileErrorDialog title={t('backup.unreadable')} reason={result.reason} onClose={clearResult} />
      )}
    </>
  );
}
