import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SubjectMarks } from '@/domain/marks';

import { SparklineColumn } from './SparklineColumn';
import { SubjectAverageRow } from './SubjectAverageRow';

/** Keeps a group's canvas within a GPU's maximum texture size, also with large text. */
export const MAX_GROUP_SIZE = 10;

export function SubjectAverageGroup({ rows }: { rows: SubjectMarks[] }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {rows.map((row) => (
        <SubjectAverageRow key={row.subject.id} {...row} />
      ))}
      {height > 0 && <SparklineColumn rows={rows} height={height} />}
    </View>
  );
}
