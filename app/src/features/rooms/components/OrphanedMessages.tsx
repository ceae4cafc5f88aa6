/** Unsent messages of rooms that the user is no longer a member of, which no timeline shows. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Room } from '@kairan/contract';
import { useCopy } from '../../../components';
import { Button, Card, Text } from '../../../components/ui';
import { inSendingOrder, type OutboxEntry } from '../../../core/outbox/outbox';
import { useAccount } from '../../../core/session';
import { FileSummary } from '../../files';

export function OrphanedMessages({ rooms }: { rooms: Room[] }) {
  const { outbox } = useAccount();
  return inSendingOrder(useStore(outbox.store))
    .filter(
      ({ state, outgoing }) =>
        state === 'refused' && !rooms.some(({ id }) => id === outgoing.roomId),
    )
    .map((entry) => <EntryCard key={entry.outgoing.clientId} entry={entry} />);
}

function EntryCard({ entry: { outgoing, uploadIds } }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const copyText = useCopy();
  const hasText = outgoing.text !== '';
  return (
    <Card padded style={styles.card}>
      <Text variant="small" tone="danger">
        {t('rooms.stranded')}
      </Text>
      {hasText && <Text numberOfLines={4}>{outgoing.text}</Text>}
      {uploadIds?.map((uploadId) => (
        <UploadSummary key={uploadId} uploadId={uploadId} />
      ))}
      <View style={styles.buttons}>
        {hasText && (
          <Button
            variant="tinted"
            size="compact"
            label={t('common.copy')}
            onPress={() => copyText(outgoing.text)}
          />
        )}
        <Button
          variant="plain"
          size="compact"
          label={t('common.discard')}
          onPress={() => outbox.remove(outgoing.clientId)}
        />
      </View>
    </Card>
  );
}

function UploadSummary({ uploadId }: { uploadId: string }) {
  const fileName = useStore(useAccount().uploads.store, (records) => records[uploadId]?.fileName);
  return fileName ? <FileSummary fileName={fileName} background="card" /> : null;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginVertical: 5 },
  buttons: { flexDirection: 'row', gap: 8 },
});
