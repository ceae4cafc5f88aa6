import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  const side = Math.min(MAX_VIEWPORT_SIDE, Math.round(useWindowDimensions().height / 3));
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
          <View style={styles.cropArea}>
            <View style={[styles.viewport, viewport]}>
              <ZoomableImage
                ref={imageRef}
                uri={image.uri}
                label={t('files.icon.preview')}
                size={size}
                viewport={viewport}
              />
            </View>
            <ZoomControls onZoom={(zoomFactor) => imageRef.current?.zoomBy(zoomFactor)} />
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
    cropArea: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
    viewport: {
      borderRadius: MAX_VIEWPORT_SIDE / 2,
      overflow: 'hidden',
      backgroundColor: colors.field,
    },
    buttons: { flexDirection: 'row', gap: 10, paddingHorizontal: 16, paddingBottom: 8 },
    button: { flex: 1 },
  }),
);
