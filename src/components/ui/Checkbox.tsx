import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { memoizeStyle } from '@/theme/memoizeStyle';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
});

const getCircleStyle = memoizeStyle((color: string, isFilled: boolean) => ({
  width: 24,
  height: 24,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 12,
  borderWidth: 2,
  borderColor: color,
  backgroundColor: isFilled ? color : undefined,
}));

/** A tick circle. Children sit beside it and are part of the target. */
export function Checkbox({
  isChecked,
  children,
  ...props
}: TouchableProps & { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  const circleStyle = getCircleStyle(isChecked ? colors.accent : colors.controlOutline, isChecked);
  return (
    <Touchable role="checkbox" aria-checked={isChecked} style={styles.target} {...props}>
      <View cssInterop={false} style={circleStyle}>
        {isChecked && <Icon name="checkmark" size={16} tone="onAccent" />}
      </View>
      {children}
    </Touchable>
  );
}
