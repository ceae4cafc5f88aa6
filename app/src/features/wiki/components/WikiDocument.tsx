import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { COLUMN_WIDTH } from '../../../core/theme';
import { parseBlocks } from '../markdown/blocks';
import { groupListBlocks } from '../markdown/listGroups';
import { BlockGroup } from './BlockGroup';
import type { CheckboxChangeHandler } from './CheckboxBlock';

interface Props {
  body: string;
  header?: ReactElement;
  empty: ReactElement;
  onCheckboxChange?: CheckboxChangeHandler;
}

/** FlatList never unmounts its initial rows, so a typical wiki can be searched and selected whole. */
const INITIAL_BLOCK_COUNT = 120;

export function WikiDocument({ body, header, empty, onCheckboxChange }: Props) {
  const blocks = parseBlocks(body);
  return (
    <FlatList
      data={groupListBlocks(blocks)}
      renderItem={({ item }) => <BlockGroup blocks={item} onCheckboxChange={onCheckboxChange} />}
      initialNumToRender={groupListBlocks(blocks.slice(0, INITIAL_BLOCK_COUNT)).length}
      // Android's default of true disables text selection in rows.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: 20,
    paddingBottom: 24,
  },
});
