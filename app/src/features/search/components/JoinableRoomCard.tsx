import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RoomSearchResult } from '@kairan/contract';
import { Button, Card, Tag, Text } from '../../../components/ui';
import { useMe } from '../../../core/session';
import { joinDetails } from '../../../shared/joinDetails';
import { RoomEmblem } from '../../rooms';
import { useJoinMutation } from '../hooks/useRoomSearch';

export function JoinableRoomCard({ room }: { room: RoomSearchResult }) {
  const { t } = useTranslation();
  const { municipalityId } = useMe();
  const joinMutation = useJoinMutation(room.id);
  const hasOtherMunicipality = room.municipalityIds.some((id) => id !== municipalityId);
  const details = joinDetails(
    t('common.members', { count: room.memberCount }),
    room.hostMunicipalityId !== municipalityId && room.hostMunicipalityName,
  );

  return (
    <Card padded role="group" aria-label={room.name ?? undefined} style={styles.card}>
      <View style={styles.header}>
        <RoomEmblem room={room} size={48} />
        <View style={styles.labels}>
          <Text bold>{room.name}</Text>
          <View style={styles.details}>
            <Text variant="small" tone="inkSecond">
              {details}
            </Text>
            {hasOtherMunicipality && <Tag label={t('common.external')} />}
          </View>
        </View>
        <Button
          size="compact"
          variant="tinted"
          label={t('search.join')}
          busy={joinMutation.isPending}
          onPress={() => joinMutation.mutate()}
          style={styles.joinButton}
        />
      </View>
      {room.description !== '' && (
        <Text variant="detail" tone="inkSecond">
          {room.description}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  joinButton: { paddingHorizontal: 18 },
});
