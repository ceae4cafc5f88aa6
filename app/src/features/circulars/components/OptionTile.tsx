import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/ui';
import { themed, TOUCH_TARGET } from '../../../core/theme';

interface Props extends ComponentProps<typeof Touchable> {
  isChecked: boolean;
}

/** An outlined radio button or checkbox with any content. */
export function OptionTile({ isChecked, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isChecked}
      style={[styles.tile, isChecked && styles.checked, style]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tile: {
      minHeight: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: 6,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.line,
    },
    checked: { borderColor: colors.mark, backgroundColor: colors.accentTint },
  }),
);
