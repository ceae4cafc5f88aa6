import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignedInDevice } from '@kairan/contract';
import {
  IconButton,
  IconTile,
  LogOutIcon,
  MonitorIcon,
  SmartphoneIcon,
  Text,
} from '../../../components/ui';
import { useDates } from '../../../i18n/useDates';

interface Props {
  device: SignedInDevice;
  onSignOut?: (deviceName: string) => void;
}

export function DeviceRow({ device, onSignOut }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const { clientName, osName } = device;
  const name =
    clientName && osName
      ? t('auth.devices.name', { clientName, osName })
      : (clientName ?? osName ?? t('auth.devices.unknown'));

  return (
    <View style={styles.row}>
      <IconTile
        icon={device.isMobile ? SmartphoneIcon : MonitorIcon}
        variant={device.isCurrent ? 'accent' : 'neutral'}
      />
      <View style={styles.description}>
        <Text>{name}</Text>
        {!device.isCurrent && (
          <Text variant="caption" tone="inkSecond">
            {t('auth.devices.lastActive', { time: dates.exact(device.lastActiveAt) })}
          </Text>
        )}
        <Text variant="caption" tone="inkSecond">
          {t('auth.devices.signedIn', { time: dates.exact(device.createdAt) })}
        </Text>
      </View>
      {onSignOut && (
        <IconButton
          icon={LogOutIcon}
          label={t('auth.devices.signOutDevice', { name })}
          onPress={() => onSignOut(name)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 6,
  },
  description: { flex: 1 },
});
