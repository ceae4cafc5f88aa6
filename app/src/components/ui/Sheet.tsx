/** Slides up on a phone. On a wide screen it floats, at the pointer if it is given one. */

import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { themed, usePaneCount } from '../../core/theme';
import { gestureModule } from './gestureModule';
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
  // A sheet never waits for a download. Without the module it floats, until it is closed.
  const [gestures] = useState(() => gestureModule.store.getState().exports);
  const isNarrow = usePaneCount() === 1;
  return (
    <Overlay label={props.label} onClose={props.onClose}>
      {isNarrow && gestures ? <gestures.SlidingSheet {...props} /> : <Floating {...props} />}
    </Overlay>
  );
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
    floating: {
      maxWidth: '94%',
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
