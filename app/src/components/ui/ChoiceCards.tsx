import { StyleSheet, View } from 'react-native';
import { themed, useIsLargeText } from '../../core/theme';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  choices: { value: Value; icon: Icon; title: string; description: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceCards<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.group}>
      <Text variant="detail" tone="inkSecond" bold>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.cards}>
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(choice.value)}
              style={[styles.card, isLargeText && styles.fullWidth, isChosen && styles.chosen]}
            >
              <IconTile
                icon={choice.icon}
                size={32}
                round
                variant={isChosen ? 'filled' : 'neutral'}
              />
              <View style={styles.words}>
                <Text variant="detail" tone={isChosen ? 'accent' : 'ink'} bold>
                  {choice.title}
                </Text>
                <Text variant="caption" tone="inkSecond">
                  {choice.description}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    group: { gap: 6 },
    cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    card: {
      flexGrow: 1,
      flexBasis: 136,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 9,
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.line,
    },
    fullWidth: { minWidth: '100%' },
    chosen: { borderColor: colors.mark, backgroundColor: colors.accentTint },
    words: { flex: 1 },
  }),
);
