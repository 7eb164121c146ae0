import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useFormExit } from '@/hooks/useFormExit';
import { useActions } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

export function PasteListScreen({ navigation, route }: ScreenProps<'PasteList'>): ReactNode {
  const { t } = useTranslation();
  const { readClipboard, readList } = useActions();
  const [text, setText] = useState(route.params?.text ?? '');
  const [result, setResult] = useState(() => (text === '' ? null : readList(text)));
  const hasText = text.trim() !== '';
  // An import closes this screen from under the review, and its text is then no longer needed.
  const exit = useFormExit(useIsFocused() && hasText);

  useEffect(() => {
    if (!result) return;
    Keyboard.dismiss();
    if (result.status === 'read') navigation.navigate('ImportReview', { source: result.content });
  }, [navigation, result]);

  function changeText(newText: string): void {
    setText(newText);
    setResult(null);
  }

  async function pasteAndReview(): Promise<void> {
    const copiedText = await readClipboard();
    setText(copiedText);
    setResult(
      copiedText.trim() === ''
        ? { status: 'failed', reason: t('pasteList.emptyClipboard') }
        : readList(copiedText),
    );
  }

  const footer = hasText ? (
    <View className="flex-row gap-2">
      <Button variant="secondary" label={t('pasteList.clear')} onPress={() => changeText('')} />
      <Button
        label={t('pasteList.review')}
        className="shrink grow"
        onPress={() => setResult(readList(text))}
      />
    </View>
  ) : (
    <Button icon="clipboard-outline" label={t('pasteList.paste')} onPress={pasteAndReview} />
  );

  return (
    <Screen title={t('pasteList.title')} footer={footer}>
      <Text>{t('pasteList.intro')}</Text>
      <Field
        label={t('pasteList.field')}
        hint={t('pasteList.hint')}
        error={result?.status === 'failed' ? result.reason : undefined}
      >
        <TextInput
          multiline
          autoCorrect={false}
          label={t('pasteList.field')}
          placeholder={t('pasteList.example')}
          value={text}
          hasError={result?.status === 'failed'}
          onChangeText={changeText}
          className="h-52"
        />
      </Field>
      <DiscardDialog exit={exit} />
    </Screen>
  );
}
