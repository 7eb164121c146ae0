import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { useQuickAdd } from '@/hooks/useQuickAdd';

import { IconButton } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { TextInput } from '../ui/TextInput';
import { MissingFieldPrompt } from './MissingFieldPrompt';
import { QuickAddChips } from './QuickAddChips';

interface QuickAddBarProps {
  onOpenSearch: () => void;
  /** Shown under a blank line. The line's own chips replace it while typing. */
  children: ReactNode;
}

export function QuickAddBar({ onOpenSearch, children }: QuickAddBarProps): ReactNode {
  const { t } = useTranslation();
  const model = useQuickAdd();
  const inputRef = useRef<NativeTextInput>(null);
  const { result, missingField, error } = model;

  const submitAndRefocus: typeof model.submitEntry = (answers) => {
    model.submitEntry(answers);
    inputRef.current?.focus();
  };

  return (
    <View>
      <View className="flex-row items-center gap-2 px-4 py-1">
        <TextInput
          ref={inputRef}
          label={t('quickAdd.label')}
          placeholder={t('quickAdd.placeholder')}
          value={model.text}
          onChangeText={model.setText}
          onSubmitEditing={() => model.submitEntry()}
          // The keyboard stays open for the next item, and Enter on a blank line closes it.
          blurOnSubmit={result === null}
          enterKeyHint="done"
          hasError={error !== undefined}
          className="flex-1"
        />
        {result ? (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('quickAdd.submit')}
            onPress={() => submitAndRefocus()}
          />
        ) : (
          <IconButton icon="search" label={t('search.open')} onPress={onOpenSearch} />
        )}
      </View>
      <View style={{ display: result ? 'none' : 'flex' }}>{children}</View>
      {missingField && (
        <MissingFieldPrompt
          field={missingField}
          onAnswer={(value) => submitAndRefocus({ [missingField]: value })}
        />
      )}
      {result && (
        <View className="px-4">
          {error !== undefined && <FieldError message={error} />}
          <QuickAddChips model={model} result={result} />
        </View>
      )}
    </View>
  );
}
