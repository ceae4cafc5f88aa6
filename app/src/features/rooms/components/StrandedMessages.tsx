/** Text that was written for a room the user has since lost. It would otherwise vanish unseen. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Room } from '@kairan/contract';
import { useCopy } from '../../../components';
import { Button, Card, Text } from '../../../components/ui';
import { inSendingOrder } from '../../../core/outbox/outbox';
import { useAccount } from '../../../core/session';

export function StrandedMessages({ rooms }: { rooms: Room[] }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const copy = useCopy();
  const stranded = inSendingOrder(useStore(outbox.store)).filter(
    ({ state, outgoing }) => state === 'refused' && !rooms.some(({ id }) => id === outgoing.roomId),
  );

  return stranded.map(({ outgoing: { clientId, text } }) => (
    <Card key={clientId} padded style={styles.card}>
      <Text variant="small" tone="danger">
        {t('rooms.stranded')}
      </Text>
      <Text numberOfLines={4}>{text}</Text>
      <View style={styles.buttons}>
        <Button
          variant="tinted"
          size="compact"
          label={t('common.copy')}
          onPress={() => copy(text)}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('common.discard')}
          onPress={() => outbox.remove(clientId)}
        />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 5 },
  buttons: { flexDirection: 'row', gap: 8 },
});
