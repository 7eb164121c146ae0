import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3 ${isSelected ? 'bg-accent' : 'bg-raised'}`}
      >
        {dotColor && (
          <View className={`rounded-full border ${isSelected ? 'border-onAccent' : 'border-raised'}`}>
            <ColorDot color={dotColor} />
          </View>
        )}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="detail" tone={tone} numberOfLines={1} className="shrink">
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
