import type { ReactNode } from 'react';
import type { Person } from '@kairan/contract';
import { Text } from '../../../components/ui';
import type { PeopleSelection } from '../hooks/usePeopleSelection';
import { Directory } from './Directory';
import { PersonRow } from './PersonRow';

interface Props {
  /** Scrolls above the search field. */
  header?: ReactNode;
  title: string;
  selection: PeopleSelection;
  /** A person for whom this returns a text cannot be selected, and the row shows that text. */
  getDisabledReason?: (person: Person) => string | undefined;
}

export function PeoplePicker({ header, title, selection, getDisabledReason }: Props) {
  function renderPerson(person: Person) {
    const disabledReason = getDisabledReason?.(person);
    if (disabledReason) {
      return (
        <PersonRow
          person={person}
          trailing={
            <Text variant="small" tone="inkFaint">
              {disabledReason}
            </Text>
          }
        />
      );
    }
    return (
      <PersonRow
        person={person}
        checked={selection.isSelected(person)}
        onPress={() => selection.togglePerson(person)}
      />
    );
  }

  return <Directory header={header} searchTitle={title} renderPerson={renderPerson} />;
}
