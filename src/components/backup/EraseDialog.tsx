import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '@/hooks/usePlanner';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';
import { TextInput } from '../ui/TextInput';

const CONFIRMATION_WORD = 'ERASE';

function EraseForm(): ReactNode {
  const { t } = useTranslation();
  const { eraseAllData } = useActions();
  const [text, setText] = useState('');
  const label = t('erase.prompt', { word: CONFIRMATION_WORD });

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
        onPress={eraseAllData}
      />
    </>
  );
}

export function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('erase.title')} message={t('erase.message')} onClose={onClose}>
      <EraseForm />
    </Dialog>
  );
}
