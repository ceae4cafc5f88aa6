import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded, LoadedModule } from '../../../components';
import { gestureModule, type ZoomableImageHandle } from '../../../components/ui';
import { useAccount } from '../../../core/session';
import { fitImageSize } from '../../../shared/images';
import type { ImageAttachment } from '../hooks/useThumbnail';
import { ZoomControls } from './ZoomControls';

export function ImagePreview({ attachment }: { attachment: ImageAttachment }) {
  const query = useQuery(useAccount().downloads.getPreviewQuery(attachment));
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const size = fitImageSize(attachment, viewport);
  const imageRef = useRef<ZoomableImageHandle>(null);
  const [hasPanButtons, setHasPanButtons] = useState(false);

  function zoomImage(zoomFactor: number) {
    imageRef.current?.zoomBy(zoomFactor);
    setHasPanButtons(true);
  }

  return (
    <View onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.preview}>
      <Loaded query={query}>
        {({ uri }) => (
          <LoadedModule lazyModule={gestureModule}>
            {({ ZoomableImage }) => (
              <>
                <ZoomableImage
                  ref={imageRef}
                  uri={uri}
                  label={attachment.fileName}
                  size={size}
                  viewport={viewport}
                />
                <ZoomControls
                  onZoom={zoomImage}
                  onPan={hasPanButtons ? (x, y) => imageRef.current?.panBy(x, y) : undefined}
                />
              </>
            )}
          </LoadedModule>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
