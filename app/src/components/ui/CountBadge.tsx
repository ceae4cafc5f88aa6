import { StyleSheet, View } from 'react-native';
import { themed } from '../../core/theme';
import { Text } from './Text';

const LARGEST_SHOWN = 99;

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="caption" tone="onFill" bold>
        {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    badge: {
      minWidth: 22,
      minHeight: 22,
      paddingHorizontal: 6,
      borderRadius: 999,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.fill,
    },
  }),
);
