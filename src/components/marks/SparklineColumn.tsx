import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMarkPercent, type SubjectMarks } from '@/domain/marks';

const SIZE = { width: 60, height: 20 };
const PADDING = 3;
/** From the bottom of a row's margin to the middle of its second line. */
const BOTTOM_OFFSET = 30;
const MAX_POINT_COUNT = 12;
/** In percentage points. It keeps a one-point change from looking like a collapse. */
const MIN_RANGE = 20;

/** The trend of the latest marks. A single mark has none. */
function Sparkline({ subject: { color }, marks, centerY }: SubjectMarks & { centerY: number }): ReactNode {
  const values = marks.slice(-MAX_POINT_COUNT).map(getMarkPercent);
  if (values.length < 2) return null;
  const middle = (Math.max(...values) + Math.min(...values)) / 2;
  const range = Math.max(MIN_RANGE, Math.max(...values) - Math.min(...values));
  const points = values.map((value, index) => ({
    x: PADDING + ((SIZE.width - 2 * PADDING) * index) / (values.length - 1),
    y: centerY - ((SIZE.height - 2 * PADDING) * (value - middle)) / range,
  }));

  return (
    <Group color={color}>
      <Path
        path={`M ${points.map(({ x, y }) => `${x} ${y}`).join(' L ')}`}
        style="stroke"
        strokeWidth={2}
        strokeCap="round"
        strokeJoin="round"
      />
      <Circle c={points.at(-1)} r={PADDING} />
    </Group>
  );
}

/** Overlays `rows` with their sparklines. Each canvas is a GPU surface, so the rows share one. */
export function SparklineColumn({ rows, height }: { rows: SubjectMarks[]; height: number }): ReactNode {
  const rowHeight = height / rows.length;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 items-end px-4">
      <Canvas style={{ width: SIZE.width, height }}>
        {rows.map((row, index) => (
          <Sparkline key={row.subject.id} {...row} centerY={(index + 1) * rowHeight - BOTTOM_OFFSET} />
        ))}
      </Canvas>
    </View>
  );
}
