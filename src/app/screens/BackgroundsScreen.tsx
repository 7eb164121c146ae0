import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackgroundTile } from '@/components/focus/BackgroundTile';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listPhotos, MAX_PHOTO_COUNT } from '@/domain/focus/backgrounds';
import { useActions, useTable } from '@/hooks/usePlanner';
import { FOCUS_GRADIENTS } from '@/theme/colors';

import type { ScreenProps } from '../navigation/routes';

export function BackgroundsScreen({ navigation, route }: ScreenProps<'Backgrounds'>): ReactNode {
  const { t } = useTranslation();
  const { pickPhoto, removePhoto } = useActions();
  const backgrounds = useTable('backgrounds');
  const photos = listPhotos(backgrounds);
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const selectedRef = backgrounds.find(({ selected }) => selected)?.ref ?? FOCUS_GRADIENTS[0].name;

  async function pickAndCropPhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) navigation.navigate('CropPhoto', { ...route.params, photo });
  }

  return (
    <Screen
      title={t('backgrounds.title')}
      footer={
        <Button
          icon="image-outline"
          label={t('backgrounds.addPhoto')}
          disabled={isFull}
          onPress={pickAndCropPhoto}
        />
      }
    >
      <Text variant="detail" tone="muted">
        {t(isFull ? 'backgrounds.full' : 'backgrounds.limit', { max: MAX_PHOTO_COUNT })}
      </Text>
      <View role="radiogroup" aria-label={t('backgrounds.title')} className="-m-1 flex-row flex-wrap">
        {FOCUS_GRADIENTS.map(({ name }) => (
          <BackgroundTile
            key={name}
            name={t(`gradient.${name}`)}
            source={{ kind: 'builtin', ref: name }}
            isSelected={name === selectedRef}
          />
        ))}
        {photos.map((photo, index) => (
          <BackgroundTile
            key={photo.id}
            name={t('backgrounds.photo', { number: index + 1 })}
            source={photo}
            isSelected={photo.selected}
            onRemove={(name) => removePhoto(photo.id, name)}
          />
        ))}
      </View>
    </Screen>
  );
}
