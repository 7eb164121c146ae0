import type { ReactNode } from 'react';

import { t } from '@/locales/i18n';

import { Dialog } from './Dialog';

interface FileErrorDialogProps {
  title: string;
  reason: string;
  onClose: () => void;
}

export function FileErrorDialog({ title, reason, onClose }: FileErrorDialogProps): ReactNode {
  const message = `${reason}\n\n${t('fileError.unchanged')}`;
  return <Dialog title={title} message={message} closeLabel={t('common.close')} onClose={onClose} />;
}
