import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SubjectDraft } from '@/domain/subjects';
import { SUBJECT_SWATCHES } from '@/theme/colors';

import { ColorDot } from '../ui/ColorDot';
import { Field } from '../ui/Field';
import { Touchable } from '../ui/Touchable';

export function ColorField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<SubjectDraft, 'color'>({ name: 'color' });

  return (
    <Field label={t('subjects.color')}>
      <View role="radiogroup" aria-label={t('subjects.color')} className="flex-row flex-wrap gap-y-1">
        {SUBJECT_SWATCHES.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`swatch.${name}`)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            className="w-[16.6%] items-center"
          >
            <View
              className={`rounded-full border-2 p-0.5 ${color === field.value ? 'border-ink' : 'border-page'}`}
            >
              <ColorDot color={color} size={36} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
