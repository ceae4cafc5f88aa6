import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { themed, TOUCH_TARGET } from '../../../core/theme';

const CHIP_HEIGHT = 30;
const VERTICAL_HIT_SLOP = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface Props extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  isSelected?: boolean;
}

export function Chip({ isSelected, ...touchableProps }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    />
  );
}

export function CountChip({
  label,
  count,
  ...chipProps
}: Props & { label: string; count?: number }) {
  const tone = chipProps.isSelected ? 'accent' : 'inkSecond';
  return (
    <Chip {...chipProps}>
      <Text variant="detail" tone={tone} bold>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="small" tone={tone} bold>
          {count}
        </Text>
      )}
    </Chip>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    chip: {
      minWidth: TOUCH_TARGET,
      minHeight: CHIP_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      paddingHorizontal: 9,
      borderRadius: 999,
      borderWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.mark, backgroundColor: colors.accentTint },
  }),
);
