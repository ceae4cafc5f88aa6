import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CircularBoard, CircularRecipient } from '@kairan/contract';
import { Text } from '../../../components/ui';
import { useDates } from '../../../i18n/useDates';
import { joinDetails } from '../../../shared/joinDetails';
import { PersonRow } from '../../people';
import { hasUrgentAnswer } from '../boardRows';
import { STATE_TONES } from './BoardSummary';

interface Props {
  board: CircularBoard;
  recipient: CircularRecipient;
}

export function RecipientRow({ board, recipient }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const { user, state, choice, unavailableReason } = recipient;
  const time = recipient.confirmedAt ?? recipient.readAt;
  const reason = unavailableReason && t(`circulars.board.unavailable.${unavailableReason}`);

  return (
    <PersonRow
      person={user}
      detail={joinDetails(reason, user.department)}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
      trailing={
        <View style={styles.answer}>
          <Text
            variant="small"
            tone={hasUrgentAnswer(board, recipient) ? 'danger' : STATE_TONES[state]}
            bold
            style={styles.text}
          >
            {choice === null
              ? t(`circulars.board.states.${state}`)
              : board.message.circular.choices[choice]}
          </Text>
          {time && (
            <Text variant="caption" tone="inkSecond" style={styles.text}>
              {dates.exact(time)}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  answer: { maxWidth: '48%' },
  text: { textAlign: 'right' },
});
