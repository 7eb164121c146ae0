import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui/FormTextField';
import { ColorField } from './ColorField';

/** The fields that new and existing subjects share. */
export function SubjectDraftFields({ autoFocus = false }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField name="name" label={t('subjects.name')} autoFocus={autoFocus} />
      <ColorField />
      <FormTextField name="note" label={t('subjects.note')} />
    </>
  );
}
