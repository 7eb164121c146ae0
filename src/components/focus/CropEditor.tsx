import { Image } from 'expo-image';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampCropPosition, type CropPosition, getCropRect, MAX_ZOOM, MIN_ZOOM } from '@/domain/focus/crop';
import { TIMER_PRESETS } from '@/domain/focus/sessions';
import type { PickedPhoto } from '@/services/photos/PhotoService';

import { IconButton } from '../ui/Button';
import { ClockDigits } from './ClockDigits';

const BUTTON_PAN_DISTANCE = 40;
const BUTTON_ZOOM_FACTOR = 1.25;

interface CropEditorProps {
  photo: PickedPhoto;
  /** Of the crop that is saved. */
  aspectRatio: number;
  /** Of the part of the crop that Focus shows, which is its middle. */
  visibleAspectRatio: number;
  position: CropPosition;
  onChange: Dispatch<SetStateAction<CropPosition>>;
}

/** A small copy of the Focus page. The photo is moved under it by dragging and pinching, or with the buttons. */
export function CropEditor({
  photo,
  aspectRatio,
  visibleAspectRatio,
  position,
  onChange,
}: CropEditorProps): ReactNode {
  const { t } = useTranslation();
  const [frameHeight, setFrameHeight] = useState(1);
  const crop = getCropRect(photo, aspectRatio, position);
  const frameWidth = frameHeight * visibleAspectRatio;
  const scale = frameWidth / crop.width;

  function panPhoto(deltaX: number, deltaY: number): void {
    onChange(({ centerX, centerY, zoom }) =>
      clampCropPosition(photo, aspectRatio, {
        zoom,
        centerX: centerX - deltaX / scale,
        centerY: centerY - deltaY / scale,
      }),
    );
  }

  function zoomPhoto(factor: number): void {
    onChange((current) => clampCropPosition(photo, aspectRatio, { ...current, zoom: current.zoom * factor }));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) => panPhoto(changeX, changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoomPhoto(scaleChange)),
  );

  const imageStyle = {
    width: photo.width * scale,
    height: photo.height * scale,
    left: -crop.originX * scale,
    top: (frameHeight - crop.height * scale) / 2 - crop.originY * scale,
  };

  return (
    <>
      <View
        className="flex-1 items-center"
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      >
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('crop.preview')}
            className="absolute overflow-hidden rounded-sheet bg-raised"
            style={{ height: frameHeight, width: frameWidth }}
          >
            <View aria-hidden pointerEvents="none" className="absolute" style={imageStyle}>
              <Image source={{ uri: photo.uri }} cachePolicy="memory" style={{ flex: 1 }} />
            </View>
            <View aria-hidden pointerEvents="none" className="flex-1 bg-scrim">
              {/* On the Focus tab, the controls push the clock above the centre. */}
              <View className="h-4/5 items-center justify-center">
                <ClockDigits seconds={TIMER_PRESETS[0].focusMinutes * 60} pageWidth={frameWidth} />
              </View>
            </View>
          </View>
        </GestureDetector>
      </View>
      <View className="flex-row justify-center gap-1 py-3">
        <IconButton
          isRepeatable
          icon="arrow-back"
          label={t('crop.moveLeft')}
          onPress={() => panPhoto(-BUTTON_PAN_DISTANCE, 0)}
        />
        <IconButton
          isRepeatable
          icon="arrow-forward"
          label={t('crop.moveRight')}
          onPress={() => panPhoto(BUTTON_PAN_DISTANCE, 0)}
        />
        <IconButton
          isRepeatable
          icon="arrow-up"
          label={t('common.moveUp')}
          onPress={() => panPhoto(0, -BUTTON_PAN_DISTANCE)}
        />
        <IconButton
          isRepeatable
          icon="arrow-down"
          label={t('common.moveDown')}
          onPress={() => panPhoto(0, BUTTON_PAN_DISTANCE)}
        />
        <IconButton
          isRepeatable
          icon="remove"
          label={t('crop.zoomOut')}
          disabled={position.zoom <= MIN_ZOOM}
          onPress={() => zoomPhoto(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isRepeatable
          icon="add"
          label={t('crop.zoomIn')}
          disabled={position.zoom >= MAX_ZOOM}
          onPress={() => zoomPhoto(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}
