/** Slides up on a phone. On a wide screen it floats, at the pointer if it is given one. */

import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, usePaneCount } from '../../core/theme';
import { Overlay } from './Overlay';

export interface Anchor {
  x: number;
  y: number;
  height?: number;
}

interface Props {
  label: string;
  onClose: () => void;
  /** A `menu` is as high as its content. A `panel` has a fixed height, for a list that scrolls. */
  size?: 'menu' | 'panel';
  anchor?: Anchor;
  children: ReactNode;
}

const MARGIN = 12;

/** Open for as long as it is rendered. */
export function Sheet(props: Props) {
  const Body = usePaneCount() === 1 ? Sliding : Floating;
  return (
    <Overlay label={props.label} onClose={props.onClose}>
      <Body {...props} />
    </Overlay>
  );
}

function Sliding({ onClose, size = 'menu', children }: Props) {
  const { bottom, top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Ground}
      handleComponent={Handle}
      enablePanDownToClose
      enableContentPanningGesture={size === 'menu'}
      topInset={top}
      onClose={onClose}
    >
      <BottomSheetView style={{ paddingBottom: bottom + 8 }}>
        <View
          style={
            size === 'panel' && {
              height: Math.min(Math.max(height * 0.6, 420), height - top - bottom - 48),
            }
          }
        >
          {children}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().ground]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Floating({ size = 'menu', anchor, children }: Props) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [box, setBox] = useState<{ width: number; height: number }>();

  function placeAt({ x, y, height = 0 }: Anchor) {
    if (!box) return styles.unmeasured;
    const fitsBelow = y + height + box.height + MARGIN <= screen.height;
    return {
      position: 'absolute' as const,
      left: Math.min(x, screen.width - box.width - MARGIN),
      top: fitsBelow ? y + height : Math.max(y - box.height, MARGIN),
    };
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
      style={[styles.floating, styles[size], anchor && placeAt(anchor)]}
    >
      {children}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ground: { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.card },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginVertical: 10,
      borderRadius: 3,
      backgroundColor: colors.grip,
    },
    floating: {
      paddingVertical: 8,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.line,
      overflow: 'hidden',
      backgroundColor: colors.card,
      boxShadow: colors.floatShadow,
    },
    menu: { width: 340 },
    panel: { width: 420, height: 520, maxHeight: '90%', paddingTop: 12 },
    unmeasured: { opacity: 0 },
  }),
);
