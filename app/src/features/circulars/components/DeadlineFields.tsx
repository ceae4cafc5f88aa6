import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../../components';
import { ClockIcon, Text } from '../../../components/ui';
import { DEADLINE_KINDS, type OptionsControl } from '../optionsSchema';
import { DayPicker } from './DayPicker';
import { OptionTile } from './OptionTile';

export function DeadlineFields({ control }: { control: OptionsControl }) {
  const { t } = useTranslation();
  const { value: selectedKind, onChange: setKind } = useController({
    control,
    name: 'deadlineKind',
  }).field;
  const { value: dueDate, onChange: setDueDate } = useController({
    control,
    name: 'dueDate',
  }).field;

  return (
    <View style={styles.section}>
      <Text variant="detail" tone="inkSecond" bold>
        {t('circulars.form.deadline')}
      </Text>
      <View role="radiogroup" aria-label={t('circulars.form.deadline')} style={styles.options}>
        {DEADLINE_KINDS.map((kind) => (
          <OptionTile
            key={kind}
            role="radio"
            isChecked={kind === selectedKind}
            onPress={() => setKind(kind)}
            style={styles.option}
          >
            <Text variant="detail" tone={kind === selectedKind ? 'accent' : 'ink'} bold>
              {t(`circulars.form.deadlines.${kind}`)}
            </Text>
          </OptionTile>
        ))}
      </View>
      <Text variant="small" tone="inkFaint">
        {t('circulars.form.deadlineHint')}
      </Text>
      {selectedKind === 'custom' && (
        <>
          <DayPicker value={dueDate} onChange={setDueDate} />
          <FormField
            control={control}
            name="dueTime"
            label={t('circulars.form.time')}
            hint={t('circulars.form.timeHint')}
            icon={ClockIcon}
            inputMode="numeric"
            selectTextOnFocus
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: { flexGrow: 1, paddingHorizontal: 6 },
});
