import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useToast } from '../../../components/ui';
import { useDevice } from '../../../core/session';
import type { PushEvent } from '../../../services/push';
import { useOpenFromHome, type Routes } from '../../../shared/routes';
import { usePushStatus } from './usePushStatus';

/** Connects the device's `PushService` to the signed-in app. Call it once. */
export function usePushNotifications(): void {
  const { push, presence } = useDevice();
  const { data: status, refetch } = usePushStatus();
  const navigationContainer = use(NavigationContainerRefContext);
  const openFromHome = useOpenFromHome();
  const showToast = useToast();

  function isRoomVisible(roomId: string): boolean {
    const route = navigationContainer?.getCurrentRoute();
    if (!presence.isInFront() || route?.name !== 'Room') return false;
    return (route.params as Routes['Room']).roomId === roomId;
  }

  const handleEvent = useEffectEvent(({ type, notification }: PushEvent) => {
    const { roomId, title, body } = notification;
    const openRoom = () => openFromHome('Room', { roomId });
    if (type === 'opened') openRoom();
    else if (!isRoomVisible(roomId))
      showToast({ variant: 'accent', text: body, link: { title, onPress: openRoom } });
  });
  useEffect(() => push?.onNotification((event) => handleEvent(event)), [push]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (status !== 'denied') return;
    return presence.onFrontChange(() => {
      if (presence.isInFront()) void refetch();
    });
  }, [status, presence, refetch]);
}
