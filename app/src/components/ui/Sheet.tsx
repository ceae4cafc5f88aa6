/** Slides up on a phone. On a wide screen it floats, at the pointer if it is given one. */

import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, usePaneCount } from '../../core/theme';
import { gestureModule } from './gestureModule';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './platformViews';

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
  // A sheet never waits for a download. Without the module it floats, until it is closed.
  const [gestures] = useState(() => gestureModule.store.getState().exports);
  const isNarrow = usePaneCount() === 1;
  return (
    <Overlay label={props.label} isDimmed={isNarrow || !props.anchor} onClose={props.onClose}>
      {isNarrow && gestures ? <gestures.SlidingSheet {...props} /> : <FloatingSheet {...props} />}
    </Overlay>
  );
}

function FloatingSheet({ size = 'menu', anchor, children }: Props) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, useKeyboardHeight());
  const [layout, setLayout] = useState<{ width: number; height: number }>();
  const minTop = insets.top + MARGIN;
  const maxBottom = windowSize.height - bottomInset - MARGIN;
  const maxRight = windowSize.width - insets.right - MARGIN;

  function getPositionStyle(): ViewStyle {
    if (!anchor) return { marginTop: insets.top, marginBottom: bottomInset };
    if (!layout) return styles.unmeasured;
    const anchorBottom = anchor.y + (anchor.height ?? 0);
    const fitsBelow = anchorBottom + layout.height <= maxBottom;
    const top = fitsBelow ? anchorBottom : Math.min(anchor.y, maxBottom) - layout.height;
    return {
      position: 'absolute',
      left: Math.min(anchor.x, maxRight - layout.width),
      top: Math.max(top, minTop),
    };
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[styles.floating, styles[size], { maxHeight: maxBottom - minTop }, getPositionStyle()]}
    >
      {size === 'menu' ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.menuContent}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    floating: {
      maxWidth: '94%',

      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.line,
      overflow: 'hidden',
      backgroundColor: colors.card,
      boxShadow: colors.floatShadow,
    },
    menu: { width: 340 },
    panel: { width: 420, height: 520, paddingTop: 12, paddingBottom: 8 },
    menuContent: { paddingVertical: 8 },
    unmeasured: { opacity: 0 },
  }),
);
