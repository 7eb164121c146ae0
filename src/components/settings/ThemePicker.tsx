import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { THEME_SETTINGS } from '@/domain/schema';
import { useActions, useTable } from '@/hooks/usePlanner';

import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useActions();
  const settings = useTable('settings');
  return (
    <Field label={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_SETTINGS}
        value={settings.theme}
        getOptionLabel={(theme) => t(`theme.${theme}`)}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Field>
  );
}
