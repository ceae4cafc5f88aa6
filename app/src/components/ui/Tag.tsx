import { StyleSheet, View } from 'react-native';
import { useColors } from '../../core/theme';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';

interface Props {
  label: string;
  variant?: Tint;
}

export function Tag({ label, variant = 'info' }: Props) {
  const colors = useColors();
  const { ground, ink } = TINTS[variant];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      <Text variant="caption" tone={ink} bold numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: 180, paddingHorizontal: 7, paddingVertical: 1, borderRadius: 7 },
});
