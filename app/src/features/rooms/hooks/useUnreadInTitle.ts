import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFromRooms } from '../../../core/sync/hooks';

/** Shows the unread total in the browser tab, where a clerk sees it from other work. */
export function useUnreadInTitle() {
  const appName = useTranslation().t('common.appName');
  const total = useFromRooms((rooms) => rooms.reduce((sum, room) => sum + room.unreadCount, 0));

  useEffect(() => {
    if (Platform.OS !== 'web' || !total) return;
    document.title = `(${total}) ${appName}`;
    return () => {
      document.title = appName;
    };
  }, [total, appName]);
}
