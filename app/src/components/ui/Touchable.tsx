/** The base of every control: it insists on a role, and shows hover and press. */

import { useState, type ComponentProps, type KeyboardEvent, type MouseEvent } from 'react';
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
  /** Shown by a browser on hover, for a control without a visible label. */
  tooltip?: string;
  style?: StyleProp<ViewStyle>;
}

/** The key that must activate each role, where react-native-web does not handle it. */
const ACTIVATION_KEYS: Record<string, string> = {
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
  link: 'Enter',
};

function clickOnActivationKey(event: KeyboardEvent<HTMLElement>) {
  const { key, target, currentTarget } = event;
  if (key !== ACTIVATION_KEYS[currentTarget.getAttribute('role') ?? '']) return;
  if (target !== currentTarget) return;
  event.preventDefault();
  if (!event.repeat) currentTarget.click();
}

function getBrowserProps(tooltip: string | undefined): object {
  if (Platform.OS !== 'web') return {};
  // react-native-web does not forward the `title` attribute.
  const setTitle = ({ currentTarget }: MouseEvent<HTMLElement>) =>
    currentTarget.setAttribute('title', tooltip ?? '');
  return { onKeyDown: clickOnActivationKey, onMouseEnter: tooltip ? setTitle : undefined };
}

export function Touchable({ tooltip, style, ...rest }: Props) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);

  return (
    <Pressable
      {...getBrowserProps(tooltip)}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    // A gradient is drawn over any `backgroundColor` that the control has.
    hovered: { backgroundImage: `linear-gradient(${colors.hover}, ${colors.hover})` },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
  }),
);
