import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EllipsisVerticalIcon, IconButton, PinIcon, SearchIcon } from '../../../components/ui';
import { usePaneCount } from '../../../core/theme';
import { useOpenRoomPanel } from '../hooks/useOpenRoomPanel';
import { useRoomView, useShown } from '../store/roomView';

export function RoomHeaderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roomId } = useRoomView();
  const openRoomPanel = useOpenRoomPanel();
  const openPanelKind = useShown('panel')?.kind;
  // A phone's header has space for two buttons, so there the search is reached from Room info.
  const hasSearchButton = usePaneCount() > 1;

  return (
    <>
      {hasSearchButton && (
        <IconButton
          icon={SearchIcon}
          label={t('common.searchRoom')}
          onPress={() => navigation.navigate('Search', { roomId })}
        />
      )}
      <IconButton
        icon={PinIcon}
        label={t('wiki.title')}
        variant={openPanelKind === 'wiki' ? 'selected' : 'plain'}
        onPress={() => openRoomPanel('wiki')}
      />
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t('rooms.info.title')}
        variant={openPanelKind === 'info' ? 'selected' : 'plain'}
        onPress={() => openRoomPanel('info')}
      />
    </>
  );
}
