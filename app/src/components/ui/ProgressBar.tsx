import { StyleSheet, View } from 'react-native';
import { useColors } from '../../core/theme';
import { clampNumber } from '../../shared/clampNumber';

const VARIANTS = {
  accent: { track: 'line', bar: 'fill' },
  danger: { track: 'line', bar: 'danger' },
  onFill: { track: 'insetOnFill', bar: 'onFill' },
} as const;

interface Props {
  /** From 0 to 1. Values outside that range are clamped. */
  value: number;
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'thin';
}

export function ProgressBar({ value, label, variant = 'accent', size = 'regular' }: Props) {
  const colors = useColors();
  const { track, bar } = VARIANTS[variant];
  const percent = Math.round(clampNumber(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, styles[size], { backgroundColor: colors[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[bar] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 4, overflow: 'hidden' },
  regular: { height: 8 },
  thin: { height: 4 },
  bar: { height: '100%', borderRadius: 4 },
});
