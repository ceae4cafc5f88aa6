import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FailureNotice, LoadedModule } from '../../../components';
import {
  Button,
  gestureModule,
  Sheet,
  Text,
  type ZoomableImageHandle,
} from '../../../components/ui';
import { themed } from '../../../core/theme';
import type { CropRectangle, LocalImage } from '../../../services/deviceFiles';
import { getCoverSize, getCropRectangle } from '../imageGeometry';
import { ZoomControls } from './ZoomControls';

const MAX_VIEWPORT_SIDE = 240;
const CONTROLS_SIZE = { width: 326, height: 64 };

interface Props {
  image: LocalImage;
  isSaving: boolean;
  error: unknown;
  onSave: (crop: CropRectangle) => void;
  onClose: () => void;
}

export function IconCropper({ image, isSaving, error, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [areaHeight, setAreaHeight] = useState(Infinity);
  const side = Math.min(MAX_VIEWPORT_SIDE, areaHeight - CONTROLS_SIZE.height);
  const viewport = { width: side, height: side };
  const size = getCoverSize(image, side);
  const imageRef = useRef<ZoomableImageHandle>(null);

  function saveCrop() {
    if (imageRef.current) onSave(getCropRectangle(image, side, imageRef.current.getTransform()));
  }

  return (
    <Sheet label={t('files.icon.cropTitle')} size="panel" onClose={onClose}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t('files.icon.cropTitle')}
        </Text>
        {error ? (
          <FailureNotice error={error} />
        ) : (
          <Text variant="small" tone="inkSecond">
            {t('files.icon.cropHint')}
          </Text>
        )}
      </View>
      <LoadedModule lazyModule={gestureModule}>
        {({ ZoomableImage }) => (
          <View
            onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
            style={styles.cropArea}
          >
            <View style={[styles.viewport, viewport]}>
              <ZoomableImage
                ref={imageRef}
                uri={image.uri}
                label={t('files.icon.preview')}
                size={size}
                viewport={viewport}
              />
            </View>
            <ZoomControls
              onZoom={(zoomFactor) => imageRef.current?.zoomBy(zoomFactor)}
              onPan={(x, y) => imageRef.current?.panBy(x, y)}
            />
          </View>
        )}
      </LoadedModule>
      <View style={styles.buttons}>
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={t('files.icon.save')}
          busy={isSaving}
          onPress={saveCrop}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    heading: { gap: 2, paddingHorizontal: 16 },
    cropArea: {
      flex: 1,
      width: CONTROLS_SIZE.width,
      minHeight: 2 * CONTROLS_SIZE.height,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      paddingBottom: CONTROLS_SIZE.height,
    },
    viewport: {
      borderRadius: MAX_VIEWPORT_SIDE / 2,
      overflow: 'hidden',
      backgroundColor: colors.field,
    },
    buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: 16, paddingBottom: 8 },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
  }),
);
