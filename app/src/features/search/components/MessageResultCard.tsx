import { StyleSheet, View } from 'react-native';
import type { Excerpt, MessageSearchResult } from '@kairan/contract';
import { PaperclipIcon, Text } from '../../../components/ui';
import { themed, useColors } from '../../../core/theme';
import { ExcerptCard } from '../../excerpts';

function HighlightedText({ excerpt }: { excerpt: Excerpt }) {
  const styles = useStyles();
  return (
    <Text style={styles.text}>
      {excerpt.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} bold style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function MessageResultCard({ result }: { result: MessageSearchResult }) {
  const styles = useStyles();
  const { inkSecond } = useColors();
  return (
    <ExcerptCard message={result}>
      {result.excerpt.length > 0 && <HighlightedText excerpt={result.excerpt} />}
      {result.fileNameExcerpts.map((excerpt, index) => (
        <View key={index} style={styles.file}>
          <View>
            <PaperclipIcon size={16} color={inkSecond} />
          </View>
          <HighlightedText excerpt={excerpt} />
        </View>
      ))}
    </ExcerptCard>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    text: { flexShrink: 1 },
    match: { borderRadius: 3, backgroundColor: colors.accentLine },
    file: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  }),
);
