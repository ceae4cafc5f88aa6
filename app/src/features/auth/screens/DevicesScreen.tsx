import { useTranslation } from 'react-i18next';
import type { SignedInDevice } from '@kairan/contract';
import { Loaded, Page, PageScroll } from '../../../components';
import { LogOutIcon, MenuRow, Section } from '../../../components/ui';
import { DeviceRow } from '../components/DeviceRow';
import { useDeviceSignOut, useSignedInDevices } from '../hooks/useSignedInDevices';

function DeviceList({ devices }: { devices: SignedInDevice[] }) {
  const { t } = useTranslation();
  const { signOutDevice, signOutOtherDevices } = useDeviceSignOut();
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);
  const hasOtherDevices = otherDevices.length > 0;

  return (
    <PageScroll>
      <Section
        title={t('auth.devices.current')}
        footnote={hasOtherDevices ? undefined : t('auth.devices.noOthers')}
      >
        {currentDevice && <DeviceRow device={currentDevice} />}
      </Section>
      {hasOtherDevices && (
        <>
          <Section title={t('auth.devices.others')} footnote={t('auth.devices.advice')}>
            {otherDevices.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onSignOut={(name) => signOutDevice(device.id, name)}
              />
            ))}
          </Section>
          <Section>
            <MenuRow
              variant="danger"
              icon={LogOutIcon}
              label={t('auth.devices.signOutOthers')}
              onPress={signOutOtherDevices}
            />
          </Section>
        </>
      )}
    </PageScroll>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useSignedInDevices();
  return (
    <Page title={t('auth.devices.title')}>
      <Loaded query={query}>{(devices) => <DeviceList devices={devices} />}</Loaded>
    </Page>
  );
}
