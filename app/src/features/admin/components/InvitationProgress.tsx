import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, ProgressBar, Text } from '../../../components/ui';
import { useMailProgress } from '../hooks/useAdminQueries';

interface Props {
  importedAt: string;
}

export function InvitationProgress({ importedAt }: Props) {
  const { t } = useTranslation();
  const progress = useMailProgress(importedAt).data;
  if (!progress) return null;

  const { totalCount, unsentCount, failedCount } = progress;
  const sentCount = totalCount - unsentCount;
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
      {failedCount > 0 && (
        <Notice variant="danger" text={t('admin.users.mailFailed', { count: failedCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
});
