import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../../components';
import { useAccount } from '../../../core/session';
import { fitImageSize } from '../../../shared/images';
import { usePanZoom } from '../hooks/usePanZoom';
import type { ImageAttachment } from '../hooks/useThumbnail';
import { ZoomableImage } from './ZoomableImage';
import { ZoomControls } from './ZoomControls';

export function ImagePreview({ attachment }: { attachment: ImageAttachment }) {
  const query = useQuery(useAccount().downloads.getPreviewQuery(attachment));
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const size = fitImageSize(attachment, viewport);
  const panZoom = usePanZoom(size, viewport);

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.preview}>
      <Loaded query={query}>
        {({ uri }) => (
          <>
            <ZoomableImage uri={uri} label={attachment.fileName} size={size} panZoom={panZoom} />
            <ZoomControls onZoom={panZoom.zoomBy} />
          </>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
