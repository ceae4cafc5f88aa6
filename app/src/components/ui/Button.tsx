import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { themed, TOUCH_TARGET, useColors } from '../../core/theme';
import type { Icon } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  filled: 'onFill',
  tinted: 'accent',
  outlined: 'ink',
  plain: 'accent',
  danger: 'onFill',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'compact';
  icon?: Icon;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon: Glyph,
  busy,
  disabled,
  style,
}: Props) {
  const styles = useStyles();
  const tone = TONES[variant];
  const color = useColors()[tone];
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.base, styles[variant], styles[size], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Glyph && <Glyph size={18} color={color} />
      )}
      <Text
        variant={size === 'compact' ? 'detail' : 'body'}
        tone={tone}
        bold
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      borderRadius: 12,
      paddingVertical: 6,
    },
    label: { flexShrink: 1 },
    regular: { minHeight: 50, paddingHorizontal: 20 },
    compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
    filled: { backgroundColor: colors.fill },
    tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentLine },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
    plain: {},
    danger: { backgroundColor: colors.dangerFill },
  }),
);
