import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RECIPIENT_STATES, type CircularBoard } from '@kairan/contract';
import { Text } from '../../../components/ui';
import { themed } from '../../../core/theme';
import type { AnswerFilter } from '../boardRows';
import { ChoiceLabel } from './ChoiceLabel';
import { CircularHeading } from './CircularHeading';
import { ConfirmationProgress } from './ConfirmationProgress';
import { OptionTile } from './OptionTile';

export const STATE_TONES = { confirmed: 'success', read: 'info', unread: 'inkSecond' } as const;

interface Props {
  board: CircularBoard;
  filter: AnswerFilter | undefined;
  onToggleFilter: (filter: AnswerFilter) => void;
}

/** The count of each state and of each choice. Pressing one filters the recipients by it. */
export function BoardSummary({
  board: { message, totals, recipients },
  filter,
  onToggleFilter,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dueAt, choices, urgentChoice } = message.circular;

  const getFilterProps = (value: AnswerFilter, label: string, total: number) => ({
    role: 'checkbox' as const,
    'aria-label': t('circulars.labelledCount', { label, total }),
    isChecked: value === filter,
    onPress: () => onToggleFilter(value),
  });

  return (
    <>
      <CircularHeading dueAt={dueAt} />
      <ConfirmationProgress counts={totals} />
      <View style={styles.tiles}>
        {RECIPIENT_STATES.map((state) => {
          const label = t(`circulars.board.states.${state}`);
          const total = recipients.filter((recipient) => recipient.state === state).length;
          return (
            <OptionTile key={state} {...getFilterProps(state, label, total)} style={styles.tile}>
              <Text variant="display" tone={STATE_TONES[state]}>
                {t('circulars.number', { total })}
              </Text>
              <Text variant="caption" tone="inkSecond" centered>
                {label}
              </Text>
            </OptionTile>
          );
        })}
        {choices.map((text, index) => {
          const total = totals.choiceCounts[index] ?? 0;
          const isUrgent = index === urgentChoice;
          return (
            <OptionTile
              key={text}
              {...getFilterProps(index, text, total)}
              style={[styles.choice, isUrgent && total > 0 && styles.urgentChoice]}
            >
              <ChoiceLabel text={text} count={total} isUrgent={isUrgent} />
            </OptionTile>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    tile: { flexGrow: 1, minWidth: 80, paddingHorizontal: 6 },
    choice: { width: '100%', flexDirection: 'row', gap: 8, paddingHorizontal: 12 },
    urgentChoice: { backgroundColor: colors.dangerTint },
  }),
);
