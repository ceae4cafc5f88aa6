import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
  IconButton,
  ZoomInIcon,
  ZoomOutIcon,
} from '../../../components/ui';

const ZOOM_STEP = 1.5;

const PAN_DIRECTIONS = [
  { name: 'left', icon: ChevronLeftIcon, x: -1, y: 0 },
  { name: 'up', icon: ChevronUpIcon, x: 0, y: -1 },
  { name: 'down', icon: ChevronDownIcon, x: 0, y: 1 },
  { name: 'right', icon: ChevronRightIcon, x: 1, y: 0 },
] as const;

interface Props {
  onZoom: (zoomFactor: number) => void;
  /** Adds four buttons that move the view by one step, for users who cannot drag. */
  onPan?: (stepsX: number, stepsY: number) => void;
}

/** Floats in the lower right corner of its parent. */
export function ZoomControls({ onZoom, onPan }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      {onPan &&
        PAN_DIRECTIONS.map(({ name, icon, x, y }) => (
          <IconButton
            key={name}
            variant="floating"
            icon={icon}
            label={t(`files.viewer.pan.${name}`)}
            onPress={() => onPan(x, y)}
          />
        ))}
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
  controls: { position: 'absolute', right: 16, bottom: 12, flexDirection: 'row', gap: 6 },
});
