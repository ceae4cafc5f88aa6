import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, TOUCH_TARGET, useIsLargeText } from '../../core/theme';
import { Text } from './Text';

interface Props {
  variant: 'home' | 'centered' | 'leading' | 'panel';
  title: string;
  subtitle?: string;
  tag?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ variant, title, subtitle, tag, leading, trailing }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.ground, variant !== 'panel' && [styles.ruled, { paddingTop: top }]]}>
      <View style={styles.bar}>
        {leading}
        <View
          style={[
            styles.words,
            !leading && styles.indented,
            variant === 'centered' && styles.centered,
          ]}
        >
          <View style={styles.titleRow}>
            <Text
              role="heading"
              variant={variant === 'home' ? 'display' : 'title'}
              numberOfLines={isLargeText && !subtitle ? 2 : 1}
              style={styles.title}
            >
              {title}
            </Text>
            {tag}
          </View>
          {subtitle ? (
            <Text variant="caption" tone="inkFaint" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    ground: { backgroundColor: colors.card },
    ruled: { borderBottomWidth: 1, borderColor: colors.line },
    bar: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      paddingHorizontal: 10,
    },
    words: { flex: 1 },
    indented: { paddingLeft: 10 },
    centered: { alignItems: 'center' },
    titleRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
    title: { flexShrink: 1 },
    trailing: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  }),
);
