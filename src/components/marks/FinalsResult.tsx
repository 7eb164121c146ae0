import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FinalsOutcome } from '@/domain/finals';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/usePlanner';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const TONES = { required: 'ink', unreachable: 'warning', secured: 'success' } as const;

export function FinalsResult({ outcome }: { outcome: FinalsOutcome }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();

  function describeOutcome(): string {
    if (outcome.kind === 'required') return formatPercent(outcome.percent);
    return outcome.kind === 'secured'
      ? t('finals.secured')
      : t('finals.unreachable', { percent: formatPercent(outcome.maxPercent) });
  }

  const headline = describeOutcome();
  useAnnouncement(headline);

  return (
    <Card isHighlighted accessible role="status" className="items-center">
      <Text
        variant={outcome.kind === 'required' ? 'title' : 'heading'}
        tone={TONES[outcome.kind]}
        className="text-center"
      >
        {headline}
      </Text>
      {outcome.kind === 'required' && (
        <Text variant="detail" tone="muted" className="text-center">
          {t('finals.required')}
        </Text>
      )}
    </Card>
  );
}
