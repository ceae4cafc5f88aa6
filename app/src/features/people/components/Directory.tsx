import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Person } from '@kairan/contract';
import { ItemList } from '../../../components';
import { EmptyState, Text, UsersIcon } from '../../../components/ui';
import { useDirectory } from '../hooks/useDirectory';

interface Props {
  /** Scrolls above the search field. */
  header?: ReactNode;
  searchTitle?: string;
  renderPerson: (person: Person) => ReactElement;
}

/** The staff whom the user may contact, searchable by name or department. */
export function Directory({ header, searchTitle, renderPerson }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const people = useDirectory(search);
  return (
    <ItemList
      query={people}
      keyOf={({ id }) => id}
      renderItem={renderPerson}
      empty={
        <EmptyState icon={UsersIcon} text={t(search ? 'common.noMatches' : 'people.nobodyYet')} />
      }
      header={
        <View style={styles.header}>
          {header}

          {searchTitle && (
            <Text variant="detail" tone="inkSecond" bold>
              {searchTitle}
            </Text>
          )}
        </View>
      }
      search={{ label: t('people.search'), onSearch: setSearch }}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 0, gap: 16 },
});
