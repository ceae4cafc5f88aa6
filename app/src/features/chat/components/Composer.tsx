import { lazy, Suspense, useEffect, useRef, useState, type ComponentRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { isExternal, lengthOf, MESSAGE_LIMITS, type Room } from '@kairan/contract';
import { FailureNotice } from '../../../components';
import {
  CheckIcon,
  CloudOffIcon,
  EmptyState,
  IconButton,
  Notice,
  PencilIcon,
  SendIcon,
  Sheet,
  SmileIcon,
  Spinner,
  Tag,
  Text,
  XIcon,
  type Anchor,
} from '../../../components/ui';
import { themed, TOUCH_TARGET, useColors, usePaneCount } from '../../../core/theme';
import { useComposer } from '../hooks/useComposer';
import { useComposerKeys } from '../hooks/useComposerKeys';
import { QuoteBlock } from './QuoteBlock';

const EmojiPicker = lazy(() => import('./EmojiPicker'));

const COUNTER_FROM = MESSAGE_LIMITS.textLength - 500;

export function Composer({ room }: { room: Room }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { text, setText, quote, editedId, cancel, error, canSend, send } = useComposer();
  const onKeyPress = useComposerKeys({ send, cancel });
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const selection = useRef({ start: text.length, end: text.length });
  const [picker, setPicker] = useState<{ anchor?: Anchor }>();
  const [isFocused, setIsFocused] = useState(false);
  const isAtDesk = usePaneCount() > 1 && Platform.OS === 'web';
  const length = lengthOf(text);

  // A closing sheet gives the focus back to what opened it, so take it only after that.
  const focusSoon = () => void setTimeout(() => input.current?.focus());
  const quotedSeq = quote?.seq;
  useEffect(() => {
    if (quotedSeq || editedId) focusSoon();
  }, [quotedSeq, editedId]);

  function insert(emoji: string) {
    const { start, end } = selection.current;
    setText(text.slice(0, start) + emoji + text.slice(end));
    selection.current = { start: start + emoji.length, end: start + emoji.length };
    setPicker(undefined);
    focusSoon();
  }

  return (
    <View style={styles.composer}>
      {isExternal(room) && (
        <View style={styles.note}>
          <Tag label={t('common.external')} />
          <Text variant="caption" tone="inkSecond" style={styles.fill}>
            {t('chat.externalNote')}
          </Text>
        </View>
      )}
      {(quote || editedId) && (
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
            onPress={cancel}
          />
        </View>
      )}
      <FailureNotice error={error} />
      <View style={styles.bar}>
        <View style={[styles.pill, isFocused && styles.focused]}>
          <TextInput
            ref={input}
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.inkSecond}
            multiline
            autoFocus={isAtDesk}
            value={text}
            onChangeText={setText}
            onKeyPress={onKeyPress}
            onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <IconButton
            icon={SmileIcon}
            label={t('chat.emoji.title')}
            onPress={(anchor) => setPicker({ anchor })}
          />
        </View>
        <IconButton
          variant="filled"
          icon={editedId ? CheckIcon : SendIcon}
          label={t(editedId ? 'common.save' : 'chat.send')}
          disabled={!canSend}
          onPress={() => {
            send();
            input.current?.focus();
          }}
        />
      </View>
      {length >= COUNTER_FROM && (
        <Text
          variant="caption"
          tone={length > MESSAGE_LIMITS.textLength ? 'danger' : 'inkFaint'}
          style={styles.counter}
        >
          {t('common.counter', { length, limit: MESSAGE_LIMITS.textLength })}
        </Text>
      )}
      {picker && (
        <Sheet
          label={t('chat.emoji.title')}
          size="panel"
          anchor={picker.anchor}
          onClose={() => setPicker(undefined)}
        >
          <ErrorBoundary
            fallback={<EmptyState icon={CloudOffIcon} text={t('refusals.unreachable')} />}
          >
            <Suspense fallback={<Spinner />}>
              <EmojiPicker onPick={insert} />
            </Suspense>
          </ErrorBoundary>
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    composer: { gap: 8 },
    fill: { flex: 1 },
    note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    bar: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    pill: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'flex-end',
      borderRadius: 22,
      backgroundColor: colors.field,
    },
    focused: { outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.mark },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      maxHeight: 120,
      paddingLeft: 16,
      paddingVertical: 11,
      fontSize: 16,
      lineHeight: 22,
      color: colors.ink,
      outlineWidth: 0,
      outlineStyle: 'solid',
      ...Platform.select({ web: { fieldSizing: 'content' } }),
    },
    counter: { textAlign: 'right' },
  }),
);
