import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckIcon, Text, Touchable } from '../../../components/ui';
import { themed, TOUCH_TARGET, useColors } from '../../../core/theme';
import type { BlockOfType } from '../markdown/blocks';
import { getPlainText } from '../markdown/spans';
import { SpanText } from './SpanText';

export type CheckboxChangeHandler = (lineIndex: number, checked: boolean) => void;

interface Props {
  block: BlockOfType<'checkbox'>;
  /** The checkbox is disabled when this is undefined. */
  onChange?: CheckboxChangeHandler;
}

/** The label is outside the control, so that its links and text selection do not toggle it. */
export function CheckboxBlock({ block: { lineIndex, checked, ordinal, spans }, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = useColors();
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={getPlainText(spans) || t('wiki.toolbar.checkbox')}
        disabled={!onChange}
        onPress={() => onChange?.(lineIndex, !checked)}
        style={styles.control}
      >
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <CheckIcon size={15} strokeWidth={3} color={onFill} />}
        </View>
      </Touchable>
      <View style={styles.label}>
        {ordinal !== undefined && <Text tone="inkSecond">{`${ordinal}.`}</Text>}
        <SpanText spans={spans} tone={checked ? 'inkSecond' : 'ink'} style={styles.text} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', marginLeft: -11 },
    control: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
    },
    box: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 6,
      borderWidth: 2,
      borderColor: colors.inkFaint,
    },
    checkedBox: { backgroundColor: colors.fill, borderColor: colors.fill },
    label: { flex: 1, flexDirection: 'row', gap: 6, paddingTop: 10, paddingBottom: 4 },
    text: { flex: 1 },
  }),
);
