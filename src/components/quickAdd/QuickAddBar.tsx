import { type ReactNode, useRef } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { useQuickAdd } from '@/hooks/useQuickAdd';
import { t } from '@/locales/i18n';

import { IconButton } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { HideableView } from '../ui/HideableView';
import { MissingFieldPrompt } from './MissingFieldPrompt';
import { QuickAddChips } from './QuickAddChips';
import { QuickAddInput } from './QuickAddInput';
import { QuickAddSummary } from './QuickAddSummary';

interface QuickAddBarProps {
  /** The subject of a line that names none. */
  defaultSubjectId: string | null;
  onOpenSearch: () => void;
  /** Shown under a blank line. The line's own chips replace it while typing. */
  children: ReactNode;
}

export function QuickAddBar({ defaultSubjectId, onOpenSearch, children }: QuickAddBarProps): ReactNode {
  const inputRef = useRef<NativeTextInput>(null);
  // The keyboard stays open for the next item, and Enter on a blank line closes it.
  const model = useQuickAdd(defaultSubjectId, () => inputRef.current?.focus());
  const { entry, result, missingField, error } = model;

  return (
    <View>
      <View className="flex-row items-center gap-2 px-4 py-1">
        <QuickAddInput
          ref={inputRef}
          value={entry.text}
          hasError={error !== undefined}
          onChange={model.setText}
          onSubmit={() => (result ? model.submitLine() : inputRef.current?.blur())}
        />
        {result ? (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('quickAdd.submit')}
            onPress={model.submitLine}
          />
        ) : (
          <IconButton icon="search" label={t('search.open')} onPress={onOpenSearch} />
        )}
      </View>
      <HideableView isHidden={result !== null}>{children}</HideableView>
      {result && (
        <>
          <View className="px-5">
            {error !== undefined && <FieldError message={error} />}
            <QuickAddSummary entry={entry} result={result} />
          </View>
          <QuickAddChips model={model} result={result} />
          {missingField && <MissingFieldPrompt field={missingField} model={model} result={result} />}
        </>
      )}
    </View>
  );
}
