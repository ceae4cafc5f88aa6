import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Circular } from '@kairan/contract';
import { Tag, Text, Touchable } from '../../../components/ui';
import { useOutsideMunicipality } from '../../../core/naming';
import type { DepartmentSummary } from '../boardRows';
import { ConfirmationProgress } from './ConfirmationProgress';

interface Props {
  circular: Circular;
  summary: DepartmentSummary;
  onPress: () => void;
}

export function DepartmentRow({ circular: { choices, urgentChoice }, summary, onPress }: Props) {
  const { t } = useTranslation();
  const municipality = useOutsideMunicipality(summary.member);
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      <View style={styles.heading}>
        <Text variant="detail" bold style={styles.name}>
          {summary.member.department || t('circulars.board.noDepartment')}
        </Text>
        {municipality && <Tag label={municipality} />}
        {urgentChoice !== null && summary.urgentCount > 0 && (
          <Tag
            variant="danger"
            label={t('circulars.labelledCount', {
              label: choices[urgentChoice],
              total: summary.urgentCount,
            })}
          />
        )}
      </View>
      <ConfirmationProgress counts={summary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginHorizontal: 8, padding: 10, borderRadius: 12, outlineOffset: -2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
