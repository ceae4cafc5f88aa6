import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '../session';

/** The circulars that await the user's answer, newest first. A queued answer counts as given. */
export function usePendingCirculars() {
  const { sync, answerQueue } = useAccount();
  const { data, error, refetch } = useQuery(sync.circulars.pendingQuery);
  const answers = useStore(answerQueue.store);
  return { data: data?.filter(({ id }) => !answers[id] || answers[id].refusal), error, refetch };
}
