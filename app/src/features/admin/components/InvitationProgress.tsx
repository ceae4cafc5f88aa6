import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, ProgressBar, Text } from '../../../components/ui';
import { countUnsentInvitations, useSummary } from '../hooks/useAdminQueries';

interface Props {
  /** The number of invitations that the import enqueued. */
  totalCount: number;
}

export function InvitationProgress({ totalCount }: Props) {
  const { t } = useTranslation();
  const summary = useSummary().data;
  if (!summary) return null;

  // The summary also counts invitations that were already unsent before the import.
  const sentCount = Math.max(totalCount - countUnsentInvitations(summary), 0);
  const label = t('admin.roster.mailProgress', { sentCount, totalCount });
  return (
    <View style={styles.progress}>
      <Text variant="detail" bold>
        {label}
      </Text>
      <ProgressBar value={sentCount / totalCount} label={label} />
      {sentCount < totalCount && (
        <Text variant="small" tone="inkSecond">
          {t('admin.roster.mailContinues')}
        </Text>
      )}
      {summary.failedInvitationCount > 0 && (
        <Notice
          variant="danger"
          text={t('admin.users.mailFailed', { count: summary.failedInvitationCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
});
