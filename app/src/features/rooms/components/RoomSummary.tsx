import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExternal, type Room } from '@kairan/contract';
import { LinkedText } from '../../../components';
import { Card, Tag, Text } from '../../../components/ui';
import { useRoomTitle } from '../../../core/naming';
import { RoomEmblem } from './RoomEmblem';

export function RoomSummary({ room }: { room: Room }) {
  const { t } = useTranslation();
  const title = useRoomTitle(room);
  return (
    <Card padded>
      <View style={styles.heading}>
        <RoomEmblem room={room} size={56} />
        <View style={styles.labels}>
          <Text variant="title" selectable>
            {title}
          </Text>
          <View style={styles.subtitle}>
            <Text variant="small" tone="inkSecond">
              {t(`rooms.info.kind.${room.kind === 'direct' ? 'direct' : room.visibility}`)}
            </Text>
            {isExternal(room) && <Tag label={t('common.external')} />}
          </View>
        </View>
      </View>
      {room.description !== '' && (
        <Text variant="detail" selectable>
          <LinkedText text={room.description} />
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1, gap: 2 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
