import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import type { TextInput as NativeTextInput } from 'react-native';

import { useActiveSubjects } from '@/hooks/useSubjects';
import { t } from '@/locales/i18n';

import { TextInput } from '../ui/TextInput';

/** With a longer name, the placeholder wraps on a small phone. */
const MAX_EXAMPLE_NAME_LENGTH = 9;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

interface QuickAddInputProps {
  ref: Ref<NativeTextInput>;
  value: string;
  hasError: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/**
 * Holds one line, and passes several pasted lines to "Paste a list". It is multiline because a single-line
 * input on iOS replaces pasted line breaks with spaces before any event is sent.
 */
export function QuickAddInput({ value, onChange, onSubmit, ...props }: QuickAddInputProps): ReactNode {
  const navigation = useNavigation();
  const example = useActiveSubjects().find(({ name }) => name.length <= MAX_EXAMPLE_NAME_LENGTH);

  function handleChangeText(text: string): void {
    const lines = text.split(LINE_BREAK);
    // Some keyboards insert a line break for Enter instead of sending the submit action.
    if (lines.length === 2 && lines.join('') === value) onSubmit();
    else if (lines.filter((line) => line.trim() !== '').length > 1)
      navigation.navigate('PasteList', { text });
    else onChange(lines.join(''));
  }

  return (
    <TextInput
      multiline
      label={t('quickAdd.label')}
      placeholder={
        example
          ? t('quickAdd.placeholder', { subject: example.name })
          : t('quickAdd.placeholderWithoutSubject')
      }
      value={value}
      onChangeText={handleChangeText}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      enterKeyHint="done"
      textAlignVertical="center"
      className="max-h-32 flex-1"
      {...props}
    />
  );
}
