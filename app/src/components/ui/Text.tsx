import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '../../core/theme';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  tone?: 'ink' | 'inkSecond' | 'inkFaint' | 'accent' | 'danger' | 'info' | 'success' | 'onFill';
  bold?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', bold, centered, style, ...rest }: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      style={[styles[variant], { color }, bold && extras.bold, centered && extras.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 25, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  detail: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 17 },
});

const extras = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: {
    textAlign: 'center',
    // Breaks Japanese between phrases instead of inside a word.
    ...Platform.select<object>({
      web: { wordBreak: 'auto-phrase', wordWrap: 'anywhere', textWrapStyle: 'balance' },
    }),
  },
});
