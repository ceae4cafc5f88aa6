import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: Icon;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, text, action }: Props) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} size={56} />
      <Text tone="inkSecond" centered style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="tinted" size="compact" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32 },
  text: { maxWidth: 320 },
  action: { paddingHorizontal: 20 },
});
