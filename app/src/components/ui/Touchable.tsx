/** The base of every control: it insists on a role, and shows hover, press and keyboard focus. */

import { useState, type ComponentProps } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { themed } from '../../core/theme';

interface Props extends Omit<ComponentProps<typeof Pressable>, 'style' | 'role'> {
  role: NonNullable<ViewProps['role']>;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ style, ...rest }: Props) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const hasGround = isHovered && StyleSheet.flatten(style)?.backgroundColor !== undefined;
  return (
    <Pressable
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        isHovered && (hasGround ? styles.hoveredOnGround : styles.hovered),
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    focusRing: { outlineColor: colors.mark },
    hovered: { backgroundColor: colors.hover },
    hoveredOnGround: { filter: 'brightness(0.97)' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
  }),
);
