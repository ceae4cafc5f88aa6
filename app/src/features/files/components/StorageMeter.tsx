import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FILE_LIMITS } from '@kairan/contract';
import { ProgressBar, Section, Text } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { TOUCH_TARGET } from '../../../core/theme';
import { formatFileSize } from '../fileLabels';
import { MyFilesButton } from './MyFilesButton';

const WARNING_RATIO = 0.9;

/** A titled section with the user's storage usage. */
export function StorageMeter({ hasLink = true }: { hasLink?: boolean }) {
  const { t } = useTranslation();
  const { storageUsedBytes } = useMe();
  const usedRatio = storageUsedBytes / FILE_LIMITS.quotaBytes;
  return (
    <Section title={t('files.storage.title')}>
      <View style={styles.meter}>
        <View style={styles.heading}>
          <Text style={styles.usage}>
            {t('files.storage.usage', {
              used: formatFileSize(t, storageUsedBytes),
              quota: formatFileSize(t, FILE_LIMITS.quotaBytes),
            })}
          </Text>
          {hasLink && <MyFilesButton />}
        </View>
        <ProgressBar
          label={t('files.storage.title')}
          value={usedRatio}
          variant={usedRatio >= WARNING_RATIO ? 'danger' : 'accent'}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: 14, paddingTop: 2, paddingBottom: 14 },
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    marginRight: -12,
  },
  usage: { flexGrow: 1, flexShrink: 1 },
});
