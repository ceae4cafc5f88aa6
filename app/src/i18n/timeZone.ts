import { getCalendars } from 'expo-localization';

/** The device's IANA time zone. If it is undefined, an export uses the contract's default. */
export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0]?.timeZone ?? undefined;
}
