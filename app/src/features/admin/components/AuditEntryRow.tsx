import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOperatorEntry, type AuditEntry } from '@kairan/contract';
import { Text } from '../../../components/ui';
import { nameOf } from '../../../core/naming';
import { themed } from '../../../core/theme';
import { useDates } from '../../../i18n/useDates';
import { joinDetails } from '../../../shared/joinDetails';

interface Props {
  entry: AuditEntry;
}

function formatParticipants(t: TFunction, entry: AuditEntry): string {
  const { actor, target } = entry;
  const actorName = isOperatorEntry(entry) ? t('admin.audit.operator') : actor && nameOf(t, actor);
  const targetName = target && target.id !== actor?.id && nameOf(t, target);
  return joinDetails(
    targetName && t('admin.audit.target', { name: targetName }),
    actorName && t('admin.audit.actor', { name: actorName }),
  );
}

export function AuditEntryRow({ entry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  return (
    <View role="article" accessible style={styles.row}>
      <View style={styles.heading}>
        <Text
          variant="detail"
          bold
          tone={entry.action === 'sign_in_failed' ? 'danger' : 'ink'}
          style={styles.action}
        >
          {entry.actionText}
        </Text>
        <Text variant="caption" tone="inkFaint">
          {dates.exact(entry.createdAt)}
        </Text>
      </View>
      <Text variant="small" tone="inkSecond">
        {formatParticipants(t, entry)}
      </Text>
      {entry.detailLines.map((line) => (
        <Text key={line} variant="small" tone="inkFaint">
          {line}
        </Text>
      ))}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    row: {
      marginHorizontal: 16,
      paddingVertical: 12,
      gap: 2,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    heading: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    action: { flex: 1 },
  }),
);
