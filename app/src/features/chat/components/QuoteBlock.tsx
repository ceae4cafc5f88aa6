import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Quote } from '@kairan/contract';
import { Text, Touchable } from '../../../components/ui';
import { summaryOf, usePersonName } from '../../../core/naming';
import { themed } from '../../../core/theme';
import { LongPressContext } from '../../../shared/longPress';
import { useRoomView } from '../store/roomView';

interface Props {
  quote: Quote;
  onFill?: boolean;
}

export function QuoteBlock({ quote, onFill }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jumpTo } = useRoomView();
  const onLongPress = use(LongPressContext);
  const name = usePersonName(quote.senderId);
  const summary = summaryOf(t, quote);
  return (
    <Touchable
      role="button"
      aria-label={t('chat.quoteOf', { name, summary })}
      onPress={() => jumpTo({ kind: 'message', seq: quote.seq })}
      onLongPress={onLongPress}
      style={[styles.block, onFill && styles.onFill]}
    >
      <Text variant="small" tone={onFill ? 'onFill' : 'ink'} bold numberOfLines={1}>
        {name}
      </Text>
      <Text variant="small" tone={onFill ? 'onFill' : 'inkSecond'} numberOfLines={2}>
        {summary}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    block: {
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: 6,
      borderLeftWidth: 3,
      borderColor: colors.mark,
      backgroundColor: colors.field,
    },
    onFill: { borderColor: colors.onFill, backgroundColor: colors.insetOnFill },
  }),
);
