import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Refusal, type CircularMessage } from '@kairan/contract';
import { Button, CheckIcon, CheckMark, Notice, Text } from '../../../components/ui';
import { reasonOf } from '../../../i18n/reasons';
import { LongPressContext } from '../../../shared/longPress';
import { useCircularAnswer } from '../hooks/useCircularAnswer';
import { AnswerStatus } from './AnswerStatus';
import { ChoiceLabel } from './ChoiceLabel';
import { ConfirmationProgress } from './ConfirmationProgress';
import { OptionTile } from './OptionTile';

/** The choices or the Confirm button, the user's own answer, and the totals. */
export function AnswerControls({ message }: { message: CircularMessage }) {
  const { t } = useTranslation();
  const { totals, canAnswer, isObserver, answer, refusal, submitAnswer } =
    useCircularAnswer(message);
  const onLongPress = use(LongPressContext);
  const { choices, urgentChoice } = message.circular;
  const hasChoices = choices.length > 0;

  const renderLabel = (text: string, index: number) => (
    <ChoiceLabel
      text={text}
      count={totals?.choiceCounts[index]}
      isUrgent={index === urgentChoice}
    />
  );

  return (
    <>
      {canAnswer && hasChoices && (
        <View role="radiogroup" aria-label={t('circulars.card.yourAnswer')} style={styles.choices}>
          {choices.map((text, index) => (
            <OptionTile
              key={text}
              role="radio"
              isChecked={index === answer?.choice}
              onPress={() => submitAnswer(index)}
              onLongPress={onLongPress}
              style={[styles.row, styles.option]}
            >
              <CheckMark checked={index === answer?.choice} />
              {renderLabel(text, index)}
            </OptionTile>
          ))}
        </View>
      )}
      {canAnswer && !hasChoices && !answer && (
        <Button
          icon={CheckIcon}
          label={t('circulars.card.confirm')}
          onPress={() => submitAnswer(null)}
        />
      )}
      {!canAnswer &&
        choices.map((text, index) => (
          <View key={text} style={styles.row}>
            {index === answer?.choice && <CheckMark checked />}
            {renderLabel(text, index)}
          </View>
        ))}
      {answer && (
        <AnswerStatus
          confirmedAt={'confirmedAt' in answer ? answer.confirmedAt : undefined}
          isChangeable={canAnswer && hasChoices}
        />
      )}
      {refusal && (
        <Notice
          variant="danger"
          text={t('circulars.card.refused', { reason: reasonOf(t, Refusal.from(refusal)) })}
        />
      )}
      <View style={styles.totals}>{totals && <ConfirmationProgress counts={totals} />}</View>
      {isObserver && (
        <Text variant="small" tone="inkFaint">
          {t('refusals.recipients_only')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Reserved, so that the choices do not move under the user's finger when the totals load.
  totals: { minHeight: 30 },
  choices: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  option: { paddingHorizontal: 10 },
});
