import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@kairan/contract';
import { ItemList, Page } from '../../../components';
import { CircleCheckIcon, ClockIcon, EmptyState, Segments, Text } from '../../../components/ui';
import { summaryOf } from '../../../core/naming';
import { useDates } from '../../../i18n/useDates';
import { PersonRow } from '../../people';
import { useRoomMessage } from '../hooks/useRoomMessage';
import { useReceipts } from '../hooks/useReceipts';

interface Props {
  roomId: string;
  messageId: string;
}

const LISTS = ['read', 'unread'] as const;

export function ReceiptsPanel({ roomId, messageId }: Props) {
  const { t } = useTranslation();
  const dates = useDates();
  const message = useRoomMessage(messageId);
  const { data, error, refetch } = useReceipts(roomId, messageId);
  const [shown, setShown] = useState<(typeof LISTS)[number]>('read');

  return (
    <Page
      title={t('chat.receipts.title')}
      subtitle={message && summaryOf(t, message)}
      ground="card"
    >
      {data && (
        <View style={styles.tabs}>
          <Segments
            value={shown}
            onChange={setShown}
            segments={LISTS.map((value) => ({
              value,
              label: t(`chat.receipts.${value}`, { total: data[value].length }),
            }))}
          />
        </View>
      )}
      <ItemList<{ user: Person; readAt?: string }>
        key={shown}
        query={{ data: data?.[shown], error, refetch }}
        keyOf={({ user }) => user.id}
        renderItem={({ user, readAt }) => (
          <PersonRow
            person={user}
            trailing={
              readAt && (
                <Text variant="small" tone="inkSecond">
                  {dates.exact(readAt)}
                </Text>
              )
            }
          />
        )}
        empty={
          shown === 'read' ? (
            <EmptyState icon={ClockIcon} text={t('chat.receipts.nobody')} />
          ) : (
            <EmptyState icon={CircleCheckIcon} text={t('chat.receipts.everybody')} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: 18, paddingTop: 4, paddingBottom: 6 },
});
