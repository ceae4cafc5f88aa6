import { StyleSheet, View } from 'react-native';
import { themed, TOUCH_TARGET } from '../../core/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  segments: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ segments, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="detail" tone={isSelected ? 'accent' : 'inkSecond'} bold centered>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    segment: {
      flexGrow: 1,
      minHeight: TOUCH_TARGET,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.field,
      backgroundColor: colors.field,
    },
    selected: { backgroundColor: colors.accentTint, borderColor: colors.accentLine },
  }),
);
