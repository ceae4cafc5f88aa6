/** What accompanies the room: in a third pane where one fits, and otherwise in a sheet. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelContext } from '../../../components';
import { Sheet } from '../../../components/ui';
import { themed, usePaneCount } from '../../../core/theme';
import { useRoomView, useShown } from '../store/roomView';
import { ReceiptsPanel } from './ReceiptsPanel';

export function RoomPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { roomId, showPanel } = useRoomView();
  const panel = useShown('panel');
  const hasOwnPane = usePaneCount() === 3;
  if (!panel) return null;

  const close = () => showPanel(undefined);
  const label = t(`chat.${panel.kind}.title`);
  const content = (
    <PanelContext value={close}>
      {panel.kind === 'receipts' && <ReceiptsPanel roomId={roomId} messageId={panel.messageId} />}
    </PanelContext>
  );
  if (!hasOwnPane)
    return (
      <Sheet label={label} size="panel" onClose={close}>
        {content}
      </Sheet>
    );
  return (
    <View
      role="complementary"
      aria-label={label}
      style={[styles.pane, { paddingTop: top, paddingBottom: bottom }]}
    >
      {content}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    pane: {
      width: '34%',
      minWidth: 340,
      maxWidth: 480,
      borderLeftWidth: 1,
      borderColor: colors.line,
      backgroundColor: colors.card,
    },
  }),
);
