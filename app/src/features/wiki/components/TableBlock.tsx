import { ScrollView, StyleSheet, View } from 'react-native';
import { themed } from '../../../core/theme';
import type { BlockOfType } from '../markdown/blocks';
import { SpanText } from './SpanText';

const MIN_COLUMN_WIDTH = 100;

export function TableBlock({ block: { rows, alignments } }: { block: BlockOfType<'table'> }) {
  const styles = useStyles();
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View role="table" style={[styles.table, { width: alignments.length * MIN_COLUMN_WIDTH }]}>
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
          >
            {cells.map((spans, columnIndex) => (
              <SpanText
                key={columnIndex}
                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                variant="detail"
                bold={rowIndex === 0}
                spans={spans}
                style={[styles.cell, { textAlign: alignments[columnIndex] ?? 'left' }]}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    content: { flexGrow: 1, paddingVertical: 8 },
    table: {
      flexGrow: 1,
      borderWidth: 1,
      borderColor: colors.line,
      borderRadius: 10,
      overflow: 'hidden',
    },
    row: { flexDirection: 'row' },
    headerRow: { backgroundColor: colors.field },
    bodyRow: { borderTopWidth: 1, borderColor: colors.line },
    cell: { flex: 1, paddingHorizontal: 10, paddingVertical: 8 },
  }),
);
