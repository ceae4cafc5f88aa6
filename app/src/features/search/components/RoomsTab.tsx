import { useTranslation } from 'react-i18next';
import { ItemList } from '../../../components';
import { EmptyState, SearchXIcon, UsersIcon } from '../../../components/ui';
import { useRoomSearch } from '../hooks/useRoomSearch';
import { JoinableRoomCard } from './JoinableRoomCard';

export function RoomsTab({ query }: { query: string }) {
  const { t } = useTranslation();
  const rooms = useRoomSearch(query);
  return (
    <ItemList
      // A new search resets the scroll position.
      key={query}
      query={rooms}
      keyOf={({ id }) => id}
      renderItem={(room) => <JoinableRoomCard room={room} />}
      empty={
        query ? (
          <EmptyState icon={SearchXIcon} text={t('common.noMatches')} />
        ) : (
          <EmptyState icon={UsersIcon} text={t('search.noOpenRooms')} />
        )
      }
    />
  );
}
