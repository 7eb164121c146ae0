import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { t } from '@/locales/i18n';
import { TRANSITION } from '@/theme/motion';

import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MAX_HEIGHT_RATIO = 0.8;
const FULL_HEIGHT_SNAP_POINTS = [`${MAX_HEIGHT_RATIO * 100}%`];
const CORNER_RADIUS = 24;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Rendered in a portal, so the screen's contexts do not reach them. */
  children: ReactNode;
}

export function SheetHeader({ title, onClose }: Omit<SheetProps, 'children'>): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pb-2 pl-6 pr-4 pt-4">
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

/** Unless `isFullHeight`, it is as tall as its child, which must be one of the library's scrollables. */
export function SheetFrame({
  title,
  isFullHeight = false,
  onClose,
  children,
}: SheetProps & { isFullHeight?: boolean }): ReactNode {
  const { colors } = useTheme();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_RATIO;
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="w-full max-w-content flex-1 self-center" style={styles.passThrough}>
        <BottomSheet
          // By default the sheet is one "adjustable" element, which hides its rows from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose
          enableOverDrag={false}
          // Otherwise the library pads the sheet below the screen's edge.
          overDragResistanceFactor={0}
          animationConfigs={TRANSITION}
          enableDynamicSizing={!isFullHeight}
          maxDynamicContentSize={maxHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          style={{
            backgroundColor: colors.page,
            borderTopLeftRadius: CORNER_RADIUS,
            borderTopRightRadius: CORNER_RADIUS,
          }}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </View>
    </Overlay>
  );
}

/** With a `footer`, the height is fixed, so that the controls stay in place while the content changes. */
export function Sheet({ footer, children, ...props }: SheetProps & { footer?: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const hasFooter = footer !== undefined;
  const bottomPadding = { paddingBottom: insets.bottom + 16 };
  return (
    <SheetFrame {...props} isFullHeight={hasFooter}>
      <BottomSheetScrollView contentContainerStyle={bottomPadding}>
        <SheetHeader {...props} />
        <View className="gap-4 px-6">{children}</View>
      </BottomSheetScrollView>
      {hasFooter && (
        <View className="border-t border-raised px-6 pt-3" style={bottomPadding}>
          {footer}
        </View>
      )}
    </SheetFrame>
  );
}
