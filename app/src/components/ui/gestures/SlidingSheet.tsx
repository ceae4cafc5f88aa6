import BottomSheet, {
  BottomSheetScrollView,
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../../core/theme';
import { useKeyboardHeight } from '../platformViews';

interface Props {
  onClose: () => void;
  size?: 'menu' | 'panel';
  children: ReactNode;
}

// With the default `overflow: hidden`, a browser scrolls the container to the focused control
// while the sheet is still sliding in, which leaves the sheet too high.
const CONTAINER_STYLE = Platform.select<object>({ web: { overflowX: 'clip', overflowY: 'clip' } });

export function SlidingSheet({ onClose, size = 'menu', children }: Props) {
  const { bottom, top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingBottom = Math.max(bottom, useKeyboardHeight()) + 8;
  const panelHeight = Math.min(Math.max(height * 0.6, 420), height - top - paddingBottom - 40);
  return (
    <BottomSheet
      containerStyle={CONTAINER_STYLE}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      enablePanDownToClose
      enableContentPanningGesture={size === 'menu'}
      // Over-drag adds padding below the sheet, which a browser scrolls into view on focus.
      overDragResistanceFactor={0}
      topInset={top + 12}
      onClose={onClose}
    >
      {size === 'menu' ? (
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
          {children}
        </BottomSheetScrollView>
      ) : (
        <BottomSheetView style={{ paddingBottom }}>
          <View style={{ height: panelHeight }}>{children}</View>
        </BottomSheetView>
      )}
    </BottomSheet>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginVertical: 10,
      borderRadius: 3,
      backgroundColor: colors.grip,
    },
  }),
);
