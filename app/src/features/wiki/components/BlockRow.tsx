import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { themed } from '../../../core/theme';
import type { Block } from '../markdown/blocks';
import { CheckboxBlock, type CheckboxChangeHandler } from './CheckboxBlock';
import { MONOSPACE_FONT, SpanText } from './SpanText';
import { TableBlock } from './TableBlock';

interface Props {
  block: Block;
  onCheckboxChange?: CheckboxChangeHandler;
}

const INDENT_WIDTH = 33;

function getListMarker(ordinal: number | undefined, listDepth: number): string {
  if (ordinal !== undefined) return `${ordinal}.`;
  return listDepth === 0 ? '•' : '◦';
}

function BlockContent({ block, onCheckboxChange }: Props) {
  const styles = useStyles();
  switch (block.type) {
    case 'heading':
      return (
        <SpanText
          role="heading"
          // The page title is level 1.
          aria-level={Math.min(block.level + 1, 6)}
          variant={block.level <= 2 ? 'title' : 'body'}
          bold
          spans={block.spans}
          style={[styles.heading, block.level === 1 && styles.topHeading]}
        />
      );
    case 'paragraph':
      return (
        <SpanText
          spans={block.spans}
          tone={block.isQuoted ? 'inkSecond' : 'ink'}
          style={styles.paragraph}
        />
      );
    case 'listItem':
      return (
        <View style={styles.listItem}>
          <Text tone="inkSecond" centered style={styles.listMarker}>
            {getListMarker(block.ordinal, block.listDepth)}
          </Text>
          <SpanText spans={block.spans} style={styles.listText} />
        </View>
      );
    case 'checkbox':
      return <CheckboxBlock block={block} onChange={onCheckboxChange} />;
    case 'table':
      return <TableBlock block={block} />;
    case 'code':
      return (
        <View style={styles.codeBlock}>
          <Text selectable variant="detail" style={styles.code}>
            {block.text}
          </Text>
        </View>
      );
    case 'rule':
      return <View role="separator" style={styles.rule} />;
  }
}

export function BlockRow({ block, onCheckboxChange }: Props) {
  const styles = useStyles();
  return (
    <View style={block.isQuoted && styles.quote}>
      <View style={{ paddingLeft: block.listDepth * INDENT_WIDTH }}>
        <BlockContent block={block} onCheckboxChange={onCheckboxChange} />
      </View>
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    heading: { paddingTop: 14, paddingBottom: 4 },
    topHeading: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
    paragraph: { paddingVertical: 6 },
    listItem: { flexDirection: 'row', paddingVertical: 4 },
    listMarker: { minWidth: INDENT_WIDTH, paddingRight: 11 },
    listText: { flex: 1 },
    quote: { paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.accentLine },
    codeBlock: { marginVertical: 6, padding: 12, borderRadius: 10, backgroundColor: colors.field },
    code: { fontFamily: MONOSPACE_FONT },
    rule: { height: 1, marginVertical: 12, backgroundColor: colors.line },
  }),
);
