import { createContext, useEffect, useState, type ReactNode } from 'react';
import { currentLanguage, followLanguage } from '../../i18n';
import type { Device } from '../../services/device';
import { openPreferences, type PreferenceMap } from '../storage/preferences';
import { createSession, type Session } from './session';

interface Props {
  device: Device;
  children: ReactNode;
}

interface Provided {
  device: Device;
  session: Session;
  preferences: PreferenceMap;
}

export const SessionContext = createContext<Provided | null>(null);

export function SessionProvider({ device, children }: Props) {
  const [provided, setProvided] = useState<Provided>();

  useEffect(() => {
    const session = createSession(device, currentLanguage);
    const stop = session.start();
    const opening = openPreferences(device.storage, followLanguage);
    void opening.then((preferences) => setProvided({ device, session, preferences }));
    return () => {
      void stop();
      void opening.then((preferences) => preferences.close({ erase: false }));
    };
  }, [device]);

  return provided ? <SessionContext value={provided}>{children}</SessionContext> : null;
}
