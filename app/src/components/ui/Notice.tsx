import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../core/theme';
import { CircleAlertIcon, InfoIcon, type Icon } from './icons';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  variant?: Tint;
  icon?: Icon;
  action?: ReactNode;
}

export function Notice({ text, variant = 'neutral', icon, action }: Props) {
  const colors = useColors();
  const { ground, ink } = TINTS[variant];
  const Glyph = icon ?? (variant === 'danger' ? CircleAlertIcon : InfoIcon);
  useAnnouncement(variant === 'danger' ? text : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <View>
        <Glyph size={18} color={colors[ink]} />
      </View>
      <Text
        role={variant === 'danger' ? 'alert' : undefined}
        variant="detail"
        tone={ink}
        style={styles.text}
      >
        {text}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: 12,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: 10 },
});
