import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { lengthOf, MESSAGE_LIMITS, type Room } from '@kairan/contract';
import { FailureNotice } from '../../../components';
import { CheckIcon, IconButton, SendIcon, Text } from '../../../components/ui';
import { themed, TOUCH_TARGET, useColors, usePaneCount } from '../../../core/theme';
import { CircularButton, DraftCircularNote } from '../../circulars';
import { DraftUploads } from '../../files';
import { MentionSuggestions, useMentionSuggestions } from '../../mentions';
import { useComposer } from '../hooks/useComposer';
import { useComposerInput } from '../hooks/useComposerInput';
import { useComposerKeys } from '../hooks/useComposerKeys';
import { AttachMenu } from './AttachMenu';
import { ComposerNotes } from './ComposerNotes';
import { EmojiButton } from './EmojiButton';

const COUNTER_FROM = MESSAGE_LIMITS.textLength - 500;

export function Composer({ room }: { room: Room }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {
    content,
    setContent,
    quote,
    editedId,
    cancel,
    error,
    canSend,
    submitMessage,
    fileCount,
    circular,
    removeCircular,
  } = useComposer();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const { selection, insertContent, inputProps } = useComposerInput(content, setContent);
  const suggestions = useMentionSuggestions({
    room,
    content,
    cursorIndex: selection.end,
    onInsert(range, insertion) {
      insertContent(range, insertion);
      input.current?.focus();
    },
  });
  const onKeyPress = useComposerKeys({
    send: submitMessage,
    cancel,
    interceptKey: suggestions.handleKey,
  });
  const [isFocused, setIsFocused] = useState(false);
  const isAtDesk = usePaneCount() > 1 && Platform.OS === 'web';
  const length = lengthOf(content.text);

  // A closing sheet gives the focus back to what opened it, so take it only after that.
  const focusSoon = () => void setTimeout(() => input.current?.focus());
  const quotedSeq = quote?.seq;
  useEffect(() => {
    if (quotedSeq || editedId) focusSoon();
  }, [quotedSeq, editedId]);
  // After a drop or a file dialog, Enter sends the files without another click.
  useEffect(() => {
    if (isAtDesk && fileCount > 0) focusSoon();
  }, [isAtDesk, fileCount]);

  function insertEmoji(emoji: string) {
    insertContent(selection, { text: emoji });
    focusSoon();
  }

  return (
    <View style={styles.composer}>
      <ComposerNotes room={room} quote={quote} isEditing={Boolean(editedId)} onCancel={cancel} />
      {circular && (
        <DraftCircularNote roomId={room.id} circular={circular} onRemove={removeCircular} />
      )}
      {!editedId && <DraftUploads roomId={room.id} />}
      <FailureNotice error={error} />
      <MentionSuggestions state={suggestions} />
      <View style={styles.bar}>
        {!editedId && (
          <View style={styles.tools}>
            <AttachMenu roomId={room.id} />
            <CircularButton roomId={room.id} isActive={Boolean(circular)} />
          </View>
        )}
        <View style={[styles.pill, isFocused && styles.focused]}>
          <TextInput
            ref={input}
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.inkSecond}
            multiline
            autoFocus={isAtDesk}
            {...inputProps}
            {...suggestions.inputProps}
            onKeyPress={onKeyPress}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
          <EmojiButton onPick={insertEmoji} />
        </View>
        <IconButton
          variant="filled"
          icon={editedId ? CheckIcon : SendIcon}
          label={t(editedId ? 'common.save' : 'chat.send')}
          disabled={!canSend}
          onPress={() => {
            submitMessage();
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
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    composer: { gap: 8 },
    bar: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    tools: { flexDirection: 'row', marginHorizontal: -6 },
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
