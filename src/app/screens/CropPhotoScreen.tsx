import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CropEditor } from '@/components/focus/CropEditor';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { getCropRect, MIN_ZOOM } from '@/domain/focus/crop';
import { useActions } from '@/hooks/usePlanner';

import type { ScreenProps } from '../navigation/routes';

export function CropPhotoScreen({ navigation, route }: ScreenProps<'CropPhoto'>): ReactNode {
  const { t } = useTranslation();
  const { addPhoto } = useActions();
  const { photo, pageAspectRatio } = route.params;
  const frame = useSafeAreaFrame();
  const aspectRatio = frame.width / frame.height;
  const [position, setPosition] = useState({
    centerX: photo.width / 2,
    centerY: photo.height / 2,
    zoom: MIN_ZOOM,
  });
  const [isSaving, setIsSaving] = useState(false);

  async function savePhoto(): Promise<void> {
    setIsSaving(true);
    const isAdded = await addPhoto(photo, getCropRect(photo, aspectRatio, position));
    if (isAdded) navigation.popToTop();
    else setIsSaving(false);
  }

  return (
    <Screen
      title={t('crop.title')}
      isScrollable={false}
      footer={<Button label={t('crop.save')} disabled={isSaving} onPress={savePhoto} />}
    >
      <Text variant="detail" tone="muted" className="px-4 pb-3">
        {t('crop.hint')}
      </Text>
      <CropEditor
        photo={photo}
        aspectRatio={aspectRatio}
        visibleAspectRatio={pageAspectRatio ?? aspectRatio}
        position={position}
        onChange={setPosition}
      />
    </Screen>
  );
}
