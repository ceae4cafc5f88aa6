import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { COLUMN_WIDTH } from '../../../core/theme';
import { parseBlocks } from '../markdown/blocks';
import { BlockRow } from './BlockRow';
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
  return (
    <FlatList
      data={parseBlocks(body)}
      renderItem={({ item }) => <BlockRow block={item} onCheckboxChange={onCheckboxChange} />}
      initialNumToRender={INITIAL_BLOCK_COUNT}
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
