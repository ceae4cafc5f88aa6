/** A list of any length, with its loading, empty and failed states. */

import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH } from '../core/theme';
import { NAVIGABLE_LIST_PROPS, NAVIGABLE_ROW_PROPS } from '../shared/rowNavigation';
import { ListSearchField, type ListSearch } from './ListSearchField';
import { Loaded, type Loadable } from './Loaded';
import { Spinner } from './ui';

interface Props<Item> {
  query: Loadable<Item[]> & { loadMore?: () => void; isLoadingMore?: boolean };
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  /** Adds a search field between `header` and the items. */
  search?: ListSearch;
}

const NO_ITEMS: never[] = [];

export function ItemList<Item>({ query, keyOf, renderItem, empty, header, search }: Props<Item>) {
  const listRef = useRef<LegendListRef>(null);
  const scrollToOffset = (offset: number) => void listRef.current?.scrollToOffset({ offset });
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems() {
    setIsRefreshing(true);
    await Promise.allSettled([query.refetch()]);
    setIsRefreshing(false);
  }

  const phoneProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    refreshing: isRefreshing,
    onRefresh: refreshItems,
  } as const;
  return (
    <View style={styles.list} {...NAVIGABLE_LIST_PROPS}>
      <LegendList
        ref={listRef}
        data={query.data ?? NO_ITEMS}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <View style={styles.column} {...NAVIGABLE_ROW_PROPS}>
            {renderItem(item)}
          </View>
        )}
        extraData={renderItem}
        estimatedItemSize={64}
        recycleItems={false}
        maintainVisibleContentPosition={false}
        ListHeaderComponent={
          <View style={styles.column}>
            {header}
            {search && <ListSearchField {...search} scrollToOffset={scrollToOffset} />}
          </View>
        }
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListFooterComponent={
          <View style={styles.end}>{query.isLoadingMore && <Spinner size="inline" />}</View>
        }
        onEndReached={query.loadMore}
        contentContainerStyle={query.data?.length ? undefined : styles.emptyContent}
        {...Platform.select({ native: phoneProps })}
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  emptyContent: { display: 'flex', flexDirection: 'column', flexGrow: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, marginHorizontal: 'auto' },
  end: { minHeight: 12 },
});
