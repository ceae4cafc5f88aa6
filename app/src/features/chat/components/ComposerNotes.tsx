/** The lines above the composer: the external-room warning, and the quote or edit in progress. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isExternal, type Quote, type Room } from '@kairan/contract';
import { IconButton, Notice, PencilIcon, Tag, Text, XIcon } from '../../../components/ui';
import { QuoteBlock } from './QuoteBlock';

interface Props {
  room: Room;
  quote: Quote | null;
  isEditing: boolean;
  onCancel: () => void;
}

export function ComposerNotes({ room, quote, isEditing, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {isExternal(room) && (
        <View style={styles.note}>
          <Tag label={t('common.external')} />
          <Text variant="caption" tone="inkSecond" style={styles.fill}>
            {t('chat.externalNote')}
          </Text>
        </View>
      )}
      {(quote || isEditing) && (
        <View style={styles.note}>
          <View style={styles.fill}>
            {quote ? (
              <QuoteBlock quote={quote} />
            ) : (
              <Notice variant="accent" icon={PencilIcon} text={t('chat.editing')} />
            )}
          </View>
          <IconButton
            icon={XIcon}
            label={t(quote ? 'chat.removeQuote' : 'chat.cancelEdit')}
            onPress={onCancel}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
