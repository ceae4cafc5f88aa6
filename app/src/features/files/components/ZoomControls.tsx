import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ZoomInIcon, ZoomOutIcon } from '../../../components/ui';

const ZOOM_STEP = 1.5;

/** Floats in the lower right corner of its parent. */
export function ZoomControls({ onZoom }: { onZoom: (zoomFactor: number) => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        variant="floating"
        icon={ZoomOutIcon}
        label={t('files.viewer.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="floating"
        icon={ZoomInIcon}
        label={t('files.viewer.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: 20, bottom: 12, flexDirection: 'row', gap: 8 },
});
