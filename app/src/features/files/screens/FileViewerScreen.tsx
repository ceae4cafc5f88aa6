import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Attachment } from '@kairan/contract';
import { Loaded, Page } from '../../../components';
import { Button, DownloadIcon, EmptyState, ShareIcon } from '../../../components/ui';
import type { ScreenProps } from '../../../shared/routes';
import { ImagePreview } from '../components/ImagePreview';
import { PdfPreview } from '../components/PdfPreview';
import { describeFile, getFileIcon } from '../fileLabels';
import { useFileViewer } from '../hooks/useFileViewer';
import { hasThumbnail } from '../hooks/useThumbnail';

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { t } = useTranslation();
  const { attachmentQuery, exportAttachment, isExporting } = useFileViewer(
    route.params.attachmentId,
  );
  const attachment = attachmentQuery.data;
  const isBrowser = Platform.OS === 'web';

  return (
    <Page
      title={attachment?.fileName ?? t('files.viewer.title')}
      subtitle={attachment && describeFile(t, attachment)}
      footer={
        attachment && (
          <Button
            icon={isBrowser ? DownloadIcon : ShareIcon}
            label={t(isBrowser ? 'files.viewer.download' : 'files.viewer.share')}
            busy={isExporting}
            onPress={() => exportAttachment(attachment)}
          />
        )
      }
    >
      <Loaded query={attachmentQuery}>
        {(data) => <Preview key={data.id} attachment={data} />}
      </Loaded>
    </Page>
  );
}

function Preview({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  if (hasThumbnail(attachment)) return <ImagePreview attachment={attachment} />;
  if (attachment.mimeType === 'application/pdf') return <PdfPreview attachment={attachment} />;
  return <EmptyState icon={getFileIcon(attachment.fileName)} text={t('files.viewer.noPreview')} />;
}
