import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { TRANSITION } from '@/theme/motion';

import { IconButton } from './Button';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_HEIGHT_RATIO = 0.8;
const CORNER_RADIUS = 24;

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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();

  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        // By default the sheet is one "adjustable" element, which hides its rows from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        enablePanDownToClose
        enableOverDrag={false}
        animationConfigs={TRANSITION}
        maxDynamicContentSize={frame.height * MAX_HEIGHT_RATIO}
        style={{
          backgroundColor: colors.page,
          borderTopLeftRadius: CORNER_RADIUS,
          borderTopRightRadius: CORNER_RADIUS,
        }}
        onClose={onClose}
      >
        <BottomSheetFlatList
          data={actions}
          renderItem={({ item }) => <ActionRow {...item} onPress={() => runAction(item)} />}
          contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
          ListHeaderComponent={
            <View className="flex-row items-center gap-3 pb-2 pl-6 pr-4 pt-4">
              <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          }
        />
      </BottomSheet>
    </Overlay>
  );
}
