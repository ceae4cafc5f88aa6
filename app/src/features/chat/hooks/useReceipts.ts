import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../../core/query/keys';
import { useAccount } from '../../../core/session';
import { fetchReceipts } from '../../../services/receipts';

export function useReceipts(roomId: string, messageId: string) {
  const { http } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.receipts(roomId), messageId],
    queryFn: () => fetchReceipts(http, messageId),
    gcTime: 60_000,
  });
}
