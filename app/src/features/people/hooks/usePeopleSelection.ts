import { useState } from 'react';
import type { Person } from '@kairan/contract';

export type PeopleSelection = ReturnType<typeof usePeopleSelection>;

export function usePeopleSelection() {
  const [people, setPeople] = useState<Person[]>([]);
  const userIds = people.map(({ id }) => id);
  const isSelected = (person: Person) => userIds.includes(person.id);

  function togglePerson(person: Person) {
    setPeople(
      isSelected(person) ? people.filter(({ id }) => id !== person.id) : [...people, person],
    );
  }

  return { people, userIds, isSelected, togglePerson };
}
