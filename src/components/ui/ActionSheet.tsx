import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { SheetFrame, SheetHeader } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconName;
  dotColor?: string;
  /** Runs after the sheet closes. */
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

function ActionRow({ label, detail, icon, dotColor, onPress }: SheetAction): ReactNode {
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      className="flex-row items-center gap-3 px-6 py-3"
    >
      <View className="w-6 items-center">
        {icon && <Icon name={icon} tone="accentInk" />}
        {dotColor && <ColorDot color={dotColor} size={14} />}
      </View>
      <View className="flex-1">
        <Text numberOfLines={2}>{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  const insets = useSafeAreaInsets();

  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <SheetFrame title={title} onClose={onClose}>
      <BottomSheetFlatList
        data={actions}
        renderItem={({ item }) => <ActionRow {...item} onPress={() => runAction(item)} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
        ListHeaderComponent={<SheetHeader title={title} onClose={onClose} />}
      />
    </SheetFrame>
  );
}
