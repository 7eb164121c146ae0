import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useTheme } from '@/hooks/useTheme';
import { memoizeStyle } from '@/theme/memoizeStyle';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  text: { flexShrink: 1 },
});

const getPillStyle = memoizeStyle((backgroundColor: string) => ({
  minHeight: 36,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  borderRadius: 9999,
  paddingHorizontal: 12,
  backgroundColor,
}));

const getOutlineStyle = memoizeStyle((borderColor: string) => ({ borderWidth: 1, borderColor }));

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
      style={styles.target}
    >
      <View cssInterop={false} style={getPillStyle(isSelected ? colors.accent : colors.raised)}>
        {dotColor && (
          <ColorDot
            color={dotColor}
            size={12}
            style={getOutlineStyle(isSelected ? colors.onAccent : colors.raised)}
          />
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
