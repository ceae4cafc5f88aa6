import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RosterItem } from '@kairan/contract';
import { Tag, Text } from '../../../components/ui';
import { themed } from '../../../core/theme';
import { joinDetails } from '../../../shared/joinDetails';

const FIELDS = ['displayName', 'department', 'role'] as const;
type Attributes = Pick<RosterItem, (typeof FIELDS)[number]>;

interface Props {
  item: RosterItem;
}

function formatAttributes(t: TFunction, { displayName, department, role }: Attributes) {
  return {
    displayName,
    department: department || t('admin.roster.emptyValue'),
    role: role && t(`admin.roles.${role}`),
  };
}

function formatChanges(t: TFunction, item: RosterItem): string[] {
  if (!item.previous) return [];
  const previous = formatAttributes(t, item.previous);
  const next = formatAttributes(t, item);
  return FIELDS.filter((field) => previous[field] !== next[field]).map((field) =>
    t('admin.roster.change', {
      field: t(`admin.fields.${field}`),
      previous: previous[field],
      next: next[field],
    }),
  );
}

export function RosterItemRow({ item }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="article" accessible style={styles.row}>
      <View style={styles.heading}>
        <Text variant="detail" bold numberOfLines={2} style={styles.name}>
          {item.displayName || item.email}
        </Text>
        {item.role === 'admin' && <Tag variant="accent" label={t('admin.roles.admin')} />}
        <Text variant="caption" tone="inkFaint" style={styles.rowNumber}>
          {t('admin.roster.rowNumber', { row: item.row })}
        </Text>
      </View>
      <Text variant="small" tone="inkSecond" numberOfLines={3}>
        {joinDetails(item.email, item.department)}
      </Text>
      {formatChanges(t, item).map((change) => (
        <Text key={change} variant="small" tone="info">
          {change}
        </Text>
      ))}
      {item.problem !== null && (
        <Text variant="small" tone="danger">
          {item.problem}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      marginHorizontal: 16,
      paddingVertical: 10,
      gap: 2,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexShrink: 1 },
    rowNumber: { marginLeft: 'auto' },
  }),
);
