import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackgroundSource } from '@/domain/focus/backgrounds';
import { useServices } from '@/hooks/usePlanner';
import { FOCUS_GRADIENTS } from '@/theme/colors';

/** Renders nothing if the file is missing or unreadable. */
function PhotoLayer({ fileName }: { fileName: string }): ReactNode {
  const { photos } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    photos.getPhotoUri(fileName).then(setUri, () => setUri(null));
  }, [photos, fileName]);

  if (!uri) return null;
  return (
    <>
      <Image
        source={{ uri }}
        contentFit="cover"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        onError={() => setUri(null)}
      />
      <View className="absolute inset-0 bg-scrim" />
    </>
  );
}

/** Fills its parent. The default gradient lies under every photo, so it shows if the photo cannot. */
export function Backdrop({ source }: { source?: BackgroundSource }): ReactNode {
  const gradient = FOCUS_GRADIENTS.find(({ name }) => name === source?.ref) ?? FOCUS_GRADIENTS[0];
  return (
    <View aria-hidden className="absolute inset-0">
      <LinearGradient colors={gradient.colors} style={StyleSheet.absoluteFill} />
      {source?.kind === 'photo' && <PhotoLayer key={source.ref} fileName={source.ref} />}
    </View>
  );
}
