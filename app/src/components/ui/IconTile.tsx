import { StyleSheet, View } from 'react-native';
import { useColors } from '../../core/theme';
import type { Icon } from './icons';

const VARIANTS = {
  accent: ['accentTint', 'accent'],
  neutral: ['field', 'inkSecond'],
  danger: ['dangerTint', 'danger'],
  card: ['card', 'accent'],
  filled: ['fill', 'onFill'],
} as const;

interface Props {
  icon: Icon;
  size?: number;
  variant?: keyof typeof VARIANTS;
  round?: boolean;
}

export function IconTile({ icon: Glyph, size = 36, variant = 'accent', round }: Props) {
  const colors = useColors();
  const [ground, ink] = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size / (round ? 2 : 4),
          backgroundColor: colors[ground],
        },
      ]}
    >
      <Glyph size={Math.round(size / 4) + 10} color={colors[ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
