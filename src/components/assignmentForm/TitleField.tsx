import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { AssignmentDraft } from '@/domain/assignments/draft';
import { describeValidationError } from '@/formatting/descriptions';
import { t } from '@/locales/i18n';
import { FONT_FAMILIES, TEXT_SIZES } from '@/theme/typography';

import { FieldError } from '../ui/Field';
import { TextInput } from '../ui/TextInput';

const TITLE_STYLE = {
  fontSize: TEXT_SIZES.heading.fontSize,
  fontFamily: FONT_FAMILIES.semibold,
  includeFontPadding: false,
};

export function TitleField({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<AssignmentDraft, 'title'>({ name: 'title' });
  const error = describeValidationError(fieldState.error?.message);
  return (
    <>
      <TextInput
        ref={ref}
        multiline
        isBorderless
        blurOnSubmit
        enterKeyHint="done"
        label={t('common.title')}
        placeholder={t('common.title')}
        autoFocus={autoFocus}
        value={value}
        onChangeText={onChange}
        style={TITLE_STYLE}
        className={`mb-1 border-b ${error ? 'border-danger focus:border-danger' : 'border-controlOutline focus:border-accentInk'}`}
      />
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}
