import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components';
import { themed, usePaneCount } from '../core/theme';
import { RoomListPane } from '../features/rooms';
import { usePushNotifications } from '../features/settings';

interface Props {
  openRoomId: string | undefined;
  children: ReactNode;
}

/** Around every signed-in screen. On a wide display, the room list stays in view beside it. */
export function Panes({ openRoomId, children }: Props) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const paneCount = usePaneCount();
  usePushNotifications();

  return (
    <View style={[styles.panes, { paddingLeft: left, paddingRight: right }]}>
      {paneCount > 1 && (
        <View role="navigation" style={[styles.list, paneCount > 2 && styles.wideList]}>
          <CrashGuard>
            <RoomListPane openRoomId={openRoomId} />
          </CrashGuard>
        </View>
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
    list: { width: 340, borderRightWidth: 1, borderColor: colors.line },
    wideList: { width: 380 },
    main: { flex: 1 },
  }),
);
