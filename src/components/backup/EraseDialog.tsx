import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeTables } from '@/formatting/descriptions';
import { useActions, usePlannerState } from '@/hooks/usePlanner';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

const CONFIRMATION_WORD = 'ERASE';

function EraseForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { eraseAllData } = useActions();
  const [text, setText] = useState('');
  const label = t('erase.prompt', { word: CONFIRMATION_WORD });

  function closeAndErase(): void {
    onClose();
    void eraseAllData();
  }

  return (
    <>
      <Field label={label}>
        <TextInput
          label={label}
          autoCapitalize="characters"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Field>
      <Button
        variant="danger"
        label={t('erase.confirm')}
        disabled={text.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={closeAndErase}
      />
    </>
  );
}

export function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const recovery = usePlannerState((state) => state.recovery);
  return (
    <Dialog title={t('erase.title')} message={t('erase.message')} onClose={onClose}>
      {recovery && (
        <Text variant="detail" tone="danger">
          {t('erase.recoverableData', { work: describeTables(recovery.tables) })}
        </Text>
      )}
      <EraseForm onClose={onClose} />
    </Dialog>
  );
}
