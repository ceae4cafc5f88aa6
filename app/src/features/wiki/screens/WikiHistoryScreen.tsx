import { useTranslation } from 'react-i18next';
import { ItemList, Page } from '../../../components';
import { EmptyState, HistoryIcon } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { useJoinedRoom } from '../../../core/sync/hooks';
import type { ScreenProps } from '../../../shared/routes';
import { HistoryRow } from '../components/HistoryRow';
import { useWikiHistory } from '../hooks/useWikiHistory';

export function WikiHistoryScreen({ route, navigation }: ScreenProps<'WikiHistory'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const roomTitle = useRoomTitle(useJoinedRoom(roomId));
  const history = useWikiHistory(roomId);
  const currentVersion = history.data?.[0]?.version;

  return (
    <Page title={t('wiki.history.title')} subtitle={roomTitle} ground="card">
      <ItemList
        query={history}
        keyOf={({ version }) => String(version)}
        renderItem={(entry) => (
          <HistoryRow
            entry={entry}
            isCurrent={entry.version === currentVersion}
            onPress={() => navigation.navigate('WikiVersion', { roomId, version: entry.version })}
          />
        )}
        empty={<EmptyState icon={HistoryIcon} text={t('wiki.history.empty')} />}
      />
    </Page>
  );
}
