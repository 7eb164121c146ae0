import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useTheme } from '@/hooks/useTheme';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A screen mounts many chips, so their inner views skip NativeWind's wrapper.
const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 9999,
    paddingHorizontal: 12,
  },
  text: { flexShrink: 1 },
});

interface ChipProps {
  text: string;
  /** Defaults to `text`. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Set on a chip that shows or hides other controls. */
  isExpanded?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  onPress: () => void;
}

export function Chip({
  text,
  label = text,
  role = 'button',
  isSelected = false,
  isExpanded,
  icon,
  trailingIcon,
  dotColor,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const tone = isSelected ? 'onAccent' : 'ink';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="max-w-full justify-center py-1"
    >
      <View
        cssInterop={false}
        style={[styles.pill, { backgroundColor: isSelected ? colors.accent : colors.raised }]}
      >
        {dotColor && (
          <ColorDot color={dotColor} size={12} outlineColor={isSelected ? colors.onAccent : colors.raised} />
        )}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="detail" tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup(props: ViewProps): ReactNode {
  return <View className="flex-row flex-wrap items-center gap-x-2" {...props} />;
}

/** One scrolling line of chips. Gesture Handler's scroll view keeps the drag from changing tab. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        <View className="flex-row items-center gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
