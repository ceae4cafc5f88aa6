/** Shows the state of the row that it sits in. The row is the control. */

import { StyleSheet, View } from 'react-native';
import { themed, useColors } from '../../core/theme';
import { CheckIcon } from './icons';

interface Props {
  checked: boolean;
  variant?: 'circle' | 'switch';
}

export function CheckMark({ checked, variant = 'circle' }: Props) {
  const styles = useStyles();
  const { onFill } = useColors();
  if (variant === 'switch') {
    return (
      <View aria-hidden style={[styles.track, checked && styles.checked]}>
        <View style={[styles.knob, checked && styles.knobOn]} />
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.circle, checked && styles.checked]}>
      {checked && <CheckIcon size={15} strokeWidth={2.5} color={onFill} />}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      borderRadius: 12,
      borderWidth: 2,
      borderColor: colors.inkFaint,
      alignItems: 'center',
      justifyContent: 'center',
    },
    track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.inkFaint },
    checked: { backgroundColor: colors.fill, borderColor: colors.fill },
    knob: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onFill },
    knobOn: { alignSelf: 'flex-end' },
  }),
);
