/** The base of every control: it insists on a role, and shows hover, press and keyboard focus. */

import { useState, type ComponentProps, type KeyboardEvent } from 'react';
import {
  Platform,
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

/** Space must activate these roles, but react-native-web handles it only for `button`. */
const SPACE_ACTIVATED_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>) {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export function Touchable({ style, ...rest }: Props) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const hasBackground = isHovered && StyleSheet.flatten(style)?.backgroundColor !== undefined;
  const keyboardProps: object =
    Platform.OS === 'web' && SPACE_ACTIVATED_ROLES.includes(rest.role)
      ? { onKeyDown: clickOnSpace }
      : {};
  return (
    <Pressable
      {...keyboardProps}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.focusRing,
        style,
        isHovered && (hasBackground ? styles.hoveredWithBackground : styles.hovered),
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
    hoveredWithBackground: { filter: 'brightness(0.97)' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
  }),
);
