import { type ReactNode, useState } from 'react';

import { useServices } from '@/hooks/usePlanner';
import { t } from '@/locales/i18n';

import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** A button that reveals the error log, newest entry first. */
export function ErrorDetails(): ReactNode {
  const { errorLog } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        label={t(isExpanded ? 'crash.hideDetails' : 'crash.showDetails')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Text variant="detail" tone="muted">
            {t('crash.detailsNote')}
          </Text>
          <Text selectable variant="caption" className="rounded-row bg-raised p-4">
            {errorLog.listEntries().join('\n\n')}
          </Text>
        </>
      )}
    </>
  );
}
