import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '@kairan/contract';
import { Loaded } from '../../../components';
import { CircleAlertIcon, EmptyState, Spinner } from '../../../components/ui';
import { useDevice } from '../../../core/session';
import { clampNumber } from '../../../shared/clampNumber';
import { MAX_ZOOM } from '../../../shared/images';
import { usePdfSource } from '../hooks/useFileViewer';
import { ZoomControls } from './ZoomControls';

const MIN_ZOOM = 0.4;

const clampZoom = (zoom: number) => clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);

export function PdfPreview({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const { PdfFrame } = useDevice().files;
  const sourceQuery = usePdfSource(attachment.id);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [zoom, setZoom] = useState(1);

  async function retryPreview() {
    await sourceQuery.refetch();
    setZoom(1);
    setStatus('loading');
  }

  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        text={t('files.viewer.pdfFailed')}
        action={{ label: t('common.retry'), onPress: retryPreview }}
      />
    );
  }

  return (
    <Loaded query={sourceQuery}>
      {(source) => (
        <View style={styles.preview}>
          <PdfFrame
            {...source}
            title={attachment.fileName}
            zoom={zoom}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
          {status === 'loaded' ? (
            <ZoomControls onZoom={(zoomFactor) => setZoom(clampZoom(zoom * zoomFactor))} />
          ) : (
            <View style={StyleSheet.absoluteFill}>
              <Spinner />
            </View>
          )}
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
