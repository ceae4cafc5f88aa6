import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CircularMessage } from '@kairan/contract';
import { ItemList, Page } from '../../../components';
import { CircleCheckIcon, EmptyState } from '../../../components/ui';
import { usePendingCirculars } from '../../../core/circulars/usePendingCirculars';
import { PendingCircularCard } from '../components/PendingCircularCard';

export function PendingCircularsScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = usePendingCirculars();
  // Append-only: no card moves under the user's finger, and an answer can still be changed.
  const [messages, setMessages] = useState<CircularMessage[]>([]);
  const newMessages = data?.filter(({ id }) => !messages.some((message) => message.id === id));
  if (newMessages?.length) setMessages([...messages, ...newMessages]);

  return (
    <Page title={t('circulars.pending.title')}>
      <ItemList
        query={{ data: data && messages, error, refetch }}
        keyOf={({ id }) => id}
        renderItem={(message) => <PendingCircularCard message={message} />}
        empty={<EmptyState icon={CircleCheckIcon} text={t('circulars.pending.empty')} />}
      />
    </Page>
  );
}
