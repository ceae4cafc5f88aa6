import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Refusal, type RefusalBody, type RefusalCode } from '@kairan/contract';
import { Button, Text } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { reasonOf } from '../../../i18n/reasons';
import { isResolvedInMyFiles, MyFilesButton } from './MyFilesButton';

/** These reasons concern the file itself, so another attempt would have the same result. */
const NON_RETRYABLE_CODES: RefusalCode[] = [
  'attachment_not_found',
  'file_content_mismatch',
  'file_empty',
  'file_name_too_long',
  'file_too_large',
  'file_type_not_allowed',
  'file_type_unsupported',
  'image_too_large',
  'image_unreadable',
];

interface Props {
  uploadId: string;
  refusal: RefusalBody;
}

export function UploadFailure({ uploadId, refusal }: Props) {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  return (
    <>
      <Text role="alert" variant="small" tone="danger">
        {reasonOf(t, Refusal.from(refusal))}
      </Text>
      {!NON_RETRYABLE_CODES.includes(refusal.code) && (
        <View style={styles.actions}>
          {isResolvedInMyFiles(refusal) && <MyFilesButton />}
          <Button
            variant="plain"
            size="compact"
            label={t('common.retry')}
            onPress={() => uploads.retry(uploadId)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -12, marginBottom: -5 },
});
