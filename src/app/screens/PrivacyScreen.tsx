import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/ui/Markdown';
import { Screen } from '@/components/ui/Screen';
import { PRIVACY_NOTICE } from '@/content/privacyNotice';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.privacy')}>
      <Markdown source={PRIVACY_NOTICE} />
    </Screen>
  );
}
