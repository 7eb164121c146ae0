import { Canvas, Circle, Group } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { SUBJECT_COLORS } from '@/theme/colors';

const SIZE = 64;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const RING_RADIUS = 28;
const DURATION_MS = 300;

/** A ring of coloured dots that spins outwards from the centre. */
export function ParticleBurst(): ReactNode {
  const progress = useSharedValue(0);
  const transform = useDerivedValue(() => [{ scale: 0.5 + progress.get() / 2 }, { rotate: progress.get() }]);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return (
    <Canvas style={{ width: SIZE, height: SIZE }}>
      <Group origin={CENTER} transform={transform}>
        {SUBJECT_COLORS.map((color, index) => {
          const angle = (2 * Math.PI * index) / SUBJECT_COLORS.length;
          return (
            <Circle
              key={color}
              color={color}
              r={index % 2 === 0 ? 3.5 : 2}
              cx={CENTER.x + RING_RADIUS * Math.cos(angle)}
              cy={CENTER.y + RING_RADIUS * Math.sin(angle)}
            />
          );
        })}
      </Group>
    </Canvas>
  );
}
