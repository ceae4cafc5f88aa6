import type { ComponentProps } from 'react';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { TextLink } from '../../../components';
import { Text } from '../../../components/ui';
import { themed } from '../../../core/theme';
import type { Span } from '../markdown/spans';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

interface Props extends ComponentProps<typeof Text> {
  spans: Span[];
}

export function SpanText({ spans, ...textProps }: Props) {
  const styles = useStyles();

  function renderSpan(span: Span, index: number) {
    const content =
      span.styles.length === 0 ? (
        span.text
      ) : (
        <NativeText key={index} style={span.styles.map((name) => styles[name])}>
          {span.text}
        </NativeText>
      );
    if (!span.url) return content;
    return (
      <TextLink key={index} url={span.url}>
        {content}
      </TextLink>
    );
  }

  return (
    <Text selectable {...textProps}>
      {spans.map(renderSpan)}
    </Text>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    strong: { fontWeight: '700' },
    em: { fontStyle: 'italic' },
    del: { textDecorationLine: 'line-through' },
    codespan: { fontFamily: MONOSPACE_FONT, backgroundColor: colors.field },
  }),
);
