import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

// iOS has no trait for `tab`, so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
  isTabBar?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isTabBar = false,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role={isTabBar ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-row bg-raised px-1"
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            label={getOptionLabel(option)}
            {...(isTabBar
              ? { role: TAB_ROLE, 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option)}
            className="grow py-1"
          >
            <View
              className={`min-h-10 items-center justify-center rounded-field px-1 ${isSelected ? 'bg-accent' : 'bg-raised'}`}
            >
              <Text
                variant={isTabBar ? 'caption' : 'detail'}
                weight="semibold"
                tone={isSelected ? 'onAccent' : 'muted'}
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
