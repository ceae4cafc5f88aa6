import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themed } from '../../core/theme';
import { Text } from './Text';

export function Card({ padded, style, ...rest }: ViewProps & { padded?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, padded && styles.padded, style]} {...rest} />;
}

interface SectionProps {
  title?: string;
  footnote?: string;
  /** Rows, which get a line between them. */
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text
          role="heading"
          aria-level={2}
          variant="caption"
          tone="inkSecond"
          bold
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as { key: string }).key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="small" tone="inkFaint" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: 16,
      backgroundColor: colors.card,
      boxShadow: colors.cardShadow,
      overflow: 'hidden',
    },
    padded: { padding: 14, gap: 10 },
    section: { gap: 8 },
    title: { paddingHorizontal: 4, textTransform: 'uppercase', letterSpacing: 0.5 },
    footnote: { paddingHorizontal: 4 },
    line: { height: 1, marginLeft: 62, backgroundColor: colors.line },
  }),
);
