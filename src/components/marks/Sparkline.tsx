import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const SIZE = { width: 56, height: 28 };
const PADDING = 4;
const MAX_POINT_COUNT = 12;
/** In percentage points. It keeps a one-point change from looking like a collapse. */
const MIN_RANGE = 20;

/** The trend of the latest percentages, oldest first. */
export function Sparkline({ percents, color }: { percents: number[]; color: string }): ReactNode {
  const values = percents.slice(-MAX_POINT_COUNT);
  const middle = (Math.max(...values) + Math.min(...values)) / 2;
  const range = Math.max(MIN_RANGE, Math.max(...values) - Math.min(...values));
  const points = values.map((value, index) => ({
    x: PADDING + (SIZE.width - 2 * PADDING) * (values.length === 1 ? 0.5 : index / (values.length - 1)),
    y: SIZE.height / 2 - ((SIZE.height - 2 * PADDING) * (value - middle)) / range,
  }));
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;

  return (
    <View aria-hidden pointerEvents="none">
      <Canvas style={SIZE}>
        <Path
          path={`M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`}
          color={color}
          style="stroke"
          strokeWidth={2}
          strokeCap="round"
          strokeJoin="round"
        />
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={3} color={color} />
      </Canvas>
    </View>
  );
}
