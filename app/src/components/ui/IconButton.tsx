import { useRef, type ComponentRef } from 'react';
import { StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { themed, TOUCH_TARGET, useColors } from '../../core/theme';
import type { Icon } from './icons';
import type { Anchor } from './Sheet';
import { Touchable } from './Touchable';

const TONES = {
  plain: 'inkSecond',
  filled: 'onFill',
  floating: 'inkSecond',
  selected: 'accent',
} as const;

interface Props {
  icon: Icon;
  label: string;
  /** Receives the button's place, for a menu that opens beside it. */
  onPress: (anchor: Anchor | undefined) => void;
  variant?: keyof typeof TONES;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Glyph,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const button = useRef<ComponentRef<typeof View>>(null);

  function press() {
    const box = button.current?.getBoundingClientRect?.();
    onPress(box && { x: box.left, y: box.top, height: box.height });
  }

  return (
    <Touchable
      ref={button}
      role="button"
      aria-label={label}
      tooltip={label}
      disabled={disabled}
      onPress={press}
      style={[styles.base, styles[variant], style]}
    >
      <Glyph size={21} color={colors[TONES[variant]]} />
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    base: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      borderRadius: TOUCH_TARGET / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plain: { outlineOffset: -2 },
    filled: { backgroundColor: colors.fill },
    floating: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.line,
      boxShadow: colors.floatShadow,
    },
    selected: { backgroundColor: colors.accentTint, outlineOffset: -2 },
  }),
);
