/** A row of a settings card or a menu. */

import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText } from '../../core/theme';
import { CheckMark } from './CheckMark';
import { ChevronRightIcon, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  description?: string;
  value?: string;
  /** A `link` leads to another screen. The last three show `checked`. */
  variant?: 'link' | 'action' | 'danger' | 'switch' | 'checkbox' | 'radio';
  size?: 'regular' | 'compact';
  checked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  description,
  value,
  variant = 'link',
  size = 'regular',
  checked = false,
  disabled,
  onPress,
}: Props) {
  const { inkFaint } = useColors();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <Text variant="small" tone="inkSecond" style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const isCheckable = variant === 'switch' || variant === 'checkbox' || variant === 'radio';
  return (
    <Touchable
      role={isCheckable ? variant : 'button'}
      aria-checked={isCheckable ? checked : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, styles[size]]}
    >
      <IconTile icon={icon} variant={variant === 'danger' ? 'danger' : 'neutral'} />
      <View style={styles.words}>
        <Text tone={variant === 'danger' ? 'danger' : 'ink'}>{label}</Text>
        {description ? (
          <Text variant="caption" tone="inkSecond">
            {description}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {variant === 'link' && <ChevronRightIcon size={18} color={inkFaint} />}
      {isCheckable && (
        <CheckMark checked={checked} variant={variant === 'switch' ? 'switch' : 'circle'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    outlineOffset: -2,
  },
  regular: { paddingVertical: 12 },
  compact: { paddingVertical: 6 },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
