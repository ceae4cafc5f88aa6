/** People by id. Messages carry only ids, so one entry here renames a person everywhere. */

import { queryOptions, type QueryClient } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { PEOPLE_LIMITS, type Person } from '@kairan/contract';
import type { Http } from '../../services/http';
import { fetchPeople } from '../../services/people';
import { queryKeys } from './keys';

export type People = ReturnType<typeof createPeople>;

export function createPeople(http: Http, queryClient: QueryClient) {
  const loader = new DataLoader<string, Person | null>(
    async (ids) => {
      const { items } = await fetchPeople(http, [...ids]);
      return ids.map((id) => items.find((person) => person.id === id) ?? null);
    },
    { cache: false, maxBatchSize: PEOPLE_LIMITS.lookUp },
  );

  return {
    query: (userId: string) =>
      queryOptions({
        queryKey: queryKeys.person(userId),
        queryFn: () => loader.load(userId),
        staleTime: Infinity,
      }),

    remember(people: Person[]) {
      for (const person of people) queryClient.setQueryData(queryKeys.person(person.id), person);
    },
  };
}
